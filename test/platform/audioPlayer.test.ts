import { createSound } from 'react-native-nitro-sound';
import type { PlaybackListener } from '../../src/platform/audio';
import { createAudioPlayer } from '../../src/platform/native/createAudioPlayer';

jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

const URI = 'file:///a.m4a';

function mockNextSound(): Record<string, jest.Mock> {
  const sound = {
    addPlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn(),
    removePlayBackListener: jest.fn(),
    removePlaybackEndListener: jest.fn(),
    seekToPlayer: jest.fn(),
    setSubscriptionDuration: jest.fn(),
    startPlayer: jest.fn(),
    stopPlayer: jest.fn(),
  };
  (createSound as jest.Mock).mockReturnValueOnce(sound);
  return sound;
}

function buildListener(): PlaybackListener {
  return { onProgress: jest.fn(), onEnd: jest.fn() };
}

test('reports the playback position', async () => {
  const sound = mockNextSound();
  const listener = buildListener();
  await createAudioPlayer().startPlayback(URI, listener);

  sound.addPlayBackListener.mock.lastCall[0]({ currentPosition: 750 });

  expect(listener.onProgress).toHaveBeenCalledWith(750);
});

test('calls onEnd once when the end event repeats', async () => {
  const sound = mockNextSound();
  const listener = buildListener();
  await createAudioPlayer().startPlayback(URI, listener);
  const [emitEnd] = sound.addPlaybackEndListener.mock.lastCall;

  await Promise.all([emitEnd(), emitEnd()]);

  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

test('ends a playback that another replaces', async () => {
  mockNextSound();
  mockNextSound();
  const player = createAudioPlayer();
  const firstListener = buildListener();
  await player.startPlayback(URI, firstListener);

  await player.startPlayback('file:///b.m4a', buildListener());

  expect(firstListener.onEnd).toHaveBeenCalledTimes(1);
});

test('stops a file that finishes loading after stopPlayback', async () => {
  const sound = mockNextSound();
  const player = createAudioPlayer();
  sound.startPlayer.mockImplementation(async () => {
    await player.stopPlayback();
    sound.stopPlayer.mockClear();
  });

  await player.startPlayback(URI, buildListener());

  expect(sound.stopPlayer).toHaveBeenCalledTimes(1);
});

test('rejects when the file cannot be loaded', async () => {
  mockNextSound().startPlayer.mockRejectedValue(new Error('MediaPlayer error'));

  await expect(
    createAudioPlayer().startPlayback(URI, buildListener()),
  ).rejects.toThrow('MediaPlayer error');
});

test('ignores a seek after playback stopped', async () => {
  const sound = mockNextSound();
  const player = createAudioPlayer();
  await player.startPlayback(URI, buildListener());
  await player.stopPlayback();

  await player.seekTo(1000);

  expect(sound.seekToPlayer).not.toHaveBeenCalled();
});
