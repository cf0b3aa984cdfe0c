import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { FileSharing } from '../files';
import { convertPathToUri } from './fileUri';
import { waitForModalDismissal } from './modalPresentation';

export const fileSharing: FileSharing = {
  async shareTextFile({ fileName, mimeType, text }): Promise<void> {
    // The file stays in the cache: the receiving app can read it after `open` resolves.
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, text, 'utf8');
    await waitForModalDismissal();
    await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },

  async shareText(text): Promise<void> {
    await waitForModalDismissal();
    await Share.open({ message: text, failOnCancel: false });
  },
};
