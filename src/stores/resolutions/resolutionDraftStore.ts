import { createStore, type StoreApi } from 'zustand';
import type { AppDependencies } from '../../platform/AppDependencies';
import type { PreparedMedia } from '../../services/media/prepareMedia';
import { createUniqueId } from '../../utils/createUniqueId';
import { moveMediaToDocuments } from '../drafts/draftFiles';
import type { UploadManager } from '../media/uploadManager';
import {
  listStorageKeys,
  loadPersistedValues,
  savePersistedValue,
  STORAGE_PREFIX,
} from '../persistence';
import {
  hasResolutionContent,
  resolutionDraftSchema,
  type ResolutionDraft,
} from './resolutionDraft';

const KEY_PREFIX = `${STORAGE_PREFIX}/resolutions/`;

interface ResolutionDraftState {
  /** The drafts of every account on the device. One without content is not persisted. */
  drafts: ResolutionDraft[];
  /** True while the latest write to the device's storage has failed. */
  hasStorageFailure: boolean;
  restoreDrafts(): Promise<void>;
  findDraft(draftId: string): ResolutionDraft | undefined;
  /** Ignores a draft that the store already has. */
  addDraft(draft: ResolutionDraft): void;
  /** Changes the state at once, and resolves after the write to storage. Ignores a removed draft. */
  updateDraft(
    draftId: string,
    changes: Partial<ResolutionDraft>,
  ): Promise<void>;
  /** Moves the files out of the temporary directory, which a launch empties. */
  addPhoto(draftId: string, media: PreparedMedia): Promise<void>;
  removePhoto(draftId: string): Promise<void>;
  deleteDraft(draftId: string): Promise<void>;
  /** Also deletes each corrupt entry, whose owner is unknown. */
  deleteUserDrafts(userId: string): Promise<void>;
}

export type ResolutionDraftStore = StoreApi<ResolutionDraftState>;

function getDraftDirectory(draftId: string): string {
  return `resolutions/${draftId}`;
}

export function createResolutionDraftStore(
  { storage, fileSystem, crashReporter }: AppDependencies,
  uploadManager: UploadManager,
): ResolutionDraftStore {
  return createStore<ResolutionDraftState>((set, get) => {
    async function persistDraft(draftId: string): Promise<void> {
      const draft = get().findDraft(draftId);
      try {
        await savePersistedValue(
          storage,
          KEY_PREFIX + draftId,
          draft && hasResolutionContent(draft) ? draft : null,
        );
        set({ hasStorageFailure: false });
      } catch (error) {
        set({ hasStorageFailure: true });
        crashReporter.captureException(error);
      }
    }

    /** After an unanswered request, the upload may belong to the complaint. */
    function releaseUpload(draft: ResolutionDraft | undefined): void {
      if (draft?.photo) {
        const { id, upload } = draft.photo;
        uploadManager.abandonUpload({
          id,
          upload: draft.hasUnansweredRequest ? null : upload,
        });
      }
    }

    return {
      drafts: [],
      hasStorageFailure: false,

      async restoreDrafts() {
        set({
          drafts: await loadPersistedValues(
            storage,
            KEY_PREFIX,
            resolutionDraftSchema,
          ),
        });
      },

      findDraft: draftId => get().drafts.find(({ id }) => id === draftId),

      addDraft(draft) {
        if (!get().findDraft(draft.id)) {
          set({ drafts: [...get().drafts, draft] });
        }
      },

      updateDraft(draftId, changes) {
        set({
          drafts: get().drafts.map(draft =>
            draft.id === draftId ? { ...draft, ...changes } : draft,
          ),
        });
        return persistDraft(draftId);
      },

      async addPhoto(draftId, media) {
        const id = createUniqueId();
        const files = await moveMediaToDocuments(
          fileSystem,
          media,
          `${getDraftDirectory(draftId)}/${id}`,
        );
        // The officer can discard the draft, or sign out, while the files are moved.
        await (get().findDraft(draftId)
          ? get().updateDraft(draftId, {
              photo: { ...media, ...files, id, upload: null },
            })
          : fileSystem.deleteDocument(getDraftDirectory(draftId)));
      },

      async removePhoto(draftId) {
        const draft = get().findDraft(draftId);
        if (draft?.photo) {
          await get().updateDraft(draftId, { photo: null });
          releaseUpload(draft);
          await fileSystem.deleteDocument(
            `${getDraftDirectory(draftId)}/${draft.photo.id}`,
          );
        }
      },

      async deleteDraft(draftId) {
        const draft = get().findDraft(draftId);
        set({ drafts: get().drafts.filter(other => other !== draft) });
        releaseUpload(draft);
        await persistDraft(draftId);
        await fileSystem.deleteDocument(getDraftDirectory(draftId));
      },

      async deleteUserDrafts(userId) {
        const { findDraft, deleteDraft } = get();
        const corruptIds = (await listStorageKeys(storage, KEY_PREFIX))
          .map(key => key.slice(KEY_PREFIX.length))
          .filter(id => !findDraft(id));
        const ownIds = get()
          .drafts.filter(draft => draft.userId === userId)
          .map(({ id }) => id);
        await Promise.all([...ownIds, ...corruptIds].map(deleteDraft));
      },
    };
  });
}
