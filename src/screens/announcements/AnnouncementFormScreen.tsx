import { type ReactNode } from 'react';
import RemoteScreen from '../../components/layout/RemoteScreen';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import { createAnnouncementSource } from '../../services/announcementService';
import AnnouncementForm from './AnnouncementForm';

export default function AnnouncementFormScreen({
  route,
}: AppScreenProps<'AnnouncementForm'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { announcementId } = route.params;
  if (!announcementId) {
    return <AnnouncementForm announcement={null} />;
  }
  return (
    <RemoteScreen
      title={t('announcements.edit')}
      source={createAnnouncementSource(firebase, announcementId)}
    >
      {announcement => <AnnouncementForm announcement={announcement} />}
    </RemoteScreen>
  );
}
