import { useEffect, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';
import {
  photoInputSchema,
  type Attachment,
  type AttachmentOwnerType,
  type PhotoInput,
} from '../../../domain/media/attachment';
import { RefusalError } from '../../../domain/refusal';
import { useIsMountedRef } from '../../hooks/useIsMountedRef';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  deleteTemporaryMedia,
  type PreparedMedia,
} from '../../services/media/prepareMedia';
import type { LocalAttachment } from '../../stores/media/uploadManager';
import { useStores } from '../../stores/StoresContext';
import { createUniqueId } from '../../utils/createUniqueId';

export interface PhotoUploads {
  /** The photos that the edited document already has. */
  storedPhotos: Attachment[];
  newPhotos: LocalAttachment[];
  hasChanges: boolean;
  hasUnfinishedUploads: boolean;
  /** Makes `finishUploads` wait for a pick whose photos are still being resized. */
  trackAddition(addition: Promise<void>): Promise<void>;
  addPhoto(media: PreparedMedia): Promise<void> | void;
  retryUploads(): void;
  removePhoto(photoId: string): void;
  /** Waits for the uploads and retries failed ones. Rejects if a photo still fails. */
  finishUploads(): Promise<PhotoInput[]>;
}

/** The photos of a form that, unlike a complaint draft, is sent while its screen is open. */
export function usePhotoUploads(
  ownerType: AttachmentOwnerType,
  documentPhotos: Attachment[] = [],
): PhotoUploads {
  const { fileSystem } = useDependencies();
  const { uploadManager, reportError } = useStores();
  const [removedPhotoIds, setRemovedPhotoIds] = useState<string[]>([]);
  const storedPhotos = documentPhotos.filter(
    ({ id }) => !removedPhotoIds.includes(id),
  );
  // A store, because an upload also needs the changes that follow the render that started it.
  const [photoStore] = useState(() =>
    createStore(() => ({ photos: [] as LocalAttachment[] })),
  );
  const newPhotos = useStore(photoStore, state => state.photos);
  const latestAddition = useRef<Promise<void> | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const isMounted = useIsMountedRef();

  useEffect(() => {
    return () => {
      const { photos } = photoStore.getState();
      photoStore.setState({ photos: [] });
      for (const { id, media } of photos) {
        uploadManager.cancelUpload(id);
        deleteTemporaryMedia(fileSystem, media);
      }
    };
  }, [fileSystem, photoStore, uploadManager]);

  function listPhotos(): LocalAttachment[] {
    return photoStore.getState().photos;
  }

  function trackAddition(addition: Promise<void>): Promise<void> {
    setIsAdding(true);
    latestAddition.current = addition.finally(() => {
      setIsAdding(false);
      latestAddition.current = null;
    });
    return latestAddition.current;
  }

  function uploadPhotos(): Promise<void> {
    return uploadManager.uploadAttachments({
      ownerType,
      listAttachments: listPhotos,
      saveUpload: (photoId, upload) =>
        photoStore.setState({
          photos: listPhotos().map(photo =>
            photo.id === photoId ? { ...photo, upload } : photo,
          ),
        }),
    });
  }

  function startUploads(): void {
    uploadPhotos().catch(reportError);
  }

  function addPhoto(media: PreparedMedia): void {
    if (!isMounted.current) {
      deleteTemporaryMedia(fileSystem, media);
      return;
    }
    const photo = { id: createUniqueId(), media, upload: null };
    photoStore.setState({ photos: [...listPhotos(), photo] });
    startUploads();
  }

  function removePhoto(photoId: string): void {
    const newPhoto = listPhotos().find(({ id }) => id === photoId);
    if (!newPhoto) {
      setRemovedPhotoIds(photoIds => [...photoIds, photoId]);
      return;
    }
    photoStore.setState({
      photos: listPhotos().filter(photo => photo !== newPhoto),
    });
    uploadManager.abandonUpload(newPhoto);
    deleteTemporaryMedia(fileSystem, newPhoto.media);
  }

  async function finishUploads(): Promise<PhotoInput[]> {
    try {
      await latestAddition.current;
      // The user can add a photo while the others upload.
      while (listPhotos().some(({ upload }) => upload === null)) {
        await uploadPhotos();
      }
      if (!isMounted.current) {
        throw new RefusalError(
          'upload-failed',
          `the form of ownerType=${ownerType} was discarded during its uploads`,
        );
      }
      const uploads = listPhotos().map(({ upload }) => upload);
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
    isAdding ||
    newPhotos.length > 0 ||
    storedPhotos.length < documentPhotos.length;
  return {
    storedPhotos,
    newPhotos,
    hasChanges,
    hasUnfinishedUploads: newPhotos.some(({ upload }) => upload === null),
    trackAddition,
    addPhoto,
    retryUploads: startUploads,
    removePhoto,
    finishUploads,
  };
}
