import * as z from 'zod';

/** Whether each topic raises alerts. The inbox receives every notification. firestore.rules repeats the keys. */
export const notificationPreferencesSchema = z.object({
  complaints: z.boolean().default(true),
  appointments: z.boolean().default(true),
  lostFound: z.boolean().default(true),
  supportTickets: z.boolean().default(true),
  serviceNotices: z.boolean().default(true),
  /** An SMS for a resolution or rejection that stays unread. */
  outcomeSms: z.boolean().default(true),
});

export type NotificationPreferences = z.infer<
  typeof notificationPreferencesSchema
>;
export type NotificationTopic = keyof NotificationPreferences;
