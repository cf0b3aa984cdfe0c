import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import Column from '../Column';

interface ListHeaderProps {
  children: ReactNode;
}

/** Gives content above a list the same gutter as its items. */
export default function ListHeader({ children }: ListHeaderProps): ReactNode {
  return (
    <Column gap="md" style={styles.header}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
