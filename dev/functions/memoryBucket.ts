import { createHash } from 'node:crypto';
import type {
  Bucket,
  InspectedObject,
} from '../../functions/src/storage/bucket';

interface MemoryBucket extends Bucket {
  objects: Map<string, InspectedObject>;
  putObject(key: string, content: Buffer, contentType: string): void;
}

/** A `Bucket` whose signed URLs are its keys. test/storage/ covers the S3 implementation. */
export function createMemoryBucket(): MemoryBucket {
  const objects = new Map<string, InspectedObject>();
  return {
    objects,
    putObject(key, content, contentType) {
      objects.set(key, {
        contentType,
        sizeBytes: content.length,
        etag: createHash('sha256').update(content).digest('hex'),
        leadingBytes: content,
      });
    },
    signUploadUrl: async key => key,
    signDownloadUrl: async key => key,
    hasObject: async key => objects.has(key),
    inspectObject: async key => objects.get(key) ?? null,
    readObject: async key => objects.get(key)?.leadingBytes ?? null,
    async copyObject({ sourceKey, sourceEtag, targetKey }) {
      const source = objects.get(sourceKey);
      if (!source || source.etag !== sourceEtag) {
        return false;
      }
      objects.set(targetKey, source);
      return true;
    },
    async deleteObject(key) {
      objects.delete(key);
    },
  };
}
