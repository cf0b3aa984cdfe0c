import type { FileSharing, TextFile } from '../../src/platform/files';

export interface FakeFileSharing extends FileSharing {
  sharedFiles: TextFile[];
  sharedTexts: string[];
}

export function createFakeFileSharing(): FakeFileSharing {
  const sharedFiles: TextFile[] = [];
  const sharedTexts: string[] = [];
  const fileSharing: FakeFileSharing = {
    sharedFiles,
    sharedTexts,
    async createTextFile(initialFile) {
      const file = { ...initialFile };
      return {
        async appendText(text) {
          file.text += text;
        },
        openShareSheet: () => fileSharing.shareTextFile(file),
      };
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareTextFile(file) {
      sharedFiles.push(file);
    },
  };
  return fileSharing;
}
