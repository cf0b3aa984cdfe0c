import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import UnreadDot from '../../components/UnreadDot';
import { useHasUnreadThread } from '../../hooks/useHasUnreadThread';
import { useRequireSignIn } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/metrics';

export default function ThreadListButton(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const hasUnreadThread = useHasUnreadThread();
  return (
    <View>
      <IconButton
        icon="chatbubbles-outline"
        label={t('threads.title')}
        onPress={() =>
          requireSignIn(() => navigation.navigate('ThreadList', {}))
        }
      />
      {hasUnreadThread && (
        <UnreadDot
          accessible
          role="img"
          aria-label={t('inbox.unreadMessages')}
          inset={spacing.sm}
        />
      )}
    </View>
  );
}
