import { addAuditTargetNames } from './addAuditTargetNames';
import { addBlockedUserNames } from './addBlockedUserNames';
import { addCatalogueRevision } from './addCatalogueRevision';
import { addComplaintSearchTokens } from './addComplaintSearchTokens';
import { addComplaintWorkflowFields } from './addComplaintWorkflowFields';
import { addInternalNoteTimes } from './addInternalNoteTimes';
import {
  addModificationTimes,
  addPublicModificationTimes,
} from './addModificationTimes';
import {
  addOpeningHoursAuditNames,
  addOpeningHoursSummaries,
} from './addOpeningHoursFields';
import { addStaffNames } from './addStaffNames';
import { completeAuditNames } from './completeAuditNames';
import { copyPublicFieldsToSupports } from './copyPublicFieldsToSupports';
import { copyResolutionsToEvents } from './copyResolutionsToEvents';
import { createModerationCases } from './createModerationCases';
import { createPublicPosts } from './createPublicPosts';
import {
  hideMatchingPhotos,
  recordHiddenMedia,
  removeHiddenPostTitles,
} from './hideContentCopies';
import type { Migration } from './migration';
import { removeAnnouncementAuthors } from './removeAnnouncementAuthors';
import { removeOwnerlessModerationReasons } from './removeOwnerlessModerationReasons';
import { removeUnrepliedOwnerNames } from './removeUnrepliedOwnerNames';
import {
  resumeClosureCancellations,
  resumeOpeningHoursCancellations,
} from './resumeCancellations';

/** In the order of their numbers, starting at 1. docs/stored-data.md describes how to add one. */
export const MIGRATIONS: Migration[] = [
  createPublicPosts,
  resumeClosureCancellations,
  resumeOpeningHoursCancellations,
  copyResolutionsToEvents,
  addAuditTargetNames,
  removeAnnouncementAuthors,
  removeUnrepliedOwnerNames,
  addComplaintWorkflowFields,
  addStaffNames,
  copyPublicFieldsToSupports,
  addComplaintSearchTokens,
  addBlockedUserNames,
  addOpeningHoursSummaries,
  addOpeningHoursAuditNames,
  completeAuditNames,
  addPublicModificationTimes,
  createModerationCases,
  removeHiddenPostTitles,
  recordHiddenMedia,
  addCatalogueRevision,
  addInternalNoteTimes,
  addModificationTimes,
  removeOwnerlessModerationReasons,
  hideMatchingPhotos,
];
