import { createMemoryBucket } from '../../../dev/functions/memoryBucket';
import { createMediaStorage } from '../../../functions/src/storage/createMediaStorage';
import { createUpload } from '../../../functions/src/storage/createUpload';
import { verifyUpload } from '../../../functions/src/storage/verifyUpload';
import { setUpTestServer } from '../../fixtures/testServer';
import { JPEG_CONTENT } from './sampleContent';

/** The test server with the production storage and an empty in-memory bucket. By default, citizen-a uploads a photo for `complaints/first`. */
export function setUpTestStorage() {
  const server = setUpTestServer();

  const storage = {
    server,
    bucket: createMemoryBucket(),

    createContext(uid = 'citizen-a', overrides = {}) {
      return server.createContext(uid, {
        bucket: storage.bucket,
        session: uid && { uid, startedAtMs: 1 },
        ...overrides,
      });
    },

    requestUpload(input = {}, contextOverrides = {}) {
      return createUpload(
        storage.createContext('citizen-a', contextOverrides),
        {
          ownerType: 'complaint',
          mimeType: 'image/jpeg',
          sizeBytes: JPEG_CONTENT.length,
          ...input,
        },
      );
    },

    /** Resolves to the permanent URL. */
    async uploadFile({
      content = JPEG_CONTENT,
      uid = 'citizen-a',
      ...input
    } = {}) {
      const { url, uploadUrl, uploadHeaders } = await storage.requestUpload(
        {
          sizeBytes: content.length,
          ...input,
        },
        storage.createContext(uid),
      );
      storage.bucket.putObject(
        uploadUrl,
        content,
        uploadHeaders['Content-Type'],
      );
      return url;
    },

    claimUpload(url, claim = {}, contextOverrides = {}) {
      return verifyUpload(storage.createContext(null, contextOverrides), {
        url,
        userId: 'citizen-a',
        ownerType: 'complaint',
        ownerId: 'first',
        kind: 'photo',
        declaredSizeBytes: null,
        ...claim,
      });
    },

    async createVerifiedUpload(ownerType = 'complaint') {
      const url = await storage.uploadFile({ ownerType });
      await storage.claimUpload(url, { ownerType });
      return url;
    },

    async createReferencedUpload() {
      const url = await storage.createVerifiedUpload();
      await server.firestore
        .doc('complaints/first')
        .set({ userId: 'citizen-a', attachments: [{ url }] });
      return url;
    },
  };

  beforeEach(() => {
    storage.bucket = createMemoryBucket();
    const findBucket = () => storage.bucket;
    server.dependencies.findBucket = findBucket;
    server.dependencies.mediaStorage = createMediaStorage(
      findBucket,
      () => new Date(),
    );
  });

  return storage;
}
