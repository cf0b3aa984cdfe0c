import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  stat,
} from '@dr.pogodin/react-native-fs';
import { SECOND_MS } from '../../../domain/dateTime';
import { createUniqueId } from '../../utils/createUniqueId';
import type { DocumentFile, FileSystem } from '../files';
import { convertPathToUri, convertUriToPath } from './fileUri';
import {
  deleteAllTemporaryFiles,
  deletePath,
  deleteTemporaryFile,
} from './temporaryFiles';

/** Limits the connection and each read, not the whole download. */
const DOWNLOAD_STALL_TIMEOUT_MS = 30 * SECOND_MS;

function getDocumentPath(relativePath: string): string {
  return `${DocumentDirectoryPath}/${relativePath}`;
}

/** Resolves to the absolute path, with its parent directory created and no file at it. */
async function prepareDestination(relativePath: string): Promise<string> {
  const path = getDocumentPath(relativePath);
  const parentDirectory = path.slice(0, path.lastIndexOf('/'));
  await mkdir(parentDirectory, { NSURLIsExcludedFromBackupKey: true });
  // On iOS, copyFile and moveFile reject when the destination exists.
  await deletePath(path);
  return path;
}

function downloadToPath(
  url: string,
  path: string,
): Promise<{ statusCode: number }> {
  return new Promise((resolve, reject) => {
    // The native error is discarded, because it can contain the signed URL.
    const rejectDownload = (): void =>
      reject(new Error('File download ended without a complete HTTP response'));
    downloadFile({
      fromUrl: url,
      toFile: path,
      cacheable: false,
      connectionTimeout: DOWNLOAD_STALL_TIMEOUT_MS,
      readTimeout: DOWNLOAD_STALL_TIMEOUT_MS,
      // On iOS, an interrupted download only calls this, and its promise stays pending.
      resumable: rejectDownload,
    }).promise.then(resolve, rejectDownload);
  });
}

export const fileSystem: FileSystem = {
  deleteTemporaryFile,
  deleteAllTemporaryFiles,

  getDocumentUri(relativePath): string {
    return convertPathToUri(getDocumentPath(relativePath));
  },

  async copyToDocuments(sourceUri, relativePath): Promise<void> {
    await copyFile(
      convertUriToPath(sourceUri),
      await prepareDestination(relativePath),
    );
  },

  async downloadToDocuments(url, relativePath): Promise<void> {
    // Android writes the file as it arrives, so an interruption leaves a part of it.
    const partialPath = `${CachesDirectoryPath}/${createUniqueId()}.download`;
    try {
      const { statusCode } = await downloadToPath(url, partialPath);
      if (statusCode !== 200) {
        throw new Error(`File download returned statusCode=${statusCode}`);
      }
      await moveFile(partialPath, await prepareDestination(relativePath));
    } finally {
      await deletePath(partialPath);
    }
  },

  async listDocumentFiles(directory): Promise<DocumentFile[]> {
    const path = getDocumentPath(directory);
    const entries = (await exists(path)) ? await readDir(path) : [];
    return entries.map(({ name, size, mtime }) => ({
      relativePath: `${directory}/${name}`,
      sizeBytes: size,
      modifiedAtMs: mtime?.getTime() ?? 0,
    }));
  },

  deleteDocument(relativePath): Promise<void> {
    return deletePath(getDocumentPath(relativePath));
  },

  hasFile(uri): Promise<boolean> {
    return exists(convertUriToPath(uri));
  },

  async getSizeBytes(uri): Promise<number> {
    const { size } = await stat(convertUriToPath(uri));
    return size;
  },
};
