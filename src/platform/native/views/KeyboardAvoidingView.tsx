import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView as NativeKeyboardAvoidingView } from 'react-native-keyboard-controller';

export default function KeyboardAvoidingView(props: ViewProps): ReactElement {
  return <NativeKeyboardAvoidingView {...props} behavior="padding" />;
}
