import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';

interface TwoColumnGridProps {
  children: ReactNode;
}

export default function TwoColumnGrid({
  children,
}: TwoColumnGridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: '50%', padding: spacing.md / 2 },
});
