import type { ReactNode } from 'react';
import type * as z from 'zod';
import { coordinatesSchema } from '../../../domain/geography/coordinates';
import {
  isInsideServiceArea,
  parseStoredServiceArea,
} from '../../../domain/geography/serviceArea';
import {
  createItemDateSchema,
  postContentSchema,
} from '../../../domain/lostFound/contracts';
import { ITEM_CATEGORIES } from '../../../domain/lostFound/itemCategory';
import {
  MAX_POST_PHOTO_COUNT,
  POST_DESCRIPTION_LENGTH,
  POST_TITLE_LENGTH,
} from '../../../domain/lostFound/lostFoundLimits';
import {
  POST_TYPES,
  type LostFoundPost,
  type PostType,
} from '../../../domain/lostFound/lostFoundPost';
import { POST_QUOTA } from '../../../domain/quotas';
import type { PublicSettings } from '../../../domain/settings/settings';
import PhotosField from '../../components/attachments/PhotosField';
import { usePhotoUploads } from '../../components/attachments/usePhotoUploads';
import InlineNotice from '../../components/feedback/InlineNotice';
import ChoiceField from '../../components/form/ChoiceField';
import DateField from '../../components/form/DateField';
import FormScreenLayout from '../../components/form/FormScreenLayout';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import LocationField from '../../components/map/LocationField';
import SectionHeading from '../../components/SectionHeading';
import { useCloseDetailScreen, useCloseForm } from '../../hooks/useCloseForm';
import { useEditForm } from '../../hooks/useEditForm';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useFormRequestId } from '../../hooks/useFormRequestId';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import { getDeviceLocalDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createLostFoundPost,
  updateLostFoundPost,
} from '../../services/lostFoundService';
import { getServerTime } from '../../utils/serverClock';

interface PostFormProps {
  settings: PublicSettings;
  /** Preselected for a new post. */
  type?: PostType;
  post: LostFoundPost | null;
}

export default function PostForm({
  settings,
  type,
  post,
}: PostFormProps): ReactNode {
  const { t } = useLocale();
  const replaceScreen = useReplaceScreen();
  const { firebase } = useDependencies();
  const identifyRequest = useFormRequestId();
  const showMessage = useFlashMessage();
  const closeForm = useCloseForm();
  const closeDetailScreen = useCloseDetailScreen('LostFoundPost');
  const today = getDeviceLocalDate(getServerTime());
  const schema = postContentSchema
    .omit({ lat: true, lng: true, attachments: true })
    .extend({
      itemDate: createItemDateSchema(today),
      location: coordinatesSchema
        .nullable()
        .refine(location => location !== null, {
          message: t('lostFound.pinRequired'),
          abort: true,
        })
        .refine(
          location =>
            isInsideServiceArea(
              location,
              parseStoredServiceArea(settings.serviceArea),
            ),
          { params: { reason: 'outside-service-area' } },
        ),
    });
  const { form, baseDocument, precondition, conflict } = useEditForm(
    schema,
    post,
    document =>
      document
        ? { ...document, location: { lat: document.lat, lng: document.lng } }
        : {
            type,
            category: null,
            title: '',
            description: '',
            itemDate: today,
            location: null,
          },
  );
  const photoUploads = usePhotoUploads('lostfound', baseDocument?.attachments);
  const { control } = form;

  async function savePost({
    location,
    ...values
  }: z.output<typeof schema>): Promise<void> {
    const request = {
      ...values,
      ...location,
      attachments: await photoUploads.finishUploads(),
    };
    if (baseDocument) {
      await updateLostFoundPost(firebase, {
        ...request,
        ...precondition,
        postId: baseDocument.id,
      });
      closeForm(t('common.saved'));
    } else {
      const { requestId, isEdited } = identifyRequest(request);
      const { postId } = await createLostFoundPost(firebase, {
        ...request,
        requestId,
      });
      if (isEdited) {
        await updateLostFoundPost(firebase, {
          ...request,
          ...precondition,
          postId,
          expectedRevision: 0,
        });
      }
      closeDetailScreen();
      replaceScreen('LostFoundPost', { postId });
      showMessage('success', t('common.published'));
    }
  }

  return (
    <FormScreenLayout
      title={t(baseDocument ? 'lostFound.editPost' : 'lostFound.newPost')}
      submitLabel={t(baseDocument ? 'common.save' : 'common.publish')}
      form={form}
      quota={baseDocument ? undefined : POST_QUOTA}
      conflict={conflict}
      photoUploads={photoUploads}
      onSubmit={savePost}
    >
      <ChoiceField
        control={control}
        name="type"
        label={t('common.type')}
        options={POST_TYPES.map(value => ({
          value,
          label: t(`lostFound.choice.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="title"
        label={t('lostFound.postTitle')}
        placeholder={t('lostFound.titlePlaceholder')}
        maxCodePoints={POST_TITLE_LENGTH.max}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <TextField
        control={control}
        name="description"
        label={t('common.description')}
        hint={t('lostFound.descriptionHint')}
        maxCodePoints={POST_DESCRIPTION_LENGTH.max}
        multiline
      />
      <SelectField
        control={control}
        name="category"
        label={t('lostFound.itemCategory')}
        hint={t('lostFound.itemCategoryHint')}
        options={[
          { value: null, label: t('lostFound.noCategory') },
          ...ITEM_CATEGORIES.map(value => ({
            value,
            label: t(`lostFound.category.${value}`),
          })),
        ]}
      />
      <DateField
        control={control}
        name="itemDate"
        label={t('lostFound.itemDate')}
        maximumDate={getServerTime()}
      />
      <SectionHeading title={t('common.location')} />
      <LocationField
        control={control}
        name="location"
        settings={settings}
        // The user did not enter this position, so it must not make the form dirty.
        onInitialPosition={defaultValue =>
          form.resetField('location', { defaultValue })
        }
      />
      <PhotosField
        label={t('lostFound.photos')}
        hint={t('lostFound.photoWarning')}
        maxCount={MAX_POST_PHOTO_COUNT}
        photoUploads={photoUploads}
      />
      <InlineNotice icon="shield-checkmark" text={t('lostFound.contactNote')} />
    </FormScreenLayout>
  );
}
