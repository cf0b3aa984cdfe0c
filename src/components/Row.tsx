import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme/metrics';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  isWrapping?: boolean;
  /** Puts the first child at the start and the last at the end. */
  isJustified?: boolean;
}

export default function Row({
  gap = 'sm',
  isWrapping = false,
  isJustified = false,
  style,
  ...viewProps
}: RowProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: spacing[gap] },
        isWrapping && styles.wrapping,
        isJustified && styles.justified,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  justified: { justifyContent: 'space-between' },
});
