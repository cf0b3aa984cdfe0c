import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

interface RowGroupProps {
  title: string;
  children: ReactNode;
}

export default function RowGroup({
  title,
  children,
}: RowGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="caption">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    borderBottomWidth: 6,
    borderBottomColor: colors.surfaceMuted,
  },
});
