import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors';
import { radii, shadows, sizes, spacing } from '../theme/metrics';
import type { ButtonAction } from './AppButton';
import IconButton from './IconButton';

export default function FloatingAddButton({
  label,
  onPress,
}: ButtonAction): ReactNode {
  return (
    <IconButton
      icon="add"
      label={label}
      color="onPrimary"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: spacing.lg,
    end: spacing.lg,
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.circle,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
