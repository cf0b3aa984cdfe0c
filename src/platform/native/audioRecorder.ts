import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Sound, { type AudioSet } from 'react-native-nitro-sound';
import type { AudioRecorder } from '../audio';
import type { LocalFile } from '../media';

const PROGRESS_INTERVAL_SEC = 0.25;

/** Both platforms default to AAC in an MPEG-4 container. Two minutes take about 1 MB, and 3 MB on iOS. */
const ANDROID_VOICE_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioEncodingBitRate: 64_000,
  AudioSamplingRate: 44_100,
};

export const audioRecorder: AudioRecorder = {
  async startRecording(onProgress): Promise<void> {
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    Sound.addRecordBackListener(({ currentPosition }) =>
      onProgress(currentPosition),
    );
    // The default path is in the documents directory, which iOS backs up and never purges.
    await Sound.startRecorder(
      `${CachesDirectoryPath}/recording-${Date.now()}.m4a`,
      // An iOS release build can read corrupt values from any settings object.
      Platform.OS === 'android' ? ANDROID_VOICE_SETTINGS : undefined,
    );
  },

  async stopRecording(): Promise<LocalFile> {
    Sound.removeRecordBackListener();
    return { uri: await Sound.stopRecorder(), mimeType: 'audio/mp4' };
  },
};
