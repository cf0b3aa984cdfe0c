import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { iconSizes, radii, spacing } from '../../theme/metrics';
import AppIcon from '../AppIcon';
import AppPressable from '../AppPressable';

interface ThumbnailButtonProps {
  label: string;
  isVideo: boolean;
  isDisabled?: boolean;
  /** An image that fills the button. */
  children: ReactNode;
  onPress(): void;
}

export default function ThumbnailButton({
  label,
  isVideo,
  isDisabled = false,
  children,
  onPress,
}: ThumbnailButtonProps): ReactNode {
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      {children}
      {isVideo && (
        <View style={styles.playBadge}>
          <AppIcon name="play" size={iconSizes.header} color="textInverse" />
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  playBadge: {
    padding: spacing.sm,
    borderRadius: radii.circle,
    backgroundColor: colors.overlay,
  },
});
