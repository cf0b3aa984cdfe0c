import { Linking } from 'react-native';
import { deepLinks } from '../../src/platform/native/deepLinks';

test('returns null when no link started the process', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);

  await expect(deepLinks.getInitialUrl()).resolves.toBeNull();
});

test('passes an opened URL to the listener', () => {
  const listener = jest.fn();
  deepLinks.subscribe(listener);

  jest
    .mocked(Linking.addEventListener)
    .mock.lastCall?.[1]({ url: 'jiwar://complaints/1' });

  expect(listener).toHaveBeenCalledWith('jiwar://complaints/1');
});
