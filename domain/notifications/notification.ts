import * as z from 'zod';

export const notificationTargetSchema = z.object({
  targetType: z.enum([
    'complaint',
    'publicComplaint',
    'appointment',
    'lostFoundPost',
    'thread',
    'supportTicket',
  ]),
  targetId: z.string(),
});

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** The content of one system alert. It never contains a user's text. */
export interface PushMessage extends NotificationTarget {
  notificationId: string;
  /** The recipient. The app discards a message for any other account. */
  userId: string;
  title: string;
  body: string;
}
