import {
  dismissAbuseReportsContract,
  reportAbuseContract,
  setComplaintHiddenContract,
  setComplaintPhotoHiddenContract,
  setUserSuspendedContract,
} from '../../../domain/moderation/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { dismissAbuseReports, reportAbuse } from './abuseReports';
import { setComplaintHidden } from './moderateComplaint';
import { setComplaintPhotoHidden } from './setComplaintPhotoHidden';
import { setUserSuspended } from './setUserSuspended';

export const moderationFeature: ServerFeature = {
  callables: [
    defineCallable(setComplaintHiddenContract, setComplaintHidden),
    defineCallable(setComplaintPhotoHiddenContract, setComplaintPhotoHidden),
    defineCallable(reportAbuseContract, reportAbuse),
    defineCallable(dismissAbuseReportsContract, dismissAbuseReports),
    defineCallable(setUserSuspendedContract, setUserSuspended),
  ],
};
