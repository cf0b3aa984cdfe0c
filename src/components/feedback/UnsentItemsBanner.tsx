import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import type { ButtonAction } from '../AppButton';
import AppIcon from '../AppIcon';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import FontScaleLimit from '../FontScaleLimit';

export default function UnsentItemsBanner({
  label,
  onPress,
}: ButtonAction): ReactNode {
  return (
    <AppPressable onPress={onPress} style={styles.banner}>
      <AppIcon name="cloud-upload-outline" color="primaryText" />
      <FontScaleLimit>
        <AppText variant="label" color="primaryText" style={styles.text}>
          {label}
        </AppText>
      </FontScaleLimit>
      <AppIcon name="chevron-forward" color="primaryText" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.primarySurface,
  },
  text: { flex: 1 },
});
