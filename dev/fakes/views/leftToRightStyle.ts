import type { ViewStyle } from 'react-native';

/** A plain object, because react-native-web rejects `direction` in `StyleSheet.create`. */
export const LEFT_TO_RIGHT_STYLE: ViewStyle = { direction: 'ltr' };
