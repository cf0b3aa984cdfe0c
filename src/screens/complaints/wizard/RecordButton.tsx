import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getUploadQuota } from '../../../../domain/media/uploadQuotas';
import AppIcon from '../../../components/AppIcon';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import { useIsMediaAvailable } from '../../../components/attachments/useIsMediaAvailable';
import Column from '../../../components/Column';
import InlineNotice from '../../../components/feedback/InlineNotice';
import { useQuotaText } from '../../../hooks/useRestrictionText';
import { useLocale } from '../../../i18n/useLocale';
import { colors } from '../../../theme/colors';
import { iconSizes, radii, spacing } from '../../../theme/metrics';

interface RecordButtonProps {
  onPress(): void;
}

export default function RecordButton({
  onPress,
}: RecordButtonProps): ReactNode {
  const { t } = useLocale();
  const isMediaAvailable = useIsMediaAvailable();
  const quotaText = useQuotaText(getUploadQuota('audio'));
  if (!isMediaAvailable) {
    return null;
  }
  if (quotaText !== null) {
    return <InlineNotice icon="mic-off-outline" text={quotaText} />;
  }
  return (
    <AppPressable
      aria-label={t('wizard.record')}
      accessibilityHint={t('wizard.recordHint')}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.circle}>
        <AppIcon name="mic" size={iconSizes.header} color="onPrimary" />
      </View>
      <Column isFlexible>
        <AppText variant="title">{t('wizard.record')}</AppText>
        <AppText variant="secondary">{t('wizard.recordHint')}</AppText>
      </Column>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.primary,
    borderRadius: radii.card,
    backgroundColor: colors.primarySurface,
  },
  circle: {
    padding: spacing.md,
    borderRadius: radii.circle,
    backgroundColor: colors.primary,
  },
});
