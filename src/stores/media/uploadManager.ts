import { createStore, type StoreApi } from 'zustand';
import type {
  AttachmentInput,
  AttachmentOwnerType,
} from '../../../domain/media/attachment';
import { RefusalError } from '../../../domain/refusal';
import type { FileSystem } from '../../platform/files';
import type { MediaStore } from '../../platform/media';
import {
  listMediaFiles,
  type PreparedMedia,
} from '../../services/media/prepareMedia';
import { discardUpload, uploadMedia } from '../../services/media/uploadMedia';
import type { NetworkStore } from '../networkStore';

export interface UploadState {
  /** From 0 to 1. Null while no attempt is running. */
  progress: number | null;
  /** Stays true during a retry, so that the user can still submit without the file. */
  hasFailed: boolean;
}

/** By attachment id. An attachment that is waiting or uploaded has no state. */
export type UploadStates = Partial<Record<string, UploadState>>;

export interface LocalAttachment {
  id: string;
  media: PreparedMedia;
  /** Null until the upload finishes. */
  upload: AttachmentInput | null;
}

/** A draft or a form. It keeps its attachments, and the manager keeps only their attempts. */
export interface UploadOwner {
  ownerType: AttachmentOwnerType;
  /** Called again after each upload, because the user can remove an attachment at any time. */
  listAttachments(): LocalAttachment[];
  saveUpload(
    attachmentId: string,
    upload: AttachmentInput,
  ): Promise<void> | void;
}

/** Runs every upload of the app, independently of any screen. */
export interface UploadManager {
  stateStore: StoreApi<UploadStates>;
  /** Uploads each attachment that has no upload yet. Rejects with the first failure, after trying them all. */
  uploadAttachments(owner: UploadOwner): Promise<void>;
  /** Has the effect of a stall timeout: the attachment can be retried, and the next one starts. */
  failRunningUpload(owner: UploadOwner): void;
  /** Stops the attempt of an attachment that its owner no longer lists. */
  cancelUpload(attachmentId: string): void;
  /** Like `cancelUpload`, and also deletes a finished upload from the media store. */
  abandonUpload(attachment: Omit<LocalAttachment, 'media'>): void;
  cancelAllUploads(): void;
}

interface UploadManagerDependencies {
  fileSystem: FileSystem;
  mediaStore: MediaStore;
  networkStore: NetworkStore;
}

interface UploadAttempt {
  completion: Promise<void>;
  cancelUpload(): void;
}

function findAttachment(
  owner: UploadOwner,
  attachmentId: string,
): LocalAttachment | undefined {
  return owner.listAttachments().find(({ id }) => id === attachmentId);
}

export function createUploadManager({
  fileSystem,
  mediaStore,
  networkStore,
}: UploadManagerDependencies): UploadManager {
  const stateStore = createStore<UploadStates>(() => ({}));
  const attempts = new Map<string, UploadAttempt>();

  function setProgress(attachmentId: string, progress: number): void {
    const hasFailed = stateStore.getState()[attachmentId]?.hasFailed ?? false;
    stateStore.setState({ [attachmentId]: { progress, hasFailed } });
  }

  function clearState(attachmentId: string): void {
    stateStore.setState({ [attachmentId]: undefined });
  }

  /** No retry can upload a missing file, so the refusal asks the user to add it again. */
  async function requireLocalFiles({
    id,
    media,
  }: LocalAttachment): Promise<void> {
    for (const { uri } of listMediaFiles(media)) {
      if (!(await fileSystem.hasFile(uri))) {
        throw new RefusalError(
          'invalid-attachment',
          `a file of attachmentId=${id} does not exist`,
        );
      }
    }
  }

  function startAttempt(
    owner: UploadOwner,
    attachment: LocalAttachment,
  ): UploadAttempt {
    const { id, media } = attachment;
    setProgress(id, 0);
    const upload = uploadMedia(mediaStore, media, owner.ownerType, progress =>
      setProgress(id, progress),
    );

    async function recordResult(): Promise<void> {
      try {
        await owner.saveUpload(id, await upload.result);
        clearState(id);
      } catch (error) {
        if (findAttachment(owner, id)) {
          // A lost connection needs nothing from the user: the next submission uploads the file.
          const hasFailed = networkStore.getState().isOnline;
          stateStore.setState({ [id]: { progress: null, hasFailed } });
          await requireLocalFiles(attachment);
          throw error;
        }
      } finally {
        attempts.delete(id);
      }
    }

    const attempt = {
      completion: recordResult(),
      cancelUpload: upload.cancelUpload,
    };
    attempts.set(id, attempt);
    return attempt;
  }

  /** One attachment at a time, so that a weak connection finishes some instead of none. */
  async function uploadAttachments(owner: UploadOwner): Promise<void> {
    const errors: unknown[] = [];
    for (const { id } of owner.listAttachments()) {
      const attachment = findAttachment(owner, id);
      if (attachment && !attachment.upload) {
        const { completion } =
          attempts.get(id) ?? startAttempt(owner, attachment);
        await completion.catch((error: unknown) => errors.push(error));
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  function cancelUpload(attachmentId: string): void {
    attempts.get(attachmentId)?.cancelUpload();
    clearState(attachmentId);
  }

  return {
    stateStore,
    uploadAttachments,
    cancelUpload,

    failRunningUpload(owner) {
      owner
        .listAttachments()
        .forEach(({ id }) => attempts.get(id)?.cancelUpload());
    },

    abandonUpload({ id, upload }) {
      cancelUpload(id);
      if (upload && networkStore.getState().isOnline) {
        discardUpload(mediaStore, upload);
      }
    },

    cancelAllUploads: () => attempts.forEach(attempt => attempt.cancelUpload()),
  };
}
