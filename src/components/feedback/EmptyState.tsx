import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSizes, spacing } from '../../theme/metrics';
import AppButton, { type ButtonAction } from '../AppButton';
import AppIcon, { type IconName } from '../AppIcon';
import AppText from '../AppText';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonAction;
}

export default function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <AppIcon name={icon} size={iconSizes.emptyState} color="textMuted" />
      <AppText role="heading" variant="screenTitle" isCentered>
        {title}
      </AppText>
      <AppText isCentered>{message}</AppText>
      {action && (
        <View style={styles.action}>
          <AppButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  action: { marginTop: spacing.md, minWidth: 200 },
});
