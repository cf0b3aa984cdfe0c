import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  canManageAnnouncement,
  getAnnouncementText,
} from '../../../domain/announcements/announcement';
import AppButton from '../../components/AppButton';
import MediaImage from '../../components/attachments/MediaImage';
import ButtonRow from '../../components/ButtonRow';
import DeleteButton from '../../components/dialogs/DeleteButton';
import RemoteContent from '../../components/feedback/RemoteContent';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import UserText from '../../components/UserText';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useOptionalUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createAnnouncementSource,
  deleteAnnouncement,
} from '../../services/announcementService';
import { spacing } from '../../theme/metrics';
import AnnouncementTags from './AnnouncementTags';

export default function AnnouncementScreen({
  navigation,
  route,
}: AppScreenProps<'Announcement'>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const user = useOptionalUser();
  const { announcementId } = route.params;
  const remoteAnnouncement = useRemoteValue(
    createAnnouncementSource(firebase, announcementId),
  );

  const footer = user &&
    remoteAnnouncement.value &&
    canManageAnnouncement(user, remoteAnnouncement.value) && (
      <ButtonRow>
        <AppButton
          isCompact
          icon="create-outline"
          label={t('common.edit')}
          onPress={() =>
            navigation.navigate('AnnouncementForm', { announcementId })
          }
        />
        <DeleteButton
          isClosingScreen
          message={t('announcements.deleteMessage')}
          onDelete={() => deleteAnnouncement(firebase, { announcementId })}
        />
      </ButtonRow>
    );
  return (
    <ScreenLayout title={t('announcements.detailTitle')} footer={footer}>
      <RemoteContent remoteValue={remoteAnnouncement}>
        {announcement => {
          const { title, body } = getAnnouncementText(announcement, language);
          return (
            <ScrollContent>
              {announcement.attachments.map(image => (
                <MediaImage
                  key={image.id}
                  url={image.url}
                  style={styles.image}
                />
              ))}
              <AnnouncementTags announcement={announcement} />
              <UserText role="heading" variant="headline">
                {title}
              </UserText>
              <UserText selectable style={styles.body}>
                {body}
              </UserText>
            </ScrollContent>
          );
        }}
      </RemoteContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  image: { height: 240, marginTop: -spacing.lg, marginHorizontal: -spacing.lg },
  body: { lineHeight: 26 },
});
