import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from '../../src/platform/native/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));

test('writes the text to the system clipboard', () => {
  clipboard.copyText('C-2027-000123');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('C-2027-000123');
});
