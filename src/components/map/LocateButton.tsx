import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, shadows, sizes, spacing } from '../../theme/metrics';
import IconButton from '../IconButton';

interface LocateButtonProps {
  isLocating: boolean;
  onPress(): void;
}

export default function LocateButton({
  isLocating,
  onPress,
}: LocateButtonProps): ReactNode {
  const { t } = useLocale();
  return (
    <View style={styles.button}>
      {isLocating ? (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('location.locating')}
          color={colors.primaryText}
        />
      ) : (
        <IconButton
          icon="locate"
          label={t('location.useMyPosition')}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: spacing.md,
    end: spacing.md,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.circle,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
