import type { FileSharing, TextFile } from '../../src/platform/files';

export interface FakeFileSharing extends FileSharing {
  sharedFiles: TextFile[];
}

export function createFakeFileSharing(): FakeFileSharing {
  const sharedFiles: TextFile[] = [];
  return {
    sharedFiles,
    async shareTextFile(file) {
      sharedFiles.push(file);
    },
  };
}
