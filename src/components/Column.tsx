import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme/metrics';

interface ColumnProps extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export default function Column({
  gap,
  isFlexible = false,
  style,
  ...viewProps
}: ColumnProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        gap && { gap: spacing[gap] },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
