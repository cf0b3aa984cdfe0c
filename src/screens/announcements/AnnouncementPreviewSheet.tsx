import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import AppButton from '../../components/AppButton';
import type { PhotoUploads } from '../../components/attachments/usePhotoUploads';
import BottomSheet from '../../components/dialogs/BottomSheet';
import Divider from '../../components/Divider';
import InlineNotice from '../../components/feedback/InlineNotice';
import UserText from '../../components/UserText';
import { useSubmission } from '../../hooks/useSubmission';
import { useLocale } from '../../i18n/useLocale';
import { radii } from '../../theme/metrics';
import { getServerTime } from '../../utils/serverClock';
import AnnouncementBody from './AnnouncementBody';
import type { AnnouncementContent } from './announcementFormSchema';
import AnnouncementImage from './AnnouncementImage';
import AnnouncementTags from './AnnouncementTags';
import FollowerCount from './FollowerCount';
import NoticeScope from './NoticeScope';

interface AnnouncementPreviewSheetProps {
  content: AnnouncementContent;
  isNotifyingFollowers: boolean;
  photoUploads: PhotoUploads;
  onPublish(): Promise<void>;
  onClose(): void;
}

export default function AnnouncementPreviewSheet({
  content,
  isNotifyingFollowers,
  photoUploads,
  onPublish,
  onClose,
}: AnnouncementPreviewSheetProps): ReactNode {
  const { t } = useLocale();
  const [errorText, setErrorText] = useState<string | null>(null);
  const now = getServerTime();
  const publishAction = useSubmission(onPublish, setErrorText);

  // Edits made during a publication would be lost when it succeeds.
  function closeUnlessPending(): void {
    if (!publishAction.isPending) {
      onClose();
    }
  }

  const footer = (
    <>
      {isNotifyingFollowers && (
        <FollowerCount districtIds={content.districtIds} />
      )}
      {errorText !== null && !publishAction.isPending && (
        <InlineNotice tone="danger" text={errorText} />
      )}
      <AppButton
        label={t('common.publish')}
        isPending={publishAction.isPending}
        onPress={publishAction.execute}
      />
    </>
  );
  return (
    <BottomSheet
      title={t('announcements.preview')}
      footer={footer}
      onClose={closeUnlessPending}
    >
      {photoUploads.storedPhotos.map(photo => (
        <AnnouncementImage key={photo.id} url={photo.url} />
      ))}
      {photoUploads.newPhotos.map(photo => (
        <Image
          key={photo.id}
          source={{ uri: photo.media.file.uri }}
          resizeMode="contain"
          style={styles.image}
        />
      ))}
      <AnnouncementTags
        announcement={{ ...content, publishedAt: now, updatedAt: now }}
      />
      <UserText variant="headline">{content.titleAr}</UserText>
      <NoticeScope notice={content} phase={null} />
      <AnnouncementBody body={content.bodyAr} />
      {content.bodyEn !== null && (
        <>
          <Divider />
          <UserText variant="headline">{content.titleEn}</UserText>
          <AnnouncementBody body={content.bodyEn} />
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  image: { height: 180, borderRadius: radii.tile },
});
