import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import {
  notificationTargetSchema,
  type InboxNotification,
} from './notification';

export const viewedDocumentSchema = z
  .object({
    updatedAt: dateTimeSchema,
    status: z.string(),
    hidden: z.boolean(),
  })
  .partial();

/** The state of a target that its screen showed from the cache. Times are by the server's clock. */
export const offlineViewSchema = notificationTargetSchema.extend({
  viewedAtMs: z.number(),
  /** Empty when no copy was cached. */
  document: viewedDocumentSchema,
  /** Of the cached messages or timeline events. 0 when there were none. */
  newestMessageAtMs: z.number(),
});

export type OfflineView = z.infer<typeof offlineViewSchema>;

/** A cached copy can be older than a notification that preceded the view. */
export function isChangeShown(
  { viewedAtMs, document, newestMessageAtMs }: OfflineView,
  { kind, createdAt }: InboxNotification,
): boolean {
  const isBeforeView = createdAt.getTime() <= viewedAtMs;
  switch (kind) {
    case 'complaint_replied':
    case 'lost_found_message':
    case 'support_ticket_opened':
    case 'support_ticket_replied':
      return createdAt.getTime() <= newestMessageAtMs;
    // These report no change to their target.
    case 'appointment_reminder':
    case 'assigned_complaints_overdue':
    case 'supervised_complaints_overdue':
    case 'sms_budget_low':
    case 'sms_budget_exhausted':
    case 'staff_signed_in':
      return isBeforeView;
    // Hiding a private complaint sets no `updatedAt`, and a projection has none.
    case 'complaint_hidden':
      return isBeforeView && document.hidden === true;
    case 'supported_complaint_resolved':
      return isBeforeView && document.status === 'resolved';
    case 'supported_complaint_rejected':
      return isBeforeView && document.status === 'rejected';
    // The fan-out follows the publication, so any copy shows what it reports.
    case 'service_notice_published':
      return document.updatedAt !== undefined;
    default:
      return (
        document.updatedAt !== undefined && createdAt <= document.updatedAt
      );
  }
}
