import { createSound } from 'react-native-nitro-sound';
import type { AudioPlayer, PlaybackListener } from '../audio';

const PROGRESS_INTERVAL_SEC = 0.25;

interface Playback {
  sound: ReturnType<typeof createSound>;
  listener: PlaybackListener;
}

export function createAudioPlayer(): AudioPlayer {
  let activePlayback: Playback | null = null;

  async function replacePlayback(nextPlayback: Playback | null): Promise<void> {
    const previousPlayback = activePlayback;
    activePlayback = nextPlayback;
    if (previousPlayback) {
      previousPlayback.sound.removePlayBackListener();
      previousPlayback.sound.removePlaybackEndListener();
      previousPlayback.listener.onEnd();
      await previousPlayback.sound.stopPlayer();
    }
  }

  async function endPlayback(playback: Playback): Promise<void> {
    if (activePlayback === playback) {
      await replacePlayback(null);
    }
  }

  return {
    async startPlayback(uri, listener): Promise<void> {
      const sound = createSound();
      const playback = { sound, listener };
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
      sound.addPlayBackListener(({ currentPosition }) =>
        listener.onProgress(currentPosition),
      );
      sound.addPlaybackEndListener(() => endPlayback(playback));
      try {
        await replacePlayback(playback);
        await sound.startPlayer(uri);
      } catch (error) {
        await endPlayback(playback);
        throw error;
      }
      // stopPlayer has no effect while the file is loading, so it is repeated here.
      if (activePlayback !== playback) {
        await sound.stopPlayer();
      }
    },

    async pausePlayback(): Promise<void> {
      await activePlayback?.sound.pausePlayer();
    },

    async resumePlayback(): Promise<void> {
      await activePlayback?.sound.resumePlayer();
    },

    async seekTo(positionMs): Promise<void> {
      await activePlayback?.sound.seekToPlayer(positionMs);
    },

    stopPlayback(): Promise<void> {
      return replacePlayback(null);
    },
  };
}
