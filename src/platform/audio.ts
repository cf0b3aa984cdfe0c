import type { LocalFile } from './media';

/** The caller requests the microphone permission and enforces the duration limit. */
export interface AudioRecorder {
  startRecording(onProgress: (elapsedMs: number) => void): Promise<void>;
  stopRecording(): Promise<LocalFile>;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  /** Called once, when playback completes, is stopped or is replaced by another. */
  onEnd(): void;
}

/** Plays one file at a time. */
export interface AudioPlayer {
  startPlayback(uri: string, listener: PlaybackListener): Promise<void>;
  pausePlayback(): Promise<void>;
  resumePlayback(): Promise<void>;
  seekTo(positionMs: number): Promise<void>;
  stopPlayback(): Promise<void>;
}
