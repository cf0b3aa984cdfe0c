import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';

/** The outline that text inputs and picker buttons share. */
export const inputStyles = StyleSheet.create({
  outline: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  disabled: { borderColor: colors.border, backgroundColor: colors.background },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.danger },
});
