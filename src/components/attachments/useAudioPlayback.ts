import { useEffect, useRef, useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useIsMountedRef } from '../../hooks/useIsMountedRef';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { useStores } from '../../stores/StoresContext';

interface AudioPlayback {
  isPlaying: boolean;
  positionMs: number;
  togglePlayback(): void;
  seekTo(positionMs: number): void;
}

/** `loadUri` runs at each start, because a signed URL expires. */
export function useAudioPlayback(
  loadUri: () => Promise<string>,
): AudioPlayback {
  const { t } = useLocale();
  const { audioPlayer } = useDependencies();
  const { reportError } = useStores();
  const showMessage = useFlashMessage();
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const isLoaded = useRef(false);
  const isMounted = useIsMountedRef();

  useEffect(() => {
    return () => {
      if (isLoaded.current) {
        audioPlayer.stopPlayback().catch(reportError);
      }
    };
  }, [audioPlayer, reportError]);

  function resetPlayback(): void {
    isLoaded.current = false;
    setIsPlaying(false);
    setPositionMs(0);
  }

  function showFailure(): void {
    resetPlayback();
    showMessage('danger', t('media.loadFailed'));
  }

  async function startPlayback(): Promise<void> {
    const uri = await loadUri();
    if (!isMounted.current) {
      return;
    }
    isLoaded.current = true;
    await audioPlayer.startPlayback(uri, {
      onProgress: setPositionMs,
      onEnd: resetPlayback,
    });
    if (positionMs > 0) {
      await audioPlayer.seekTo(positionMs);
    }
  }

  const toggleAction = useAsyncAction(async () => {
    setIsPlaying(!isPlaying);
    if (isPlaying) {
      await audioPlayer.pausePlayback();
    } else {
      await (isLoaded.current ? audioPlayer.resumePlayback() : startPlayback());
    }
  }, showFailure);

  const seekAction = useAsyncAction(async (targetMs: number) => {
    setPositionMs(targetMs);
    if (isLoaded.current) {
      await audioPlayer.seekTo(targetMs);
    }
  }, showFailure);

  return {
    isPlaying,
    positionMs,
    togglePlayback: toggleAction.execute,
    seekTo: seekAction.execute,
  };
}
