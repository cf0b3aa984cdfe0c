import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

/** The bottom edge of each sign-in screen. It also fills the bottom inset. */
export default function AmberBar(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        height: spacing.sm + insets.bottom,
        backgroundColor: colors.primary,
      }}
    />
  );
}
