import type { DocumentPicker, PickedFile } from '../../src/platform/files';

interface FakeDocument {
  name: string;
  content: string | Uint8Array;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** Without a queued file, the user cancels. */
  enqueueFile(document: FakeDocument): void;
}

export function readDocument(
  { name, content }: FakeDocument,
  maxSizeBytes: number,
): PickedFile {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, bytes: bytes.length > maxSizeBytes ? null : bytes };
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const queuedDocuments: FakeDocument[] = [];
  return {
    enqueueFile(document) {
      queuedDocuments.push(document);
    },
    async pickFile(maxSizeBytes) {
      const document = queuedDocuments.shift();
      return document ? readDocument(document, maxSizeBytes) : null;
    },
  };
}
