import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isolateLeftToRight } from '../../domain/text/bidi';
import { useUnreadBadge } from '../hooks/useUnreadBadge';
import { useLocale } from '../i18n/useLocale';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import AppText from './AppText';
import IconButton from './IconButton';

interface InboxButtonProps {
  isOutlined?: boolean;
}

export default function InboxButton({
  isOutlined = true,
}: InboxButtonProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const badge = useUnreadBadge();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={badge ? t('inbox.titleWithUnread', { badge }) : t('inbox.title')}
        onPress={() => navigation.navigate('Inbox')}
        style={isOutlined && styles.button}
      />
      {badge !== null && (
        <View
          aria-hidden
          style={[styles.badge, !isOutlined && styles.insetBadge]}
        >
          <AppText
            variant="caption"
            color="textInverse"
            isCentered
            maxFontSizeMultiplier={1}
          >
            {isolateLeftToRight(badge)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.circle,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  badge: {
    position: 'absolute',
    top: -2,
    end: -2,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.circle,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  insetBadge: { top: spacing.xs, end: spacing.xs },
});
