import type { ServerContext } from '../runtime/context';
import { findSharedItem, listPublicPhotos } from './findSharedItem';
import { parseSharePath } from './parseSharePath';

export interface ShareResponse {
  status: number;
  contentType: string;
  content: string | Buffer;
}

export async function getShareResponse(
  context: ServerContext,
  path: string,
): Promise<ShareResponse> {
  const target = parseSharePath(path);
  const item = target && (await findSharedItem(context, target));
  const photo =
    item && listPublicPhotos(item).find(({ id }) => id === target.attachmentId);
  const file = photo && (await context.mediaStorage.readPhoto(photo.url));
  return file
    ? { status: 200, ...file }
    : { status: 404, contentType: 'text/plain', content: '' };
}
