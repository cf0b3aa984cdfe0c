import { MEGABYTE } from '../../../domain/media/attachment';
import type { Unsubscribe } from '../../platform/device';
import type { FileSystem } from '../../platform/files';
import { NetworkError } from '../../services/errors';
import type { MediaUriResolver } from '../../services/media/mediaUriResolver';
import type { CacheStore } from '../cacheStore';
import type { NetworkStore } from '../networkStore';
import { listMediaUrls } from './listMediaUrls';

export const MAX_PHOTO_CACHE_SIZE_BYTES = 50 * MEGABYTE;
const PHOTO_DIRECTORY = 'photos';

/** Downloaded photos and thumbnails, by permanent URL, because a signed URL changes with each request. */
export interface PhotoCache {
  /** Reads the files that earlier runs of the app stored. */
  restorePhotos(): Promise<void>;
  /** Evicts the photos that no entry of `cacheStore` references now, and later each one that loses its last reference. */
  startEviction(): Unsubscribe;
  findPhotoUri(url: string): string | null;
  /** Resolves to the URI of a local file, and downloads it unless it is cached. */
  loadPhotoUri(url: string): Promise<string>;
  /** Also discards the running downloads. */
  clearPhotos(): void;
}

interface PhotoCacheDependencies {
  cacheStore: CacheStore;
  fileSystem: FileSystem;
  mediaUriResolver: MediaUriResolver;
  networkStore: NetworkStore;
  reportError(error: unknown): void;
}

/** `media://<id>` becomes `photos/media-<id>.jpg`. */
function getPhotoPath(url: string): string {
  return `${PHOTO_DIRECTORY}/${url.replace(/[^\w-]+/g, '-')}.jpg`;
}

export function createPhotoCache({
  cacheStore,
  fileSystem,
  mediaUriResolver,
  networkStore,
  reportError,
}: PhotoCacheDependencies): PhotoCache {
  /** In order of use, least recent first. */
  const sizeBytesByPath = new Map<string, number>();
  const downloadsByPath = new Map<string, Promise<void>>();
  let clearCount = 0;

  function evictPhoto(path: string): void {
    if (sizeBytesByPath.delete(path)) {
      fileSystem.deleteDocument(path).catch(reportError);
    }
  }

  function enforceSizeLimit(): void {
    let totalSizeBytes = 0;
    for (const [path, sizeBytes] of [...sizeBytesByPath].reverse()) {
      totalSizeBytes += sizeBytes;
      if (totalSizeBytes > MAX_PHOTO_CACHE_SIZE_BYTES) {
        evictPhoto(path);
      }
    }
  }

  function getReferencedPaths(): Set<string> {
    return new Set(
      cacheStore.getState().entries.flatMap(listMediaUrls).map(getPhotoPath),
    );
  }

  async function downloadPhoto(url: string, path: string): Promise<void> {
    const initialClearCount = clearCount;
    if (!networkStore.getState().isOnline) {
      throw new NetworkError(
        `url=${url} is not cached and the device is offline`,
      );
    }
    const signedUrl = await mediaUriResolver.resolveUri(url);
    await fileSystem
      .downloadToDocuments(signedUrl, path)
      .catch((error: Error) => {
        throw new NetworkError(
          `download of url=${url} failed: ${error.message}`,
        );
      });
    sizeBytesByPath.set(
      path,
      await fileSystem.getSizeBytes(fileSystem.getDocumentUri(path)),
    );
    if (clearCount !== initialClearCount) {
      evictPhoto(path);
      throw new NetworkError(
        `the cache was cleared during the download of url=${url}`,
      );
    }
    enforceSizeLimit();
  }

  async function loadPhotoUri(url: string): Promise<string> {
    const path = getPhotoPath(url);
    const sizeBytes = sizeBytesByPath.get(path);
    if (sizeBytes === undefined) {
      const download =
        downloadsByPath.get(path) ??
        downloadPhoto(url, path).finally(() => downloadsByPath.delete(path));
      downloadsByPath.set(path, download);
      await download;
    } else {
      // Inserting the key again makes it the most recent.
      sizeBytesByPath.delete(path);
      sizeBytesByPath.set(path, sizeBytes);
    }
    return fileSystem.getDocumentUri(path);
  }

  return {
    loadPhotoUri,

    async restorePhotos() {
      const files = await fileSystem.listDocumentFiles(PHOTO_DIRECTORY);
      files
        .sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)
        .forEach(file =>
          sizeBytesByPath.set(file.relativePath, file.sizeBytes),
        );
    },

    startEviction() {
      let previousPaths = new Set(sizeBytesByPath.keys());
      function evictUnreferencedPhotos(): void {
        const referencedPaths = getReferencedPaths();
        [...previousPaths]
          .filter(path => !referencedPaths.has(path))
          .forEach(evictPhoto);
        previousPaths = referencedPaths;
      }
      evictUnreferencedPhotos();
      return cacheStore.subscribe(evictUnreferencedPhotos);
    },

    findPhotoUri(url) {
      const path = getPhotoPath(url);
      return sizeBytesByPath.has(path) ? fileSystem.getDocumentUri(path) : null;
    },

    clearPhotos() {
      clearCount += 1;
      [...sizeBytesByPath.keys()].forEach(evictPhoto);
    },
  };
}
