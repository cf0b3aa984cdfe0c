import type { AttachmentKind } from '../../../domain/media/attachment';

export interface MediaFormat {
  kind: AttachmentKind;
  contentType: string;
  /** Part of the object's key, because the iOS players select the format by it. */
  extension: string;
}

/** An allowlist, because a browser executes some types, including any `video/…+xml`. */
const MEDIA_FORMATS: MediaFormat[] = [
  { kind: 'photo', contentType: 'image/jpeg', extension: 'jpg' },
  { kind: 'audio', contentType: 'audio/mp4', extension: 'm4a' },
  { kind: 'video', contentType: 'video/mp4', extension: 'mp4' },
  { kind: 'video', contentType: 'video/quicktime', extension: 'mov' },
  { kind: 'video', contentType: 'video/3gpp', extension: '3gp' },
  { kind: 'video', contentType: 'video/webm', extension: 'webm' },
  { kind: 'video', contentType: 'video/x-matroska', extension: 'mkv' },
];

/** `bytes` is Latin-1 text. */
type FileSignature = [offset: number, bytes: string];

const SIGNATURES_BY_KIND: Record<AttachmentKind, FileSignature[]> = {
  photo: [[0, '\xff\xd8\xff']],
  audio: [[4, 'ftyp']],
  video: [
    [4, 'ftyp'], // MP4, 3GP and QuickTime
    [4, 'moov'], // QuickTime without a file type box, as are the next two
    [4, 'mdat'],
    [4, 'wide'],
    [0, '\x1a\x45\xdf\xa3'], // Matroska and WebM
    [8, 'AVI '],
    [0, 'FLV'],
    [0, 'OggS'],
    [0, '\x30\x26\xb2\x75'], // ASF
    [0, '\x00\x00\x01\xba'], // MPEG program stream
    [0, '\x47\x40'], // MPEG transport stream
  ],
};

function findListedFormat(contentType: string): MediaFormat | null {
  return (
    MEDIA_FORMATS.find(format => format.contentType === contentType) ?? null
  );
}

/** An unlisted video type is stored as MP4: only Android picks one, and its player detects the container. */
export function findMediaFormat(mimeType: string): MediaFormat | null {
  return (
    findListedFormat(mimeType) ??
    (mimeType.startsWith('video/') ? findListedFormat('video/mp4') : null)
  );
}

export function hasFileSignature(
  kind: AttachmentKind,
  leadingBytes: Buffer,
): boolean {
  const leadingText = leadingBytes.toString('latin1');
  return SIGNATURES_BY_KIND[kind].some(([offset, bytes]) =>
    leadingText.startsWith(bytes, offset),
  );
}
