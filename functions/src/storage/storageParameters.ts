import { defineSecret, defineString } from 'firebase-functions/params';
import type { Bucket } from './bucket';
import { createS3Bucket } from './createS3Bucket';

const STORAGE_BUCKET_URL = defineString('STORAGE_BUCKET_URL', { default: '' });
const STORAGE_REGION = defineString('STORAGE_REGION', { default: 'us-east-1' });
const STORAGE_ACCESS_KEY_ID = defineString('STORAGE_ACCESS_KEY_ID', {
  default: '',
});
export const STORAGE_SECRET_ACCESS_KEY = defineSecret(
  'STORAGE_SECRET_ACCESS_KEY',
);

/** Returns null unless the URL uses HTTPS. Parameters are readable only during a request. */
export function findConfiguredBucket(): Bucket | null {
  const bucketUrl = STORAGE_BUCKET_URL.value();
  if (!bucketUrl.startsWith('https://')) {
    return null;
  }
  return createS3Bucket({
    bucketUrl,
    region: STORAGE_REGION.value(),
    accessKeyId: STORAGE_ACCESS_KEY_ID.value(),
    secretAccessKey: STORAGE_SECRET_ACCESS_KEY.value().trim(),
  });
}
