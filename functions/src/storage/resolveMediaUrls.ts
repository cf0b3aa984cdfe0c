import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import type { AttachmentOwner } from '../../../domain/media/attachment';
import type { resolveMediaUrlsContract } from '../../../domain/storage/contracts';
import { parseOptionalDocument } from '../database/documents';
import type { PublicContext } from '../runtime/context';
import { findSessionUser } from '../users/findActiveUser';
import { requireBucket } from './bucket';
import { listReadableUrls } from './listReadableUrls';
import { getOwnerPath, listOwners } from './ownerDocuments';
import type { StorageContext } from './storageContext';
import {
  findUploadReference,
  formatMediaUrl,
  getVerifiedKey,
  uploadRecordSchema,
  type UploadRecord,
} from './uploadRecord';

async function loadUploads(
  context: StorageContext,
  urls: string[],
): Promise<UploadRecord[]> {
  const references = urls.flatMap(
    url => findUploadReference(context, url) ?? [],
  );
  if (references.length === 0) {
    return [];
  }
  return (await context.firestore.getAll(...references))
    .flatMap(
      snapshot => parseOptionalDocument(uploadRecordSchema, snapshot) ?? [],
    )
    .filter(upload => !upload.isDeleted);
}

function listDistinctOwners(uploads: UploadRecord[]): AttachmentOwner[] {
  const ownersByPath = new Map(
    uploads.flatMap(listOwners).map(owner => [getOwnerPath(owner), owner]),
  );
  return [...ownersByPath.values()];
}

function listOwnerUrls(
  uploads: UploadRecord[],
  { ownerId }: AttachmentOwner,
): string[] {
  return uploads
    .filter(({ ownerIds }) => ownerIds.includes(ownerId))
    .map(({ id }) => formatMediaUrl(id));
}

export async function resolveMediaUrls(
  context: PublicContext & StorageContext,
  { urls }: CallableInput<typeof resolveMediaUrlsContract>,
): Promise<CallableResult<typeof resolveMediaUrlsContract>> {
  const bucket = requireBucket(context.bucket);
  const [viewer, uploads] = await Promise.all([
    findSessionUser(context),
    loadUploads(context, urls),
  ]);
  const urlsByOwner = await Promise.all(
    listDistinctOwners(uploads).map(owner =>
      listReadableUrls(context, viewer, owner, listOwnerUrls(uploads, owner)),
    ),
  );
  const readableUrls = new Set(urlsByOwner.flat());

  const downloadUrls: Record<string, string> = {};
  for (const upload of uploads) {
    const url = formatMediaUrl(upload.id);
    if (readableUrls.has(url)) {
      downloadUrls[url] = await bucket.signDownloadUrl(
        getVerifiedKey(upload),
        upload.kind,
        context.now,
      );
    }
  }
  return { downloadUrls };
}
