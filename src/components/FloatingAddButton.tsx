import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors';
import { radii, shadows, sizes, spacing } from '../theme/metrics';
import type { ButtonAction } from './AppButton';
import FlashMessageInset from './feedback/FlashMessageInset';
import IconButton from './IconButton';

export default function FloatingAddButton({
  label,
  onPress,
}: ButtonAction): ReactNode {
  return (
    <FlashMessageInset style={styles.corner}>
      <IconButton
        icon="add"
        label={label}
        color="onPrimary"
        onPress={onPress}
        style={styles.button}
      />
    </FlashMessageInset>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    bottom: 0,
    end: spacing.lg,
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  button: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.circle,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
