import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';

interface ChipGroupProps {
  role?: 'radiogroup';
  children: ReactNode;
}

/** Wrapping chips. Their touch targets already separate the lines. */
export default function ChipGroup({
  role,
  children,
}: ChipGroupProps): ReactNode {
  return (
    <View role={role} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
