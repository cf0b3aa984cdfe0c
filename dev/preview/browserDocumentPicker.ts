import type { DocumentPicker } from '../../src/platform/files';
import { readDocument } from '../fakes/fakeDocumentPicker';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Opens the browser's file dialog, so that real files can be tried in the preview. */
export const browserDocumentPicker: DocumentPicker = {
  async pickFile(maxSizeBytes) {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    const content = new Uint8Array(await file.arrayBuffer());
    return readDocument({ name: file.name, content }, maxSizeBytes);
  },
};
