import type { AudioPlayer, PlaybackListener } from '../../src/platform/audio';
import type { FakeFileSystem } from './fakeFileSystem';
import type { GetSampleUri } from './samples/sampleNames';

const PROGRESS_INTERVAL_MS = 250;
const SAMPLE_DURATION_MS = 12_000;

interface Playback {
  listener: PlaybackListener;
  positionMs: number;
  durationMs: number;
}

export function createFakeAudioPlayer(
  fileSystem: FakeFileSystem,
  getSampleUri: GetSampleUri,
): AudioPlayer {
  let playback: Playback | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;

  function endPlayback(): void {
    clearInterval(timer);
    const listener = playback?.listener;
    playback = null;
    listener?.onEnd();
  }

  function setPosition(positionMs: number): void {
    if (playback && positionMs < playback.durationMs) {
      playback.positionMs = positionMs;
      playback.listener.onProgress(positionMs);
    } else {
      endPlayback();
    }
  }

  function startTimer(): void {
    clearInterval(timer);
    timer = setInterval(
      () => setPosition((playback?.positionMs ?? 0) + PROGRESS_INTERVAL_MS),
      PROGRESS_INTERVAL_MS,
    );
  }

  return {
    async startPlayback(uri, listener) {
      endPlayback();
      const localFile =
        uri === getSampleUri('recording') ? null : fileSystem.readFile(uri);
      playback = {
        listener,
        positionMs: 0,
        durationMs: localFile?.durationMs ?? SAMPLE_DURATION_MS,
      };
      startTimer();
    },
    pausePlayback: async () => clearInterval(timer),
    resumePlayback: async () => startTimer(),
    seekTo: async positionMs => setPosition(positionMs),
    stopPlayback: async () => endPlayback(),
  };
}
