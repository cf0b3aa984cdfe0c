import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import { attachmentSchema } from '../media/attachment';
import { revisionSchema } from '../revision';
import { itemCategorySchema } from './itemCategory';

export const POST_TYPES = ['lost', 'found'] as const;
export const postTypeSchema = z.enum(POST_TYPES);
export type PostType = z.infer<typeof postTypeSchema>;

/** `lostFoundPosts/{id}`, which only its owner and admins read. */
export const lostFoundPostSchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: postTypeSchema,
  category: itemCategorySchema.catch('other').nullable(),
  title: z.string(),
  description: z.string(),
  /** When the item was lost or found, as `YYYY-MM-DD`. */
  itemDate: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Null in a governorate without districts. */
  districtId: z.string().nullable().default(null),
  attachments: z.array(attachmentSchema),
  status: z.enum(['open', 'resolved']),
  /** True when the expiry job resolved the post. */
  isExpired: z.boolean(),
  hidden: z.boolean(),
  /** Null unless `hidden`. */
  moderationReason: z.string().nullable(),
  /** The latest publication, which orders the lists and starts the lifetime. A renewal sets it again. */
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
  ...revisionSchema.shape,
});

export type LostFoundPost = z.infer<typeof lostFoundPostSchema>;
type PostDisplayStatus = LostFoundPost['status'] | 'expired';

export function getPostDisplayStatus({
  status,
  isExpired,
}: Pick<LostFoundPost, 'status' | 'isExpired'>): PostDisplayStatus {
  return isExpired ? 'expired' : status;
}

export function isPostRenewable({ isExpired, hidden }: LostFoundPost): boolean {
  return isExpired && !hidden;
}
