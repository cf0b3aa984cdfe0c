import { RefusalError } from '../../../domain/refusal';
import type { FileSystem } from '../../platform/files';
import type { LocalFile, MediaStore } from '../../platform/media';
import type { PreparedMedia } from '../../services/media/prepareMedia';
import { discardUpload, uploadMedia } from '../../services/media/uploadMedia';
import { createUniqueId } from '../../utils/createUniqueId';
import type { NetworkStore } from '../networkStore';
import type { DraftAttachment, DraftFile } from './complaintDraft';
import type { DraftStore } from './draftStore';

/** Owns the files of drafts: their copies in app storage and their uploads. */
export interface DraftFileManager {
  /** Copies the files, because the system can delete a picker's output, and starts the upload. */
  addAttachment(draftId: string, media: PreparedMedia): Promise<void>;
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
  mediaStore: MediaStore;
  reportError(error: unknown): void;
}

interface RunningUpload {
  completion: Promise<void>;
  cancelUpload(): void;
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
  mediaStore,
  reportError,
}: DraftFileManagerDependencies): DraftFileManager {
  const { findDraft, updateDraft, removeDraft, updateUploadState } =
    draftStore.getState();
  const runningUploads = new Map<string, RunningUpload>();

  function listAttachments(draftId: string): DraftAttachment[] {
    return findDraft(draftId)?.attachments ?? [];
  }

  function findAttachment(
    draftId: string,
    attachmentId: string,
  ): DraftAttachment | undefined {
    return listAttachments(draftId).find(
      attachment => attachment.id === attachmentId,
    );
  }

  /** Keeps the extension, because the iOS players select the format by it. */
  async function copyFile(
    source: LocalFile,
    pathWithoutExtension: string,
  ): Promise<DraftFile> {
    const relativePath =
      pathWithoutExtension + (/\.\w{1,5}$/.exec(source.uri)?.[0] ?? '');
    await fileSystem.copyToDocuments(source.uri, relativePath);
    return { relativePath, mimeType: source.mimeType };
  }

  /** No retry can upload a missing file, so the refusal returns the draft to the user. */
  async function requireLocalFiles({
    id,
    file,
    thumbnail,
  }: DraftAttachment): Promise<void> {
    for (const { relativePath } of thumbnail ? [file, thumbnail] : [file]) {
      if (!(await fileSystem.hasDocument(relativePath))) {
        throw new RefusalError(
          'invalid-attachment',
          `attachmentId=${id} has no file at relativePath=${relativePath}`,
        );
      }
    }
  }

  function startUpload(
    draftId: string,
    draftAttachment: DraftAttachment,
  ): RunningUpload {
    const { id } = draftAttachment;
    updateUploadState(id, { progress: 0 });
    const media = locateDraftMedia(fileSystem, draftAttachment);
    const { result, cancelUpload } = uploadMedia(
      mediaStore,
      media,
      'complaint',
      progress => updateUploadState(id, { progress }),
    );

    async function recordResult(): Promise<void> {
      try {
        const upload = await result;
        await updateDraft(draftId, {
          attachments: listAttachments(draftId).map(attachment =>
            attachment.id === id ? { ...attachment, upload } : attachment,
          ),
        });
        updateUploadState(id, { progress: null, hasFailed: false });
      } catch (error) {
        // A lost connection needs nothing from the user: the upload resumes with it.
        updateUploadState(id, {
          progress: null,
          hasFailed: networkStore.getState().isOnline,
        });
        if (findAttachment(draftId, id)) {
          await requireLocalFiles(draftAttachment);
          throw error;
        }
      } finally {
        runningUploads.delete(id);
      }
    }

    const runningUpload = { completion: recordResult(), cancelUpload };
    runningUploads.set(id, runningUpload);
    return runningUpload;
  }

  /** One file at a time, so that a weak connection finishes some files instead of none. */
  async function uploadAttachments(draftId: string): Promise<void> {
    const errors: unknown[] = [];
    for (const { id } of listAttachments(draftId)) {
      const attachment = findAttachment(draftId, id);
      if (attachment && !attachment.upload) {
        const { completion } =
          runningUploads.get(id) ?? startUpload(draftId, attachment);
        await completion.catch((error: unknown) => errors.push(error));
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  async function addAttachment(
    draftId: string,
    media: PreparedMedia,
  ): Promise<void> {
    const id = createUniqueId();
    const directory = `${getDraftDirectory(draftId)}/${id}`;
    const file = await copyFile(media.file, `${directory}/file`);
    const thumbnail =
      media.thumbnail &&
      (await copyFile(media.thumbnail, `${directory}/thumbnail`));
    // The user can delete the draft, or sign out, while the files are prepared.
    if (!findDraft(draftId)) {
      await fileSystem.deleteDocument(getDraftDirectory(draftId));
      return;
    }
    await updateDraft(draftId, {
      attachments: [
        ...listAttachments(draftId),
        { ...media, id, file, thumbnail, upload: null },
      ],
    });
    if (networkStore.getState().isOnline) {
      uploadAttachments(draftId).catch(reportError);
    }
  }

  function abandonUpload({ id, upload }: DraftAttachment): void {
    runningUploads.get(id)?.cancelUpload();
    if (upload && networkStore.getState().isOnline) {
      discardUpload(mediaStore, upload);
    }
  }

  async function removeAttachment(
    draftId: string,
    attachmentId: string,
  ): Promise<void> {
    const attachments = listAttachments(draftId);
    await updateDraft(draftId, {
      attachments: attachments.filter(({ id }) => id !== attachmentId),
    });
    attachments.filter(({ id }) => id === attachmentId).forEach(abandonUpload);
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
    attachments.forEach(abandonUpload);
  }

  async function discardUserDrafts(userId: string): Promise<void> {
    const userDrafts = draftStore
      .getState()
      .drafts.filter(draft => draft.userId === userId);
    await Promise.all(userDrafts.map(draft => discardDraft(draft.id)));
  }

  function cancelUploads(): void {
    runningUploads.forEach(runningUpload => runningUpload.cancelUpload());
  }

  return {
    addAttachment,
    removeAttachment,
    uploadAttachments,
    cancelUploads,
    deleteLocalDraft,
    discardDraft,
    discardUserDrafts,
  };
}
