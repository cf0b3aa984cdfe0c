import { createFakeCrashReporter } from '../../../dev/fakes/fakeCrashReporter';
import { createFakeFileSystem } from '../../../dev/fakes/fakeFileSystem';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { NetworkError } from '../../../src/services/errors';
import { createCacheStore } from '../../../src/stores/cacheStore';
import {
  createPhotoCache,
  MAX_PHOTO_CACHE_SIZE_BYTES,
} from '../../../src/stores/media/photoCache';
import { createNetworkStore } from '../../../src/stores/networkStore';
import { suspendNextCall } from '../../fixtures/suspendNextCall';

const getSampleUri = name => `file:///samples/${name}`;

let cacheStore;
let fileSystem;
let photoCache;

async function startPhotoCache() {
  const newCache = createPhotoCache({
    cacheStore,
    fileSystem,
    mediaUriResolver: { resolveUri: async () => getSampleUri('pothole') },
    networkStore: createNetworkStore(),
    reportError(error) {
      throw error;
    },
  });
  await newCache.restorePhotos();
  newCache.startEviction();
  return newCache;
}

async function loadPhotos(...mediaIds) {
  for (const mediaId of mediaIds) {
    await photoCache.loadPhotoUri(`media://${mediaId}`);
  }
}

function storeDocument(cacheKey, ...mediaIds) {
  const attachments = mediaIds.map(mediaId => ({ url: `media://${mediaId}` }));
  cacheStore
    .getState()
    .writeValue('citizen-a', cacheKey, { items: [{ attachments }] });
}

function listCachedIds() {
  return fileSystem
    .listDocuments()
    .map(path => /^photos\/media-(.+)\.jpg$/.exec(path)[1]);
}

beforeEach(async () => {
  cacheStore = createCacheStore({
    storage: createFakeStorage(),
    crashReporter: createFakeCrashReporter(),
  });
  fileSystem = createFakeFileSystem(getSampleUri);
  jest.spyOn(fileSystem, 'downloadToDocuments');
  photoCache = await startPhotoCache();
});

test('concurrent loads share one download', async () => {
  await Promise.all([loadPhotos('a'), loadPhotos('a')]);

  expect(fileSystem.downloadToDocuments).toHaveBeenCalledTimes(1);
});

describe('a failed download', () => {
  beforeEach(() => {
    fileSystem.downloadToDocuments.mockRejectedValueOnce(new Error('reset'));
  });

  test('is a network error', async () => {
    await expect(loadPhotos('a')).rejects.toThrow(NetworkError);
  });

  test('is retried by the next load', async () => {
    await Promise.allSettled([loadPhotos('a')]);

    await loadPhotos('a');

    expect(listCachedIds()).toEqual(['a']);
  });
});

test('a URL with path segments stays inside the photo directory', async () => {
  await loadPhotos('../../drafts/a');

  expect(fileSystem.listDocuments()).toEqual(['photos/media-drafts-a.jpg']);
});

describe('above the size limit', () => {
  beforeEach(() => {
    jest
      .spyOn(fileSystem, 'getSizeBytes')
      .mockResolvedValue(MAX_PHOTO_CACHE_SIZE_BYTES / 2);
  });

  test('evicts the least recently used photo', async () => {
    await loadPhotos('a', 'b', 'a', 'c');

    expect(listCachedIds()).toEqual(['a', 'c']);
  });

  test('counts the photos of an earlier run', async () => {
    storeDocument('complaint/1', 'a');
    await loadPhotos('a');
    photoCache = await startPhotoCache();

    await loadPhotos('b', 'c');

    expect(listCachedIds()).toEqual(['b', 'c']);
  });
});

test('removing a document evicts the photos that no other document references', async () => {
  storeDocument('complaint/1', 'a', 'b');
  storeDocument('complaints', 'a');
  await loadPhotos('a', 'b');

  cacheStore.getState().removeValue('citizen-a', 'complaint/1');

  expect(listCachedIds()).toEqual(['a']);
});

test('a photo that leaves its document is evicted', async () => {
  storeDocument('complaint/1', 'a', 'b');
  await loadPhotos('a', 'b');

  storeDocument('complaint/1', 'b');

  expect(listCachedIds()).toEqual(['b']);
});

test('a photo of a document that is not stored outlasts other writes', async () => {
  await loadPhotos('a');

  storeDocument('complaint/1', 'b');

  expect(listCachedIds()).toEqual(['a']);
});

test('a launch evicts the photos that no stored document references', async () => {
  storeDocument('complaint/1', 'a');
  await loadPhotos('a', 'b');

  await startPhotoCache();

  expect(listCachedIds()).toEqual(['a']);
});

test('a download that ends after clearPhotos leaves no file', async () => {
  const resumeDownload = suspendNextCall(fileSystem, 'downloadToDocuments');
  const load = loadPhotos('a');

  photoCache.clearPhotos();
  resumeDownload();

  await expect(load).rejects.toThrow(NetworkError);
  expect(listCachedIds()).toEqual([]);
});
