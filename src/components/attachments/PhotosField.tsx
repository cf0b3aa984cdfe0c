import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { getUploadQuota } from '../../../domain/media/uploadQuotas';
import { useQuotaText } from '../../hooks/useRestrictionText';
import { useLocale } from '../../i18n/useLocale';
import { useStores } from '../../stores/StoresContext';
import Column from '../Column';
import InlineNotice from '../feedback/InlineNotice';
import FieldLayout from '../form/FieldLayout';
import Row from '../Row';
import TwoColumnGrid from '../TwoColumnGrid';
import LocalMediaPreview from './LocalMediaPreview';
import PermissionDeniedDialog from './PermissionDeniedDialog';
import PhotoSourceTiles from './PhotoSourceTiles';
import StoredMediaPreview from './StoredMediaPreview';
import { useCapturePermissions } from './useCapturePermissions';
import { useIsMediaAvailable } from './useIsMediaAvailable';
import type { PhotoUploads } from './usePhotoUploads';

interface PhotosFieldProps {
  label: string;
  hint?: string;
  maxCount: number;
  photoUploads: PhotoUploads;
}

export default function PhotosField({
  label,
  hint,
  maxCount,
  photoUploads,
}: PhotosFieldProps): ReactNode {
  const { t } = useLocale();
  const uploadStates = useStore(useStores().uploadManager.stateStore);
  const capturePermissions = useCapturePermissions();
  const quotaText = useQuotaText(getUploadQuota('photo'));
  const unavailableText = useIsMediaAvailable()
    ? quotaText
    : t('refusals.media-unavailable');
  const { storedPhotos, newPhotos, addPhoto, retryUploads, removePhoto } =
    photoUploads;
  const photoCount = storedPhotos.length + newPhotos.length;
  const getPhotoLabel = (index: number): string =>
    t('media.photoNumber', { photoNumber: index + 1 });

  return (
    <FieldLayout label={label} hint={hint}>
      <Column gap="md">
        {unavailableText === null ? (
          <Row gap="md">
            <PhotoSourceTiles
              capturePermissions={capturePermissions}
              remainingCount={maxCount - photoCount}
              trackAddition={photoUploads.trackAddition}
              onPhoto={addPhoto}
            />
          </Row>
        ) : (
          <InlineNotice text={unavailableText} />
        )}
        {photoCount > 0 && (
          <TwoColumnGrid>
            {storedPhotos.map((photo, index) => (
              <StoredMediaPreview
                key={photo.id}
                attachment={photo}
                label={getPhotoLabel(index)}
                onRemove={() => removePhoto(photo.id)}
              />
            ))}
            {newPhotos.map((photo, index) => (
              <LocalMediaPreview
                key={photo.id}
                media={photo.media}
                label={getPhotoLabel(storedPhotos.length + index)}
                isUploaded={photo.upload !== null}
                uploadState={uploadStates[photo.id]}
                onRetry={retryUploads}
                onRemove={() => removePhoto(photo.id)}
              />
            ))}
          </TwoColumnGrid>
        )}
      </Column>
      <PermissionDeniedDialog capturePermissions={capturePermissions} />
    </FieldLayout>
  );
}
