import type { FileSystem } from '../../platform/files';
import type { LocalFile } from '../../platform/media';
import type { PreparedMedia } from '../../services/media/prepareMedia';
import { createUniqueId } from '../../utils/createUniqueId';
import type { UploadManager } from '../media/uploadManager';
import type { NetworkStore } from '../networkStore';
import type { DraftAttachment, DraftFile } from './complaintDraft';
import { getChangesAfterRecordingRemoval } from './draftDescription';
import { moveMediaToDocuments } from './draftFiles';
import type { DraftStore } from './draftStore';

/** Owns the files of drafts: their copies in app storage and their uploads. */
export interface DraftFileManager {
  /** Moves the files out of the temporary directory, which the system can empty, and starts the upload. */
  addAttachment(draftId: string, media: PreparedMedia): Promise<void>;
  /** Also accepts the id of a stored attachment. */
  removeAttachment(draftId: string, attachmentId: string): Promise<void>;
  /** Uploads each file that has no upload yet. Rejects with the first failure, after trying them all. */
  uploadAttachments(draftId: string): Promise<void>;
  cancelUploads(): void;
  /** Removes a draft and its local files, and keeps its uploads. */
  deleteLocalDraft(draftId: string): Promise<void>;
  discardDraft(draftId: string): Promise<void>;
  discardUserDrafts(userId: string): Promise<void>;
}

interface DraftFileManagerDependencies {
  draftStore: DraftStore;
  networkStore: NetworkStore;
  fileSystem: FileSystem;
  uploadManager: UploadManager;
  reportError(error: unknown): void;
}

function getDraftDirectory(draftId: string): string {
  return `drafts/${draftId}`;
}

/** Returns the current URIs of an attachment's files. */
export function locateDraftMedia(
  fileSystem: FileSystem,
  { kind, file, thumbnail, durationSec }: DraftAttachment,
): PreparedMedia {
  const locateFile = ({ relativePath, mimeType }: DraftFile): LocalFile => ({
    uri: fileSystem.getDocumentUri(relativePath),
    mimeType,
  });
  return {
    kind,
    durationSec,
    file: locateFile(file),
    thumbnail: thumbnail && locateFile(thumbnail),
  };
}

export function createDraftFileManager({
  draftStore,
  networkStore,
  fileSystem,
  uploadManager,
  reportError,
}: DraftFileManagerDependencies): DraftFileManager {
  const { findDraft, updateDraft, removeDraft } = draftStore.getState();

  function listAttachments(draftId: string): DraftAttachment[] {
    return findDraft(draftId)?.attachments ?? [];
  }

  function uploadAttachments(draftId: string): Promise<void> {
    return uploadManager.uploadAttachments({
      ownerType: 'complaint',
      listAttachments: () =>
        listAttachments(draftId).map(attachment => ({
          id: attachment.id,
          media: locateDraftMedia(fileSystem, attachment),
          upload: attachment.upload,
        })),
      saveUpload: (attachmentId, upload) =>
        updateDraft(draftId, {
          attachments: listAttachments(draftId).map(attachment =>
            attachment.id === attachmentId
              ? { ...attachment, upload }
              : attachment,
          ),
        }),
    });
  }

  async function addAttachment(
    draftId: string,
    media: PreparedMedia,
  ): Promise<void> {
    const id = createUniqueId();
    const files = await moveMediaToDocuments(
      fileSystem,
      media,
      `${getDraftDirectory(draftId)}/${id}`,
    );
    // The user can delete the draft, or sign out, while the files are prepared.
    if (!findDraft(draftId)) {
      await fileSystem.deleteDocument(getDraftDirectory(draftId));
      return;
    }
    await updateDraft(draftId, {
      capture: null,
      attachments: [
        ...listAttachments(draftId),
        { ...media, ...files, id, upload: null },
      ],
    });
    if (networkStore.getState().isOnline) {
      uploadAttachments(draftId).catch(reportError);
    }
  }

  async function removeAttachment(
    draftId: string,
    attachmentId: string,
  ): Promise<void> {
    const draft = findDraft(draftId);
    if (!draft) {
      return;
    }
    const { attachments, storedAttachments } = draft;
    const isRecording = [...attachments, ...storedAttachments].some(
      ({ id, kind }) => id === attachmentId && kind === 'audio',
    );
    await updateDraft(draftId, {
      attachments: attachments.filter(({ id }) => id !== attachmentId),
      storedAttachments: storedAttachments.filter(
        ({ id }) => id !== attachmentId,
      ),
      ...(isRecording && getChangesAfterRecordingRemoval(draft)),
    });
    attachments
      .filter(({ id }) => id === attachmentId)
      .forEach(uploadManager.abandonUpload);
    await fileSystem.deleteDocument(
      `${getDraftDirectory(draftId)}/${attachmentId}`,
    );
  }

  async function deleteLocalDraft(draftId: string): Promise<void> {
    await removeDraft(draftId);
    await fileSystem.deleteDocument(getDraftDirectory(draftId));
  }

  async function discardDraft(draftId: string): Promise<void> {
    // After an unanswered request, the uploads may belong to a complaint.
    const attachments = findDraft(draftId)?.hasUnansweredRequest
      ? []
      : listAttachments(draftId);
    await deleteLocalDraft(draftId);
    attachments.forEach(uploadManager.abandonUpload);
  }

  async function discardUserDrafts(userId: string): Promise<void> {
    const userDrafts = draftStore
      .getState()
      .drafts.filter(draft => draft.userId === userId);
    await Promise.all(userDrafts.map(draft => discardDraft(draft.id)));
  }

  return {
    addAttachment,
    removeAttachment,
    uploadAttachments,
    cancelUploads: uploadManager.cancelAllUploads,
    deleteLocalDraft,
    discardDraft,
    discardUserDrafts,
  };
}
