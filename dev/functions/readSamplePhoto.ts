import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoFile } from '../../functions/src/runtime/serverDependencies';
import { SAMPLE_PHOTO_NAMES } from '../fakes/samples/sampleNames';

/** Relative to the bundle, which is in dev/functions/lib. */
const SAMPLE_DIRECTORY = path.join(__dirname, '../../fakes/samples');

/** Resolves to null for a photo that is not a sample, because only the device has it. */
export async function readSamplePhoto(url: string): Promise<PhotoFile | null> {
  const sampleName = SAMPLE_PHOTO_NAMES.find(name => url.endsWith(`/${name}`));
  if (!sampleName) {
    return null;
  }
  return {
    contentType: 'image/png',
    content: await readFile(path.join(SAMPLE_DIRECTORY, `${sampleName}.png`)),
  };
}
