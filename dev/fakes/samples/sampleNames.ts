export const SAMPLE_PHOTO_NAMES = [
  'pothole',
  'streetlight',
  'water-leak',
  'waste',
  'repaired-road',
  'park',
  'wallet',
  'keys',
  'phone',
  'corniche',
] as const;

export const SAMPLE_NAMES = [
  ...SAMPLE_PHOTO_NAMES,
  'video',
  'recording',
] as const;

export type SampleName = (typeof SAMPLE_NAMES)[number];

/** The photo that the sample video shows. */
export const VIDEO_POSTER_NAME: SampleName = 'water-leak';

/** Returns the URI at which the entry point's bundler serves a sample. */
export type GetSampleUri = (name: SampleName) => string;
