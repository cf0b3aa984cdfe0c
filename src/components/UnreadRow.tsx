import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useLocale } from '../i18n/useLocale';
import { colors } from '../theme/colors';
import { iconSizes, radii, sizes, spacing } from '../theme/metrics';
import AdaptiveRow from './AdaptiveRow';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Column from './Column';
import IconTile from './IconTile';
import type { ChipAppearance } from './StatusChip';
import UnreadDot from './UnreadDot';
import UserText from './UserText';

interface UnreadRowProps extends ChipAppearance {
  title: string;
  timeText: string;
  isUnread: boolean;
  children: ReactNode;
  onPress(): void;
}

/** A row that has a read and an unread state: a notification or a conversation. */
export default function UnreadRow({
  icon,
  tone,
  title,
  timeText,
  isUnread,
  children,
  onPress,
}: UnreadRowProps): ReactNode {
  const { t } = useLocale();
  const isLargeText = useIsLargeText();
  return (
    <AppPressable
      onPress={onPress}
      style={[styles.row, isUnread && styles.unread]}
    >
      <View>
        <IconTile
          isOutlined
          icon={icon}
          tone={tone}
          size={isLargeText ? iconSizes.shortcut : sizes.touchTarget}
        />
        {isUnread && <UnreadDot aria-label={t('inbox.unread')} />}
      </View>
      <Column isFlexible>
        <AdaptiveRow style={styles.heading}>
          <Column isFlexible>
            <UserText variant="label" numberOfLines={2}>
              {title}
            </UserText>
          </Column>
          <AppText variant="secondary">{timeText}</AppText>
        </AdaptiveRow>
        {children}
      </Column>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  heading: { alignItems: 'flex-start' },
  unread: {
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primarySurface,
  },
});
