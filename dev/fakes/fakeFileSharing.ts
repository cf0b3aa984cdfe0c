import type { FileSharing, TextFile } from '../../src/platform/files';

export interface FakeFileSharing extends FileSharing {
  sharedFiles: TextFile[];
  sharedTexts: string[];
}

export function createFakeFileSharing(): FakeFileSharing {
  const sharedFiles: TextFile[] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareTextFile(file) {
      sharedFiles.push(file);
    },
  };
}
