import type { AttachmentInput } from '../../../../domain/media/attachment';
import { useFormUploads } from '../../../components/attachments/useFormUploads';
import type { PhotoUploads } from '../../../components/attachments/usePhotoUploads';
import { useDependencies } from '../../../platform/DependenciesContext';
import type { PreparedMedia } from '../../../services/media/prepareMedia';
import { locateDraftMedia } from '../../../stores/drafts/draftFileManager';
import type {
  LocalAttachment,
  UploadOwner,
} from '../../../stores/media/uploadManager';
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
  const owner: UploadOwner = {
    ownerType: 'complaint',
    listAttachments: listPhotos,
    saveUpload,
  };
  const formUploads = useFormUploads(owner);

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

  function startUpload(): void {
    if (networkStore.getState().isOnline) {
      uploadManager.uploadAttachments(owner).catch(reportError);
    }
  }

  async function addPhoto(media: PreparedMedia): Promise<void> {
    await drafts.addPhoto(draft.id, media);
    startUpload();
  }

  return {
    ...formUploads,
    storedPhotos: [],
    newPhotos: listPhotos(),
    hasChanges: draft.photo !== null,
    addPhoto,
    retryUploads: startUpload,
    removePhoto: () => drafts.removePhoto(draft.id).catch(reportError),
    resetUpload: () => saveUpload(listPhotos()[0]?.id, null),
  };
}
