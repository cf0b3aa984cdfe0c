import { useRef, useState } from 'react';
import {
  photoInputSchema,
  type Attachment,
  type AttachmentInput,
  type AttachmentOwnerType,
  type PhotoInput,
} from '../../../domain/media/attachment';
import { RefusalError } from '../../../domain/refusal';
import { useDependencies } from '../../platform/DependenciesContext';
import type { PreparedMedia } from '../../services/media/prepareMedia';
import {
  uploadMedia,
  type MediaUpload,
  type UploadState,
} from '../../services/media/uploadMedia';
import { useStores } from '../../stores/StoresContext';
import { createUniqueId } from '../../utils/createUniqueId';

export interface NewPhoto extends UploadState {
  id: string;
  media: PreparedMedia;
  isUploaded: boolean;
}

export interface PhotoUploads {
  /** The photos that the edited document already has. */
  storedPhotos: Attachment[];
  newPhotos: NewPhoto[];
  hasChanges: boolean;
  /** Makes `finishUploads` wait for a pick whose photos are still being resized. */
  trackAddition(addition: Promise<void>): Promise<void>;
  addPhoto(media: PreparedMedia): void;
  retryPhoto(photo: NewPhoto): void;
  removePhoto(photoId: string): void;
  /** Waits for the uploads and retries failed ones. Rejects if a photo still fails. */
  finishUploads(): Promise<PhotoInput[]>;
}

/** The photos of a form that, unlike a complaint draft, is sent while its screen is open. */
export function usePhotoUploads(
  ownerType: AttachmentOwnerType,
  initialPhotos: Attachment[] = [],
): PhotoUploads {
  const { mediaStore } = useDependencies();
  const { reportError } = useStores();
  const [storedPhotos, setStoredPhotos] = useState(initialPhotos);
  const [newPhotos, setNewPhotos] = useState<NewPhoto[]>([]);
  const uploadsById = useRef(new Map<string, MediaUpload>()).current;
  // `finishUploads` also needs the photos that are added after the render that called it.
  const photosById = useRef(new Map<string, NewPhoto>()).current;
  const latestAddition = useRef<Promise<void> | null>(null);

  function trackAddition(addition: Promise<void>): Promise<void> {
    latestAddition.current = addition.finally(() => {
      latestAddition.current = null;
    });
    return latestAddition.current;
  }

  function updatePhoto(photoId: string, changes: Partial<NewPhoto>): void {
    setNewPhotos(photos =>
      photos.map(photo =>
        photo.id === photoId ? { ...photo, ...changes } : photo,
      ),
    );
  }

  function startUpload({ id, media }: NewPhoto): Promise<AttachmentInput> {
    updatePhoto(id, { progress: 0 });
    const upload = uploadMedia(mediaStore, media, ownerType, progress =>
      updatePhoto(id, { progress }),
    );
    uploadsById.set(id, upload);
    upload.result.then(
      () =>
        updatePhoto(id, { isUploaded: true, progress: null, hasFailed: false }),
      (error: unknown) => {
        reportError(error);
        uploadsById.delete(id);
        updatePhoto(id, { progress: null, hasFailed: true });
      },
    );
    return upload.result;
  }

  function addPhoto(media: PreparedMedia): void {
    const photo = {
      id: createUniqueId(),
      media,
      isUploaded: false,
      progress: null,
      hasFailed: false,
    };
    photosById.set(photo.id, photo);
    setNewPhotos(photos => [...photos, photo]);
    startUpload(photo);
  }

  function removePhoto(photoId: string): void {
    uploadsById.get(photoId)?.cancelUpload();
    photosById.delete(photoId);
    setNewPhotos(photos => photos.filter(photo => photo.id !== photoId));
    setStoredPhotos(photos => photos.filter(photo => photo.id !== photoId));
  }

  async function finishUploads(): Promise<PhotoInput[]> {
    try {
      await latestAddition.current;
      const uploads = await Promise.all(
        [...photosById.values()].map(
          photo => uploadsById.get(photo.id)?.result ?? startUpload(photo),
        ),
      );
      return [...storedPhotos, ...uploads].map(photo =>
        photoInputSchema.parse(photo),
      );
    } catch (error) {
      throw error instanceof RefusalError
        ? error
        : new RefusalError(
            'upload-failed',
            `a photo of ownerType=${ownerType} did not upload`,
          );
    }
  }

  const hasChanges =
    newPhotos.length > 0 || storedPhotos.length < initialPhotos.length;
  return {
    storedPhotos,
    newPhotos,
    hasChanges,
    trackAddition,
    addPhoto,
    retryPhoto: startUpload,
    removePhoto,
    finishUploads,
  };
}
