import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme/metrics';

interface TwoColumnGridProps {
  children: ReactNode;
}

/** It has one column when the text is large. */
export default function TwoColumnGrid({
  children,
}: TwoColumnGridProps): ReactNode {
  const width = useIsLargeText() ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        child => child && <View style={[styles.cell, { width }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
