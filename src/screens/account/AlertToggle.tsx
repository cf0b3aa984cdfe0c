import type { ReactNode } from 'react';
import type { NotificationTopic } from '../../../domain/notifications/notificationPreferences';
import ListRow from '../../components/ListRow';
import { useServerAction } from '../../hooks/useAsyncAction';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { updateProfile } from '../../services/userService';

interface AlertToggleProps {
  topic: NotificationTopic;
}

export default function AlertToggle({ topic }: AlertToggleProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { id, notificationPreferences } = useSignedInUser();
  const isEnabled = notificationPreferences[topic];
  const toggleAlertAction = useServerAction(() =>
    updateProfile(firebase, id, {
      [`notificationPreferences.${topic}`]: !isEnabled,
    }),
  );
  return (
    <ListRow
      role="switch"
      icon={isEnabled ? 'notifications-outline' : 'notifications-off-outline'}
      tone="neutral"
      title={t(`account.topic.${topic}`)}
      isChecked={isEnabled}
      onPress={toggleAlertAction.execute}
    />
  );
}
