import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../../src/platform/native/createNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test('disables the reachability check', () => {
  createNetworkMonitor();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected=%s to isOnline=%s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({
    isConnected,
    isInternetReachable: false,
  });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
