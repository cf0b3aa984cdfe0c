import type { AudioRecorder } from '../../src/platform/audio';
import type { FakeFileSystem } from './fakeFileSystem';

const PROGRESS_INTERVAL_MS = 250;
const HEADER_SIZE_BYTES = 1024;
const BYTES_PER_MS = 8;

interface Recording {
  elapsedMs: number;
  timer: ReturnType<typeof setInterval>;
  onProgress(elapsedMs: number): void;
}

export interface FakeAudioRecorder extends AudioRecorder {
  /** Adds `durationMs` to the active recording. */
  advanceTime(durationMs: number): void;
}

export function createFakeAudioRecorder(
  fileSystem: FakeFileSystem,
): FakeAudioRecorder {
  let recording: Recording | null = null;

  function advanceTime(durationMs: number): void {
    if (recording) {
      recording.elapsedMs += durationMs;
      recording.onProgress(recording.elapsedMs);
    }
  }

  return {
    advanceTime,
    async startRecording(onProgress) {
      if (recording) {
        throw new Error('startRecording was called during a recording');
      }
      const timer = setInterval(
        () => advanceTime(PROGRESS_INTERVAL_MS),
        PROGRESS_INTERVAL_MS,
      );
      recording = { elapsedMs: 0, timer, onProgress };
    },
    async stopRecording() {
      if (!recording) {
        throw new Error('stopRecording was called without a recording');
      }
      clearInterval(recording.timer);
      const durationMs = recording.elapsedMs;
      const sizeBytes = HEADER_SIZE_BYTES + durationMs * BYTES_PER_MS;
      recording = null;
      return {
        uri: fileSystem.createTemporaryFile({
          sampleName: 'recording',
          sizeBytes,
          durationMs,
        }),
        mimeType: 'audio/mp4',
      };
    },
  };
}
