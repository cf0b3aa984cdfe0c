import type { DocumentPicker, PickedTextFile } from '../../src/platform/files';

interface FakeDocument {
  name: string;
  content: string | Uint8Array;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** Without a queued file, the user cancels. */
  enqueueFile(document: FakeDocument): void;
}

/** Decodes as Android does, with replacement characters for invalid bytes. */
export function readDocument(
  { name, content }: FakeDocument,
  maxSizeBytes: number,
): PickedTextFile {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const isTooLarge = bytes.length > maxSizeBytes;
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  return { name, isTooLarge, text: isTooLarge ? null : decoder.decode(bytes) };
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const queuedDocuments: FakeDocument[] = [];
  return {
    enqueueFile(document) {
      queuedDocuments.push(document);
    },
    async pickTextFile(maxSizeBytes) {
      const document = queuedDocuments.shift();
      return document ? readDocument(document, maxSizeBytes) : null;
    },
  };
}
