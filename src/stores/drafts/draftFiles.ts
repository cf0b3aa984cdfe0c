import type { FileSystem } from '../../platform/files';
import type { LocalFile } from '../../platform/media';
import {
  deleteTemporaryMedia,
  type PreparedMedia,
} from '../../services/media/prepareMedia';
import type { DraftAttachment, DraftFile } from './complaintDraft';

/** Keeps the extension, because the iOS players select the format by it. */
async function copyFile(
  fileSystem: FileSystem,
  source: LocalFile,
  pathWithoutExtension: string,
): Promise<DraftFile> {
  const relativePath =
    pathWithoutExtension + (/\.\w{1,5}$/.exec(source.uri)?.[0] ?? '');
  await fileSystem.copyToDocuments(source.uri, relativePath);
  return { relativePath, mimeType: source.mimeType };
}

export async function moveMediaToDocuments(
  fileSystem: FileSystem,
  media: PreparedMedia,
  directory: string,
): Promise<Pick<DraftAttachment, 'file' | 'thumbnail'>> {
  try {
    return {
      file: await copyFile(fileSystem, media.file, `${directory}/file`),
      thumbnail:
        media.thumbnail &&
        (await copyFile(fileSystem, media.thumbnail, `${directory}/thumbnail`)),
    };
  } finally {
    await deleteTemporaryMedia(fileSystem, media);
  }
}
