import type { FileSharing, ShareableFile, TextFile } from '../platform/files';

interface TextPage<Cursor> {
  text: string;
  /** Null after the last page. */
  nextCursor: Cursor | null;
}

/** Writes each page before it requests the next, so one page is in memory. The first `cursor` is null. */
export async function downloadPagedFile<Cursor>(
  fileSharing: FileSharing,
  metadata: Omit<TextFile, 'text'>,
  fetchPage: (cursor: Cursor | null) => Promise<TextPage<Cursor>>,
): Promise<ShareableFile> {
  let page = await fetchPage(null);
  const file = await fileSharing.createTextFile({
    ...metadata,
    text: page.text,
  });
  while (page.nextCursor !== null) {
    page = await fetchPage(page.nextCursor);
    await file.appendText(page.text);
  }
  return file;
}
