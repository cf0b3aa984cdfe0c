import { MINUTE_MS } from '../../../domain/dateTime';
import type {
  NotificationKind,
  NotificationParameters,
} from '../../../domain/notifications/notification';

const OUTCOME_SMS_DELAY_MS = 30 * MINUTE_MS;

/** Returns null unless the notification is for an owner and reports a resolution or rejection. */
export function computeSmsDueAt(
  kind: NotificationKind,
  { status }: NotificationParameters,
  now: Date,
): Date | null {
  return kind === 'complaint_status_changed' &&
    (status === 'resolved' || status === 'rejected')
    ? new Date(now.getTime() + OUTCOME_SMS_DELAY_MS)
    : null;
}
