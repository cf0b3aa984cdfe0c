export const JPEG_CONTENT = Buffer.from(
  '\xff\xd8\xff\xe0 the first test photo',
  'latin1',
);
/** Has the same length as `JPEG_CONTENT`. */
export const OTHER_JPEG_CONTENT = Buffer.from(
  '\xff\xd8\xff\xe0 the other test photo',
  'latin1',
);
export const MP4_CONTENT = Buffer.from(
  '\0\0\0\x20ftypisom test video',
  'latin1',
);
export const HTML_CONTENT = Buffer.from(
  '<html><body>not a photo</body></html>',
);
