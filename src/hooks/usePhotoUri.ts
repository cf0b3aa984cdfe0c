import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../domain/dateTime';
import { NetworkError } from '../services/errors';
import { useStores } from '../stores/StoresContext';
import { useIsOnline } from './useIsOnline';

export const PHOTO_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_COUNT = 2;

/** Returns the local file of a photo's permanent URL. Null while it downloads or is unavailable. */
export function usePhotoUri(url: string): string | null {
  const { photoCache, reportError } = useStores();
  const isOnline = useIsOnline();
  const [loadedPhoto, setLoadedPhoto] = useState<{
    url: string;
    uri: string;
  } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function loadPhoto(retryCount: number): Promise<void> {
      try {
        const uri = await photoCache.loadPhotoUri(url);
        if (isCurrent) {
          setLoadedPhoto({ url, uri });
        }
      } catch (error) {
        reportError(error);
        const isRetryable = isOnline && error instanceof NetworkError;
        if (isCurrent && isRetryable && retryCount < MAX_RETRY_COUNT) {
          retryTimer = setTimeout(
            () => loadPhoto(retryCount + 1),
            PHOTO_RETRY_DELAY_MS,
          );
        }
      }
    }

    loadPhoto(0);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [photoCache, reportError, url, isOnline]);

  return loadedPhoto?.url === url
    ? loadedPhoto.uri
    : photoCache.findPhotoUri(url);
}
