import { useEffect, useState } from 'react';
import { useStores } from '../stores/StoresContext';
import { useIsOnline } from './useIsOnline';

/** Resolves a permanent media URL to a loadable URI. Null while loading or unavailable. */
export function useMediaUri(url: string): string | null {
  const { mediaUriResolver, reportError } = useStores();
  const isOnline = useIsOnline();
  const [resolution, setResolution] = useState<{
    url: string;
    uri: string;
  } | null>(null);

  useEffect(() => {
    if (isOnline) {
      mediaUriResolver
        .resolveUri(url)
        .then(uri => setResolution({ url, uri }), reportError);
    }
  }, [mediaUriResolver, reportError, url, isOnline]);

  return resolution?.url === url ? resolution.uri : null;
}
