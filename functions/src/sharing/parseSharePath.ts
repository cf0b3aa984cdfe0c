import * as z from 'zod';
import { documentIdSchema } from '../../../domain/identifiers';
import { SHARED_ITEM_TYPES } from '../../../domain/sharing/shareUrls';

const PATH_PATTERN = /^\/([^/]+)\/([^/]+)(?:\/photos\/([^/]+)\.jpg|\/)?$/;

const sharePathSchema = z.object({
  itemType: z.enum(SHARED_ITEM_TYPES),
  itemId: documentIdSchema,
  /** Absent for the item's page. */
  attachmentId: z.string().optional(),
});

/** Returns null unless `path` is that of `buildSharePageUrl` or `buildPublicPhotoUrl`. */
export function parseSharePath(
  path: string,
): z.infer<typeof sharePathSchema> | null {
  const [, itemType, itemId, attachmentId] = PATH_PATTERN.exec(path) ?? [];
  return (
    sharePathSchema.safeParse({ itemType, itemId, attachmentId }).data ?? null
  );
}
