import {
  errorCodes,
  isErrorWithCode,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../files';
import { waitForModalDismissal } from './modalPresentation';
import { deleteTemporaryFile } from './temporaryFiles';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  await waitForModalDismissal();
  try {
    // Neither platform has a reliable type for GeoJSON, so every file is offered.
    const [document] = await pick({ mode: 'import' });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** `fetch` reads a content URI too. */
async function readBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

export const documentPicker: DocumentPicker = {
  async pickFile(maxSizeBytes) {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    const isTooLarge = (document.size ?? 0) > maxSizeBytes;
    try {
      return {
        name: document.name ?? '',
        bytes: isTooLarge ? null : await readBytes(document.uri),
      };
    } finally {
      // iOS imports a copy into the temporary directory.
      await deleteTemporaryFile(document.uri);
    }
  },
};
