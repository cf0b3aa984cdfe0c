import type * as z from 'zod';
import { lostFoundPostSchema, type LostFoundPost } from './lostFoundPost';

/**
 * `publicPosts/{postId}`, which exists unless the post is hidden. Its keys are the allowlist of
 * what a guest can read. The stored document also has `searchTokens`, which only queries use;
 * omitting it here keeps it out of the device's cache.
 */
export const publicPostSchema = lostFoundPostSchema.pick({
  id: true,
  type: true,
  category: true,
  title: true,
  description: true,
  itemDate: true,
  lat: true,
  lng: true,
  districtId: true,
  attachments: true,
  status: true,
  isExpired: true,
  createdAt: true,
});

export type PublicPost = z.infer<typeof publicPostSchema>;

/** True for the document that only the owner and admins can read. */
export function isFullPost(post: PublicPost): post is LostFoundPost {
  return 'userId' in post;
}
