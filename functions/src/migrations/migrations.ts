import { addAuditTargetNames } from './addAuditTargetNames';
import { copyResolutionsToEvents } from './copyResolutionsToEvents';
import type { Migration } from './migration';
import { rebuildPostSearchTokens } from './rebuildPostSearchTokens';
import { removeAnnouncementAuthors } from './removeAnnouncementAuthors';
import { removeUnrepliedOwnerNames } from './removeUnrepliedOwnerNames';
import {
  resumeClosureCancellations,
  resumeOpeningHoursCancellations,
} from './resumeCancellations';

/** In the order of their numbers, starting at 1. docs/stored-data.md describes how to add one. */
export const MIGRATIONS: Migration[] = [
  rebuildPostSearchTokens,
  resumeClosureCancellations,
  resumeOpeningHoursCancellations,
  copyResolutionsToEvents,
  addAuditTargetNames,
  removeAnnouncementAuthors,
  removeUnrepliedOwnerNames,
];
