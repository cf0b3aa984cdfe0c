import { useRef } from 'react';
import {
  photoInputSchema,
  type AttachmentInput,
  type PhotoInput,
} from '../../../../domain/media/attachment';
import { RefusalError } from '../../../../domain/refusal';
import type { PhotoUploads } from '../../../components/attachments/usePhotoUploads';
import { useIsMountedRef } from '../../../hooks/useIsMountedRef';
import { useDependencies } from '../../../platform/DependenciesContext';
import type { PreparedMedia } from '../../../services/media/prepareMedia';
import { locateDraftMedia } from '../../../stores/drafts/draftFileManager';
import type { LocalAttachment } from '../../../stores/media/uploadManager';
import type { ResolutionDraft } from '../../../stores/resolutions/resolutionDraft';
import { useStores } from '../../../stores/StoresContext';

export interface ResolutionPhoto extends PhotoUploads {
  /** Makes the next `finishUploads` upload the photo again. */
  resetUpload(): Promise<void>;
}

/** Like `usePhotoUploads`, for a photo that stays in its draft when the form closes. */
export function useResolutionPhoto(draft: ResolutionDraft): ResolutionPhoto {
  const { fileSystem } = useDependencies();
  const { resolutionDraftStore, networkStore, uploadManager, reportError } =
    useStores();
  const drafts = resolutionDraftStore.getState();
  const latestAddition = useRef<Promise<void> | null>(null);
  const isMounted = useIsMountedRef();

  function listPhotos(): LocalAttachment[] {
    const photo = drafts.findDraft(draft.id)?.photo;
    return photo
      ? [{ ...photo, media: locateDraftMedia(fileSystem, photo) }]
      : [];
  }

  async function saveUpload(
    photoId: string | undefined,
    upload: AttachmentInput | null,
  ): Promise<void> {
    const photo = drafts.findDraft(draft.id)?.photo;
    if (photo && photo.id === photoId) {
      await drafts.updateDraft(draft.id, { photo: { ...photo, upload } });
    }
  }

  function uploadPhoto(): Promise<void> {
    return uploadManager.uploadAttachments({
      ownerType: 'complaint',
      listAttachments: listPhotos,
      saveUpload,
    });
  }

  function startUpload(): void {
    if (networkStore.getState().isOnline) {
      uploadPhoto().catch(reportError);
    }
  }

  async function addPhoto(media: PreparedMedia): Promise<void> {
    await drafts.addPhoto(draft.id, media);
    startUpload();
  }

  async function finishUploads(): Promise<PhotoInput[]> {
    const failure = new RefusalError(
      'upload-failed',
      `draftId=${draft.id} did not upload while its form was open`,
    );
    try {
      await latestAddition.current;
      // The officer can replace the photo while it uploads.
      while (listPhotos().some(({ upload }) => upload === null)) {
        await uploadPhoto();
      }
    } catch (error) {
      throw error instanceof RefusalError ? error : failure;
    }
    if (!isMounted.current) {
      throw failure;
    }
    return listPhotos().map(({ upload }) => photoInputSchema.parse(upload));
  }

  return {
    storedPhotos: [],
    newPhotos: listPhotos(),
    hasChanges: draft.photo !== null,
    hasUnfinishedUploads: draft.photo?.upload === null,
    trackAddition(addition) {
      latestAddition.current = addition.finally(() => {
        latestAddition.current = null;
      });
      return latestAddition.current;
    },
    addPhoto,
    retryUploads: startUpload,
    removePhoto: () => drafts.removePhoto(draft.id).catch(reportError),
    finishUploads,
    resetUpload: () => saveUpload(listPhotos()[0]?.id, null),
  };
}
