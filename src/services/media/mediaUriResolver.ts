import { RefusalError } from '../../../domain/refusal';
import type { MediaStore } from '../../platform/media';

export interface MediaUriResolver {
  /** Resolves to a newly signed URL. Rejects with `not-found` when the viewer may not read the file. */
  resolveUri(url: string): Promise<string>;
}

interface UrlBatch {
  urls: Set<string>;
  result: Promise<Record<string, string>>;
}

/** Combines the URLs that one render requests into one `resolveUrls` call. */
export function createMediaUriResolver(
  mediaStore: Pick<MediaStore, 'resolveUrls'>,
): MediaUriResolver {
  let openBatch: UrlBatch | null = null;

  function createBatch(): UrlBatch {
    const urls = new Set<string>();
    const result = Promise.resolve().then(() => {
      openBatch = null;
      return mediaStore.resolveUrls([...urls]);
    });
    return { urls, result };
  }

  async function resolveUri(url: string): Promise<string> {
    openBatch ??= createBatch();
    openBatch.urls.add(url);
    const uri = (await openBatch.result)[url];
    if (!uri) {
      throw new RefusalError('not-found', `url=${url} is not readable`);
    }
    return uri;
  }

  return { resolveUri };
}
