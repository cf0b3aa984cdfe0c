import * as z from 'zod';
import { complaintStatusSchema } from '../complaints/complaintStatus';
import { dateTimeSchema } from '../dateTime';
import { bilingualTextSchema } from '../language';
import { createOpenEnumSchema } from '../openEnum';
import { smsBudgetKindSchema } from '../sms/smsBudgetKind';
import type {
  NotificationPreferences,
  NotificationTopic,
} from './notificationPreferences';

export const notificationTargetSchema = z.object({
  targetType: createOpenEnumSchema([
    'complaint',
    'publicComplaint',
    'appointment',
    'lostFoundPost',
    'thread',
    'supportTicket',
    'settings',
    'staffAccount',
    'overdueSummary',
    'announcement',
  ]),
  targetId: z.string(),
});

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
export type NotificationTargetType = NotificationTarget['targetType'];
type KnownTargetType = Exclude<NotificationTargetType, 'unknown'>;

export const TARGET_TYPE_BY_KIND = {
  complaint_status_changed: 'complaint',
  complaint_replied: 'complaint',
  complaint_transferred: 'complaint',
  complaint_due_date_revised: 'complaint',
  complaint_hidden: 'complaint',
  complaint_photo_hidden: 'complaint',
  complaint_reopened: 'complaint',
  complaint_assigned: 'complaint',
  complaint_assigned_to_officer: 'complaint',
  complaint_urgent: 'complaint',
  complaint_unstaffed: 'complaint',
  complaint_escalated: 'complaint',
  complaint_admin_note: 'complaint',
  assigned_complaints_overdue: 'overdueSummary',
  supervised_complaints_overdue: 'overdueSummary',
  supported_complaint_resolved: 'publicComplaint',
  supported_complaint_rejected: 'publicComplaint',
  supported_complaint_reopened: 'publicComplaint',
  supported_complaint_withdrawn: 'publicComplaint',
  supported_complaint_unpublished: 'publicComplaint',
  appointment_reminder: 'appointment',
  appointment_cancelled: 'appointment',
  lost_found_post_expired: 'lostFoundPost',
  lost_found_post_hidden: 'lostFoundPost',
  lost_found_message: 'thread',
  support_ticket_opened: 'supportTicket',
  support_ticket_replied: 'supportTicket',
  support_ticket_closed: 'supportTicket',
  sms_budget_low: 'settings',
  sms_budget_exhausted: 'settings',
  staff_signed_in: 'staffAccount',
  service_notice_published: 'announcement',
  service_notice_updated: 'announcement',
} as const satisfies Record<string, KnownTargetType>;

export type NotificationKind = keyof typeof TARGET_TYPE_BY_KIND;

/** An alert without a topic cannot be turned off. */
const TOPIC_BY_TARGET_TYPE: Record<
  NotificationTargetType,
  NotificationTopic | null
> = {
  complaint: 'complaints',
  publicComplaint: 'complaints',
  overdueSummary: 'complaints',
  appointment: 'appointments',
  lostFoundPost: 'lostFound',
  thread: 'lostFound',
  supportTicket: 'supportTickets',
  announcement: 'serviceNotices',
  settings: null,
  staffAccount: null,
  unknown: null,
};

const notificationParametersSchema = z
  .object({
    refNo: z.string(),
    status: complaintStatusSchema,
    localDate: z.string(),
    localTime: z.string(),
    serviceName: bilingualTextSchema,
    officeName: bilingualTextSchema,
    budgetKind: smsBudgetKindSchema,
    overdueCount: z.number(),
    /** A staff member's explanation. The inbox shows it; an alert never does. */
    reason: z.string(),
    /** `reason` in each language, where it has a translation. */
    reasonByLanguage: bilingualTextSchema,
  })
  .partial();

export type NotificationParameters = z.infer<
  typeof notificationParametersSchema
>;

/** `notifications/{id}`. A TTL policy deletes it after `expiresAt`. */
export const inboxNotificationSchema = notificationTargetSchema.extend({
  id: z.string(),
  userId: z.string(),
  /** A `NotificationKind`. An installed app can be older than the server, so it accepts any. */
  kind: z.string(),
  /** Null when they have a value that this version does not know. */
  parameters: notificationParametersSchema.nullable().catch(null),
  /**
   * The title of the complaint, post or notice, the ticket's subject or the service's names.
   * The inbox shows it; an alert never does.
   */
  targetTitle: z
    .union([z.string(), z.object({ nameAr: z.string(), nameEn: z.string() })])
    .nullable()
    .default(null),
  /** The alert text, in the recipient's language when it was written. */
  title: z.string(),
  body: z.string(),
  /** True for the recipient's own action, and for a reminder, whose alert the phone schedules. */
  isSilent: z.boolean(),
  read: z.boolean(),
  /** When `queueOutcomeSms` texts it, if it is still unread. Null afterwards, and for other kinds. */
  smsDueAt: dateTimeSchema.nullable().default(null),
  createdAt: dateTimeSchema,
  expiresAt: dateTimeSchema,
});

export type InboxNotification = z.infer<typeof inboxNotificationSchema>;

/** The content of one system alert. It never contains a user's text. */
export interface PushMessage extends NotificationTarget {
  notificationId: string;
  /** The recipient. The app discards a message for any other account. */
  userId: string;
  title: string;
  body: string;
  /** Overrides the recipient's preferences. */
  isUrgent?: true;
}

export function isNotificationKind(kind: string): kind is NotificationKind {
  return kind in TARGET_TYPE_BY_KIND;
}

export function isAlertEnabled(
  { targetType, isUrgent }: PushMessage,
  preferences: NotificationPreferences,
): boolean {
  const topic = TOPIC_BY_TARGET_TYPE[targetType];
  return isUrgent || topic === null || preferences[topic];
}

export function buildPushMessage({
  id,
  userId,
  kind,
  title,
  body,
  targetType,
  targetId,
}: InboxNotification): PushMessage {
  return {
    notificationId: id,
    userId,
    title,
    body,
    targetType,
    targetId,
    ...(kind === 'complaint_urgent' && { isUrgent: true }),
  };
}
