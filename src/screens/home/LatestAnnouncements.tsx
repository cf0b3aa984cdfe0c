import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import RemoteContent from '../../components/feedback/RemoteContent';
import SectionHeading from '../../components/SectionHeading';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createLatestAnnouncementsSource } from '../../services/announcementService';
import AnnouncementCarousel from './AnnouncementCarousel';

export default function LatestAnnouncements(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const remoteAnnouncements = useRemoteValue(
    createLatestAnnouncementsSource(useDependencies().firebase),
  );
  return (
    <Column>
      <SectionHeading
        title={t('announcements.title')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('AnnouncementList'),
        }}
      />
      <RemoteContent remoteValue={remoteAnnouncements}>
        {announcements =>
          announcements.length === 0 ? (
            <AppText>{t('announcements.emptyMessage')}</AppText>
          ) : (
            <AnnouncementCarousel announcements={announcements} />
          )
        }
      </RemoteContent>
    </Column>
  );
}
