import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../device';

export const clipboard: Clipboard = {
  copyText: text => NativeClipboard.setString(text),
};
