import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import FontScaleLimit from '../FontScaleLimit';
import MetadataItem from '../MetadataItem';

export default function OfflineBanner(): ReactNode {
  const { t } = useLocale();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View accessible aria-live="polite" style={styles.banner}>
      <FontScaleLimit>
        <MetadataItem
          icon="cloud-offline-outline"
          text={t('common.offlineBanner')}
          color="textInverse"
        />
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceInverse,
  },
});
