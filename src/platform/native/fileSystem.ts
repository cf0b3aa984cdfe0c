import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../files';
import { convertPathToUri, convertUriToPath } from './fileUri';

function getDocumentPath(relativePath: string): string {
  return `${DocumentDirectoryPath}/${relativePath}`;
}

async function deleteDocument(relativePath: string): Promise<void> {
  const path = getDocumentPath(relativePath);
  if (await exists(path)) {
    await unlink(path);
  }
}

export const fileSystem: FileSystem = {
  deleteDocument,

  getDocumentUri(relativePath): string {
    return convertPathToUri(getDocumentPath(relativePath));
  },

  async copyToDocuments(sourceUri, relativePath): Promise<void> {
    const path = getDocumentPath(relativePath);
    const parentDirectory = path.slice(0, path.lastIndexOf('/'));
    await mkdir(parentDirectory, { NSURLIsExcludedFromBackupKey: true });
    // On iOS, copyFile rejects when the destination exists.
    await deleteDocument(relativePath);
    await copyFile(convertUriToPath(sourceUri), path);
  },

  hasFile(uri): Promise<boolean> {
    return exists(convertUriToPath(uri));
  },

  async getSizeBytes(uri): Promise<number> {
    const { size } = await stat(convertUriToPath(uri));
    return size;
  },
};
