import {
  listAttachmentUrls,
  type Attachment,
  type AttachmentInput,
  type AttachmentOwner,
} from '../../../domain/media/attachment';
import { RefusalError } from '../../../domain/refusal';
import { deriveDocumentId } from '../database/documents';
import type { CallerContext, ServerContext } from '../runtime/context';
import { requireVisibleMedia } from './hiddenMedia';

export function deriveAttachmentId(url: string): string {
  return deriveDocumentId(url);
}

export async function verifyAttachment(
  context: CallerContext,
  input: AttachmentInput,
  owner: AttachmentOwner,
): Promise<Attachment> {
  const { mediaStorage, caller } = context;
  const { kind, url } = input;
  const thumbnailUrl = kind === 'audio' ? null : (input.thumbnailUrl ?? null);
  const [{ sizeBytes }] = await Promise.all([
    mediaStorage.verifyUpload({
      ...owner,
      userId: caller.id,
      url,
      kind,
      declaredSizeBytes: input.sizeBytes,
    }),
    thumbnailUrl &&
      mediaStorage.verifyUpload({
        ...owner,
        userId: caller.id,
        url: thumbnailUrl,
        kind: 'photo',
        declaredSizeBytes: null,
      }),
    requireVisibleMedia(context, thumbnailUrl ? [url, thumbnailUrl] : [url]),
  ]);
  return {
    ...owner,
    id: deriveAttachmentId(url),
    kind,
    url,
    thumbnailUrl,
    sizeBytes,
    durationSec: kind === 'photo' ? null : input.durationSec,
  };
}

export async function verifyAttachments(
  context: CallerContext,
  inputs: AttachmentInput[],
  owner: AttachmentOwner,
): Promise<Attachment[]> {
  if (new Set(inputs.map(input => input.url)).size < inputs.length) {
    throw new RefusalError(
      'invalid-attachment',
      `ownerId=${owner.ownerId} has two attachments with the same url`,
    );
  }
  return Promise.all(
    inputs.map(input => verifyAttachment(context, input, owner)),
  );
}

/**
 * The copy has its own objects, so neither its access nor its deletion depends on the
 * original's document. It keeps the `id`, by which moderation hides every copy. Resolves to
 * null if the original was deleted.
 */
export async function copyAttachment(
  { mediaStorage }: ServerContext,
  attachment: Attachment,
  owner: AttachmentOwner,
  uploaderId: string | null = null,
): Promise<Attachment | null> {
  const [url, thumbnailUrl] = await Promise.all([
    mediaStorage.copyUpload(attachment.url, owner, uploaderId),
    attachment.thumbnailUrl &&
      mediaStorage.copyUpload(attachment.thumbnailUrl, owner, uploaderId),
  ]);
  return url === null ? null : { ...attachment, ...owner, url, thumbnailUrl };
}

export async function deleteAttachmentObjects(
  { mediaStorage }: Pick<ServerContext, 'mediaStorage'>,
  attachments: Attachment[],
): Promise<void> {
  const urls = listAttachmentUrls(attachments);
  await Promise.all(urls.map(url => mediaStorage.deleteObject(url)));
}
