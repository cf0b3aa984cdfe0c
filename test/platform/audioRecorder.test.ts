import { Platform } from 'react-native';
import Sound from 'react-native-nitro-sound';
import { audioRecorder } from '../../src/platform/native/audioRecorder';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
}));
jest.mock('react-native-nitro-sound', () => ({
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(),
}));

test('records to an M4A path in the cache', async () => {
  await audioRecorder.startRecording(jest.fn());

  expect(jest.mocked(Sound.startRecorder).mock.lastCall?.[0]).toMatch(
    /^\/cache\/.+\.m4a$/,
  );
});

test.each([
  ['android', expect.objectContaining({ AudioEncodingBitRate: 64_000 })],
  ['ios', undefined],
])(
  'passes recorder settings on Android only: %s',
  async (os, expectedSettings) => {
    jest.replaceProperty(Platform, 'OS', os);

    await audioRecorder.startRecording(jest.fn());

    expect(jest.mocked(Sound.startRecorder).mock.lastCall?.[1]).toEqual(
      expectedSettings,
    );
  },
);

test('reports the elapsed milliseconds', async () => {
  const onProgress = jest.fn();
  await audioRecorder.startRecording(onProgress);

  jest
    .mocked(Sound.addRecordBackListener)
    .mock.lastCall?.[0]({ currentPosition: 1500 });

  expect(onProgress).toHaveBeenCalledWith(1500);
});

test('returns the recording as audio/mp4', async () => {
  jest.mocked(Sound.stopRecorder).mockResolvedValue('file:///cache/a.m4a');

  await expect(audioRecorder.stopRecording()).resolves.toEqual({
    uri: 'file:///cache/a.m4a',
    mimeType: 'audio/mp4',
  });
});
