import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors } from '../../theme/colors';
import { iconSizes, radii, spacing } from '../../theme/metrics';
import AppIcon, { type IconName } from '../AppIcon';
import AppPressable from '../AppPressable';
import AppText from '../AppText';

interface AttachmentSourceTileProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  isPending?: boolean;
  onPress(): void;
}

export default function AttachmentSourceTile({
  icon,
  label,
  isDisabled,
  isPending = false,
  onPress,
}: AttachmentSourceTileProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[
        styles.tile,
        isLargeText && styles.halfWidth,
        isDisabled && styles.disabled,
      ]}
    >
      {isPending ? (
        <ActivityIndicator color={colors.primaryText} />
      ) : (
        <AppIcon
          name={icon}
          size={iconSizes.header}
          color={isDisabled ? 'inputBorder' : 'primaryText'}
        />
      )}
      <AppText
        variant="caption"
        color={isDisabled ? 'textSecondary' : 'textPrimary'}
        isCentered
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  halfWidth: { minWidth: '40%' },
  disabled: {
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
});
