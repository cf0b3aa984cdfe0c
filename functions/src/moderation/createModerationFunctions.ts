import {
  dismissAbuseReportsContract,
  reportAbuseContract,
  setComplaintHiddenContract,
  setComplaintPhotoHiddenContract,
  setUserSuspendedContract,
} from '../../../domain/moderation/contracts';
import { createCallable } from '../runtime/createCallable';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { dismissAbuseReports, reportAbuse } from './abuseReports';
import {
  setComplaintHidden,
  setComplaintPhotoHidden,
} from './moderateComplaint';
import { setUserSuspended } from './setUserSuspended';

export function createModerationFunctions(dependencies: ServerDependencies) {
  return {
    setComplaintHidden: createCallable(
      dependencies,
      setComplaintHiddenContract,
      setComplaintHidden,
    ),
    setComplaintPhotoHidden: createCallable(
      dependencies,
      setComplaintPhotoHiddenContract,
      setComplaintPhotoHidden,
    ),
    reportAbuse: createCallable(dependencies, reportAbuseContract, reportAbuse),
    dismissAbuseReports: createCallable(
      dependencies,
      dismissAbuseReportsContract,
      dismissAbuseReports,
    ),
    setUserSuspended: createCallable(
      dependencies,
      setUserSuspendedContract,
      setUserSuspended,
    ),
  };
}
