import { useProfileLanguageSync } from '../hooks/useProfileLanguageSync';
import { usePushAlerts } from '../hooks/usePushAlerts';
import { useReminderAlerts } from '../hooks/useReminderAlerts';
import { useAssignedComplaintPrefetch } from './useAssignedComplaintPrefetch';
import { useHistoryPrefetch } from './useHistoryPrefetch';
import { useIncomingTargets } from './useIncomingTargets';
import { useInterruptedCapture } from './useInterruptedCapture';
import { useMarkVisibleTargetRead } from './useMarkVisibleTargetRead';
import { useRepliedTicketPrefetch } from './useRepliedTicketPrefetch';
import { useSignInCompletion } from './useSignInCompletion';
import { useSubmissionMessages } from './useSubmissionMessages';

/** Work that follows the session rather than one screen. It mounts when navigation is ready. */
export default function SessionEffects(): null {
  useSignInCompletion();
  useInterruptedCapture();
  useIncomingTargets();
  useMarkVisibleTargetRead();
  useHistoryPrefetch();
  useRepliedTicketPrefetch();
  useAssignedComplaintPrefetch();
  useProfileLanguageSync();
  usePushAlerts();
  useReminderAlerts();
  useSubmissionMessages();
  return null;
}
