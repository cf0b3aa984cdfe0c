import { useState, type ReactNode } from 'react';
import {
  ANNOUNCEMENT_TYPES,
  announcementTypeSchema,
  type Announcement,
} from '../../../domain/announcements/announcement';
import {
  ANNOUNCEMENT_BODY_LENGTH,
  ANNOUNCEMENT_TITLE_LENGTH,
  MAX_ANNOUNCEMENT_PHOTO_COUNT,
} from '../../../domain/announcements/announcementLimits';
import { announcementTextSchema } from '../../../domain/announcements/contracts';
import { documentIdSchema } from '../../../domain/identifiers';
import PhotosField from '../../components/attachments/PhotosField';
import { usePhotoUploads } from '../../components/attachments/usePhotoUploads';
import ChoiceField from '../../components/form/ChoiceField';
import DepartmentField from '../../components/form/DepartmentField';
import FormScreenLayout from '../../components/form/FormScreenLayout';
import TextField from '../../components/form/TextField';
import SectionHeading from '../../components/SectionHeading';
import { useCloseDetailScreen, useCloseForm } from '../../hooks/useCloseForm';
import { useEditForm } from '../../hooks/useEditForm';
import { useRequestIdentity } from '../../hooks/useRequestIdentity';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  publishAnnouncement,
  updateAnnouncement,
} from '../../services/announcementService';
import AnnouncementPreviewSheet, {
  type AnnouncementContent,
} from './AnnouncementPreviewSheet';

const announcementFormSchema = announcementTextSchema.safeExtend({
  type: announcementTypeSchema,
  departmentId: documentIdSchema.nullable(),
});

interface AnnouncementFormProps {
  announcement: Announcement | null;
}

export default function AnnouncementForm({
  announcement,
}: AnnouncementFormProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { role, departmentId } = useSignedInUser();
  const identifyRequest = useRequestIdentity();
  const closeForm = useCloseForm();
  const closeDetailScreen = useCloseDetailScreen('Announcement');
  const { form, baseDocument, precondition, conflict } = useEditForm(
    announcementFormSchema,
    announcement,
    (document): AnnouncementContent =>
      document ?? {
        type: 'news',
        departmentId,
        titleAr: '',
        bodyAr: '',
        titleEn: '',
        bodyEn: '',
      },
  );
  const photoUploads = usePhotoUploads(
    'announcement',
    baseDocument?.attachments,
  );
  const { control } = form;
  const [previewedContent, setPreviewedContent] =
    useState<AnnouncementContent | null>(null);
  // The preview would cover the notice of the conflict.
  if (conflict && previewedContent) {
    setPreviewedContent(null);
  }

  /** Uploads finish here, where discarding the form stops them, so that the preview only sends one request. */
  async function openPreview(content: AnnouncementContent): Promise<void> {
    await photoUploads.finishUploads();
    setPreviewedContent(content);
  }

  async function publishContent(content: AnnouncementContent): Promise<void> {
    const request = {
      ...content,
      attachments: await photoUploads.finishUploads(),
    };
    if (baseDocument) {
      await updateAnnouncement(firebase, {
        ...request,
        ...precondition,
        announcementId: baseDocument.id,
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
          ...precondition,
          announcementId,
          expectedRevision: 0,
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
        isFixed={role === 'officer'}
        hasGovernorateOption
      />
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
      {previewedContent && (
        <AnnouncementPreviewSheet
          content={previewedContent}
          photoUploads={photoUploads}
          onPublish={() => publishContent(previewedContent)}
          onClose={() => setPreviewedContent(null)}
        />
      )}
    </FormScreenLayout>
  );
}
