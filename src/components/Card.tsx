import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii, shadows, spacing } from '../theme/metrics';
import AppPressable from './AppPressable';

interface CardProps {
  children: ReactNode;
  /** Controls below a divider. They are outside the pressable area, so screen readers reach them. */
  actions?: ReactNode;
  /** Shares a row equally with the other flexible cards. */
  isFlexible?: boolean;
  onPress?(): void;
}

export default function Card({
  children,
  actions,
  isFlexible = false,
  onPress,
}: CardProps): ReactNode {
  const bodyStyle = [styles.body, isFlexible && styles.flexibleBody];
  return (
    <View style={[styles.card, isFlexible && styles.flexible]}>
      {onPress ? (
        <AppPressable onPress={onPress} style={bodyStyle}>
          {children}
        </AppPressable>
      ) : (
        <View style={bodyStyle}>{children}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  flexible: { flex: 1, alignSelf: 'stretch' },
  body: { padding: spacing.lg, gap: spacing.sm },
  flexibleBody: { flexGrow: 1, padding: spacing.md, gap: spacing.xs },
  actions: {
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceMuted,
  },
});
