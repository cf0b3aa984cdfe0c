import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';

export default function ListSkeleton(): ReactNode {
  const { t } = useLocale();
  const { Skeleton } = useDependencies().views;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.container}
    >
      <Skeleton
        backgroundColor={colors.border}
        highlightColor={colors.surfaceMuted}
      >
        <View>
          <View style={styles.block} />
          <View style={styles.block} />
          <View style={styles.block} />
        </View>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, overflow: 'hidden', padding: spacing.lg },
  block: {
    height: 120,
    marginBottom: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.border,
  },
});
