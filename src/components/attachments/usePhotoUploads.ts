import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import {
  photoInputSchema,
  type Attachment,
  type AttachmentOwnerType,
  type PhotoInput,
} from '../../../domain/media/attachment';
import { useIsMountedRef } from '../../hooks/useIsMountedRef';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  deleteTemporaryMedia,
  type PreparedMedia,
} from '../../services/media/prepareMedia';
import type {
  LocalAttachment,
  UploadOwner,
} from '../../stores/media/uploadManager';
import { useStores } from '../../stores/StoresContext';
import { createUniqueId } from '../../utils/createUniqueId';
import { useFormUploads, type FormUploads } from './useFormUploads';

export interface PhotoUploads extends FormUploads {
  /** The photos that the edited document already has. */
  storedPhotos: Attachment[];
  newPhotos: LocalAttachment[];
  hasChanges: boolean;
  addPhoto(media: PreparedMedia): Promise<void> | void;
  retryUploads(): void;
  removePhoto(photoId: string): void;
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
  const isMounted = useIsMountedRef();
  const owner: UploadOwner = {
    ownerType,
    listAttachments: listPhotos,
    saveUpload: (photoId, upload) =>
      photoStore.setState({
        photos: listPhotos().map(photo =>
          photo.id === photoId ? { ...photo, upload } : photo,
        ),
      }),
  };
  const formUploads = useFormUploads(owner);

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

  function startUploads(): void {
    uploadManager.uploadAttachments(owner).catch(reportError);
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
    return [
      ...storedPhotos.map(photo => photoInputSchema.parse(photo)),
      ...(await formUploads.finishUploads()),
    ];
  }

  const hasChanges =
    formUploads.hasUnfinishedUploads ||
    newPhotos.length > 0 ||
    storedPhotos.length < documentPhotos.length;
  return {
    ...formUploads,
    storedPhotos,
    newPhotos,
    hasChanges,
    addPhoto,
    retryUploads: startUploads,
    removePhoto,
    finishUploads,
  };
}
