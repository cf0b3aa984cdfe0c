import { createHash } from 'node:crypto';

/** A `Bucket` whose signed URLs are its keys. test/storage/ covers the S3 implementation. */
export function createMemoryBucket() {
  const objects = new Map();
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
      const isUnchanged = objects.get(sourceKey)?.etag === sourceEtag;
      if (isUnchanged) {
        objects.set(targetKey, objects.get(sourceKey));
      }
      return isUnchanged;
    },
    deleteObject: async key => objects.delete(key),
  };
}
