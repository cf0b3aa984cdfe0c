import { appendFile, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { FileSharing, ShareableFile, TextFile } from '../files';
import { convertPathToUri } from './fileUri';
import { waitForModalDismissal } from './modalPresentation';
import { createSharedFileDirectory } from './temporaryFiles';

/** The file stays in the cache: the receiving app can read it after `Share.open` resolves. */
async function createTextFile({
  fileName,
  mimeType,
  text,
}: TextFile): Promise<ShareableFile> {
  const path = `${await createSharedFileDirectory()}/${fileName}`;
  await writeFile(path, text, 'utf8');
  return {
    appendText: appendedText => appendFile(path, appendedText, 'utf8'),
    async openShareSheet(): Promise<void> {
      await waitForModalDismissal();
      await Share.open({
        url: convertPathToUri(path),
        type: mimeType,
        failOnCancel: false,
      });
    },
  };
}

export const fileSharing: FileSharing = {
  createTextFile,

  async shareTextFile(textFile): Promise<void> {
    const file = await createTextFile(textFile);
    await file.openShareSheet();
  },

  async shareText(text): Promise<void> {
    await waitForModalDismissal();
    await Share.open({ message: text, failOnCancel: false });
  },
};
