import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';

/** `complaintSupports/{id}`, which only the supporter reads. */
export const complaintSupportSchema = z.object({
  id: z.string(),
  complaintId: z.string(),
  userId: z.string(),
  /**
   * This field and the next are all that a supporter keeps of a complaint that is no longer
   * public. They are null if it stopped being public before their migration.
   */
  refNo: z.string().nullable().default(null),
  categoryId: z.string().nullable().default(null),
  createdAt: dateTimeSchema,
});

export type ComplaintSupport = z.infer<typeof complaintSupportSchema>;
