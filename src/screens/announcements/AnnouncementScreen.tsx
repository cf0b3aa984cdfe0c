import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  canManageAnnouncement,
  getAnnouncementText,
} from '../../../domain/announcements/announcement';
import { getNoticePhase } from '../../../domain/announcements/serviceNotice';
import AppButton from '../../components/AppButton';
import ButtonRow from '../../components/ButtonRow';
import DeleteButton from '../../components/dialogs/DeleteButton';
import RemoteContent from '../../components/feedback/RemoteContent';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import ShareButton from '../../components/ShareButton';
import UserText from '../../components/UserText';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useLiveServerTime } from '../../hooks/useServerTime';
import { useOptionalUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createAnnouncementSource,
  deleteAnnouncement,
} from '../../services/announcementService';
import { spacing } from '../../theme/metrics';
import AnnouncementBody from './AnnouncementBody';
import AnnouncementImage from './AnnouncementImage';
import AnnouncementTags from './AnnouncementTags';
import NoticeScope from './NoticeScope';

export default function AnnouncementScreen({
  navigation,
  route,
}: AppScreenProps<'Announcement'>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const user = useOptionalUser();
  const now = useLiveServerTime();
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
          name={getAnnouncementText(remoteAnnouncement.value, language).title}
          message={t('announcements.deleteMessage')}
          onDelete={() => deleteAnnouncement(firebase, { announcementId })}
        />
      </ButtonRow>
    );
  return (
    <ScreenLayout
      title={t('announcements.detailTitle')}
      action={
        remoteAnnouncement.value && (
          <ShareButton
            itemType="announcements"
            itemId={announcementId}
            title={
              getAnnouncementText(remoteAnnouncement.value, language).title
            }
          />
        )
      }
      footer={footer}
    >
      <RemoteContent remoteValue={remoteAnnouncement}>
        {announcement => {
          const { title, body } = getAnnouncementText(announcement, language);
          return (
            <ScrollContent>
              {announcement.attachments.map(image => (
                <View key={image.id} style={styles.image}>
                  <AnnouncementImage url={image.url} />
                </View>
              ))}
              <AnnouncementTags announcement={announcement} />
              <UserText role="heading" variant="headline">
                {title}
              </UserText>
              <NoticeScope
                notice={announcement}
                phase={getNoticePhase(announcement, now)}
              />
              <AnnouncementBody body={body} />
            </ScrollContent>
          );
        }}
      </RemoteContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  image: { marginTop: -spacing.lg, marginHorizontal: -spacing.lg },
});
