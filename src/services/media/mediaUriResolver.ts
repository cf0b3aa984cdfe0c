import { MINUTE_MS } from '../../../domain/dateTime';
import { RefusalError } from '../../../domain/refusal';
import type { MediaStore } from '../../platform/media';

/** Shorter than the remaining lifetime of any signed download URL. */
const URI_CACHE_LIFETIME_MS = 5 * MINUTE_MS;

export interface MediaUriResolver {
  /** Rejects with `not-found` when the viewer may not read the file. */
  resolveUri(url: string): Promise<string>;
  clearCache(): void;
}

interface UrlBatch {
  urls: string[];
  result: Promise<Record<string, string>>;
}

/** Combines the URLs that one render requests into one `resolveUrls` call. */
export function createMediaUriResolver(
  mediaStore: Pick<MediaStore, 'resolveUrls'>,
): MediaUriResolver {
  const cache = new Map<
    string,
    { uri: Promise<string>; expiresAtMs: number }
  >();
  let openBatch: UrlBatch | null = null;

  function createBatch(): UrlBatch {
    const urls: string[] = [];
    const result = Promise.resolve().then(() => {
      openBatch = null;
      return mediaStore.resolveUrls(urls);
    });
    return { urls, result };
  }

  async function requestUri(url: string): Promise<string> {
    openBatch ??= createBatch();
    openBatch.urls.push(url);
    const uri = (await openBatch.result)[url];
    if (!uri) {
      throw new RefusalError('not-found', `url=${url} is not readable`);
    }
    return uri;
  }

  return {
    resolveUri(url) {
      const cachedEntry = cache.get(url);
      if (cachedEntry && cachedEntry.expiresAtMs > Date.now()) {
        return cachedEntry.uri;
      }
      const uri = requestUri(url);
      cache.set(url, { uri, expiresAtMs: Date.now() + URI_CACHE_LIFETIME_MS });
      uri.catch(() => cache.delete(url));
      return uri;
    },
    clearCache: () => cache.clear(),
  };
}
