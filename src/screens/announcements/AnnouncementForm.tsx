import { useState, type ReactNode } from 'react';
import {
  ANNOUNCEMENT_TYPES,
  type Announcement,
} from '../../../domain/announcements/announcement';
import {
  ANNOUNCEMENT_BODY_LENGTH,
  ANNOUNCEMENT_TITLE_LENGTH,
  MAX_ANNOUNCEMENT_PHOTO_COUNT,
} from '../../../domain/announcements/announcementLimits';
import PhotosField from '../../components/attachments/PhotosField';
import { usePhotoUploads } from '../../components/attachments/usePhotoUploads';
import ChoiceField from '../../components/form/ChoiceField';
import DepartmentField from '../../components/form/DepartmentField';
import FormScreenLayout from '../../components/form/FormScreenLayout';
import TextField from '../../components/form/TextField';
import SectionHeading from '../../components/SectionHeading';
import { useCloseDetailScreen, useCloseForm } from '../../hooks/useCloseForm';
import { useDistricts } from '../../hooks/useDistricts';
import { useEditForm } from '../../hooks/useEditForm';
import { useFormRequestId } from '../../hooks/useFormRequestId';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  publishAnnouncement,
  updateAnnouncement,
} from '../../services/announcementService';
import { getServerTime } from '../../utils/serverClock';
import {
  announcementFormSchema,
  getAnnouncementFormValues,
  type AnnouncementSubmission,
} from './announcementFormSchema';
import AnnouncementPreviewSheet from './AnnouncementPreviewSheet';
import NoticeFields from './NoticeFields';

interface AnnouncementFormProps {
  announcement: Announcement | null;
}

export default function AnnouncementForm({
  announcement,
}: AnnouncementFormProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { role, departmentId } = useSignedInUser();
  const identifyRequest = useFormRequestId();
  const closeForm = useCloseForm();
  const closeDetailScreen = useCloseDetailScreen('Announcement');
  const hasDistricts = useDistricts().districts.length > 0;
  const [openedAt] = useState(getServerTime);
  const { form, baseDocument, precondition, conflict } = useEditForm(
    announcementFormSchema,
    announcement,
    document => getAnnouncementFormValues(document, departmentId, openedAt),
  );
  const photoUploads = usePhotoUploads(
    'announcement',
    baseDocument?.attachments,
  );
  const { control } = form;
  const [preview, setPreview] = useState<AnnouncementSubmission | null>(null);
  // The preview would cover the notice of the conflict.
  if (conflict && preview) {
    setPreview(null);
  }

  /** Uploads finish here, where discarding the form stops them, so that the preview only sends one request. */
  async function openPreview(
    submission: AnnouncementSubmission,
  ): Promise<void> {
    await photoUploads.finishUploads();
    setPreview(submission);
  }

  async function publishContent({
    content,
    shouldNotifyAgain,
  }: AnnouncementSubmission): Promise<void> {
    const request = {
      ...content,
      attachments: await photoUploads.finishUploads(),
    };
    if (baseDocument) {
      await updateAnnouncement(firebase, {
        ...request,
        ...precondition,
        announcementId: baseDocument.id,
        shouldNotifyAgain,
      });
    } else {
      const { requestId, isEdited } = identifyRequest(request);
      const { announcementId } = await publishAnnouncement(firebase, {
        ...request,
        requestId,
      });
      if (isEdited) {
        await updateAnnouncement(firebase, {
          ...request,
          announcementId,
          expectedRevision: 0,
          // With this `editId`, content that the publication already stored notifies nobody again.
          editId: requestId,
          // The edit can add districts, and the preview has counted their followers.
          shouldNotifyAgain: true,
        });
      }
      closeDetailScreen();
    }
    closeForm(t(baseDocument ? 'common.saved' : 'common.published'));
  }

  return (
    <FormScreenLayout
      title={t(baseDocument ? 'announcements.edit' : 'announcements.compose')}
      submitLabel={t('announcements.preview')}
      form={form}
      conflict={conflict}
      photoUploads={photoUploads}
      onSubmit={openPreview}
    >
      <ChoiceField
        control={control}
        name="type"
        label={t('common.type')}
        options={ANNOUNCEMENT_TYPES.map(value => ({
          value,
          label: t(`announcements.type.${value}`),
        }))}
      />
      <DepartmentField
        control={control}
        name="departmentId"
        isReadOnly={role === 'officer'}
        hasGovernorateOption
      />
      <NoticeFields control={control} isPublished={baseDocument !== null} />
      <SectionHeading title={t('announcements.arabicText')} />
      <TextField
        control={control}
        name="titleAr"
        label={t('announcements.titleAr')}
        maxCodePoints={ANNOUNCEMENT_TITLE_LENGTH.max}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('bodyAr')}
      />
      <TextField
        control={control}
        name="bodyAr"
        label={t('announcements.bodyAr')}
        maxCodePoints={ANNOUNCEMENT_BODY_LENGTH.max}
        multiline
      />
      <SectionHeading title={t('announcements.englishText')} />
      <TextField
        control={control}
        name="titleEn"
        label={t('announcements.titleEn')}
        maxCodePoints={ANNOUNCEMENT_TITLE_LENGTH.max}
        isLeftToRight
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('bodyEn')}
      />
      <TextField
        control={control}
        name="bodyEn"
        label={t('announcements.bodyEn')}
        maxCodePoints={ANNOUNCEMENT_BODY_LENGTH.max}
        isLeftToRight
        multiline
      />
      <PhotosField
        label={t('announcements.image')}
        maxCount={MAX_ANNOUNCEMENT_PHOTO_COUNT}
        photoUploads={photoUploads}
      />
      {preview && (
        <AnnouncementPreviewSheet
          content={preview.content}
          isNotifyingFollowers={
            hasDistricts &&
            preview.content.type === 'service' &&
            (!baseDocument || preview.shouldNotifyAgain)
          }
          photoUploads={photoUploads}
          onPublish={() => publishContent(preview)}
          onClose={() => setPreview(null)}
        />
      )}
    </FormScreenLayout>
  );
}
