import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import type { LocalFile, MediaSource } from '../../platform/media';
import {
  preparePhoto,
  type PreparedMedia,
} from '../../services/media/prepareMedia';
import AttachmentSourceTile from './AttachmentSourceTile';
import type { CapturePermissions } from './useCapturePermissions';

interface PhotoSourceTilesProps {
  capturePermissions: CapturePermissions;
  remainingCount: number;
  isDisabled?: boolean;
  /** Receives each pick as it starts. `addition` settles after the last `onPhoto`. */
  trackAddition(addition: Promise<void>): Promise<void>;
  /** Wraps the time in which the camera is open. */
  trackCapture?(openCamera: () => Promise<LocalFile[]>): Promise<LocalFile[]>;
  /** Receives each picked photo after it is resized. */
  onPhoto(photo: PreparedMedia): Promise<void> | void;
}

export default function PhotoSourceTiles({
  capturePermissions,
  remainingCount,
  isDisabled = false,
  trackAddition,
  trackCapture = openCamera => openCamera(),
  onPhoto,
}: PhotoSourceTilesProps): ReactNode {
  const { t } = useLocale();
  const dependencies = useDependencies();

  async function addPhotos(source: MediaSource): Promise<void> {
    if (
      source === 'camera' &&
      !(await capturePermissions.requestCapturePermission('camera'))
    ) {
      return;
    }
    const pickPhotos = (): Promise<LocalFile[]> =>
      dependencies.mediaPicker.pickPhotos(source, remainingCount);
    const photos = await (source === 'camera'
      ? trackCapture(pickPhotos)
      : pickPhotos());
    try {
      for (const photo of photos) {
        await onPhoto(await preparePhoto(dependencies, photo));
      }
    } catch (error) {
      // The originals after the failed one are still on the device.
      photos.forEach(({ uri }) =>
        dependencies.fileSystem.deleteTemporaryFile(uri),
      );
      throw error;
    }
  }

  const pickPhotosAction = useAsyncAction((source: MediaSource) =>
    trackAddition(addPhotos(source)),
  );
  const tileState = {
    isDisabled: isDisabled || remainingCount <= 0,
    isPending: pickPhotosAction.isPending,
  };
  return (
    <>
      <AttachmentSourceTile
        {...tileState}
        icon="camera-outline"
        label={t('media.camera')}
        onPress={() => pickPhotosAction.execute('camera')}
      />
      <AttachmentSourceTile
        {...tileState}
        icon="images-outline"
        label={t('media.gallery')}
        onPress={() => pickPhotosAction.execute('library')}
      />
    </>
  );
}
