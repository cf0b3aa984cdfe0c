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

/** `fetch` reads a content URI too, and decodes outside the JavaScript thread, unlike react-native-fs. */
async function readText(uri: string): Promise<string | null> {
  const response = await fetch(uri);
  // On iOS, bytes that are not UTF-8 decode to nil.
  return (await response.text()) ?? null;
}

export const documentPicker: DocumentPicker = {
  async pickTextFile(maxSizeBytes) {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    const isTooLarge = (document.size ?? 0) > maxSizeBytes;
    try {
      return {
        name: document.name ?? '',
        isTooLarge,
        text: isTooLarge ? null : await readText(document.uri),
      };
    } finally {
      // iOS imports a copy into the temporary directory.
      await deleteTemporaryFile(document.uri);
    }
  },
};
