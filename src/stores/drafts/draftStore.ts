import { createStore, type StoreApi } from 'zustand';
import type { CallableResult } from '../../../domain/callableContract';
import type { submitComplaintContract } from '../../../domain/complaints/contracts';
import type { AppDependencies } from '../../platform/AppDependencies';
import { createUniqueId } from '../../utils/createUniqueId';
import {
  listStorageKeys,
  savePersistedValue,
  STORAGE_PREFIX,
} from '../persistence';
import {
  complaintDraftSchema,
  hasDraftContent,
  type ComplaintDraft,
} from './complaintDraft';
import { parseStoredDraft } from './parseStoredDraft';

const KEY_PREFIX = `${STORAGE_PREFIX}/drafts/`;

export interface DraftSubmission extends CallableResult<
  typeof submitComplaintContract
> {
  draftId: string;
  /** Kept for the receipt, because staff cannot read the caller's number or another department's complaint. */
  staffDraft?: ComplaintDraft;
}

interface DraftState {
  /** The drafts of every account on the device, oldest first. Only this field is persisted. */
  drafts: ComplaintDraft[];
  /** By draft id: the number of picks and recordings whose files are not in the draft yet. */
  pendingAdditionCounts: Partial<Record<string, number>>;
  /** The drafts whose uploads or request are in progress. */
  sendingDraftIds: string[];
  /** The drafts that the server accepted since the app started. */
  submissions: DraftSubmission[];
  /** True while the latest write to the device's storage has failed. */
  hasStorageFailure: boolean;
  restoreDrafts(): Promise<void>;
  findDraft(draftId: string): ComplaintDraft | undefined;
  createDraft(
    userId: string,
    initialValues?: Partial<ComplaintDraft>,
  ): ComplaintDraft;
  /** Changes the state at once, and resolves after the write to storage. Ignores a removed draft. */
  updateDraft(draftId: string, changes: Partial<ComplaintDraft>): Promise<void>;
  removeDraft(draftId: string): Promise<void>;
  /** Counts `addition` in `pendingAdditionCounts` until it settles, and has the same outcome. */
  trackAddition(draftId: string, addition: Promise<void>): Promise<void>;
}

export type DraftStore = StoreApi<DraftState>;

/** Each draft has its own storage entry, so a corrupt entry affects no other. */
export function createDraftStore({
  storage,
  crashReporter,
}: Pick<AppDependencies, 'storage' | 'crashReporter'>): DraftStore {
  return createStore<DraftState>((set, get) => {
    async function loadDraft(key: string): Promise<ComplaintDraft> {
      // A failed read counts as an empty entry, so that the other drafts still load.
      const json = await storage.getItem(key).catch(() => null);
      return parseStoredDraft(
        key.slice(KEY_PREFIX.length),
        json ?? '',
        crashReporter.captureException,
      );
    }

    async function persistDraft(draftId: string): Promise<void> {
      const draft = get().findDraft(draftId);
      try {
        await savePersistedValue(
          storage,
          KEY_PREFIX + draftId,
          draft && hasDraftContent(draft) ? draft : null,
        );
        set({ hasStorageFailure: false });
      } catch (error) {
        set({ hasStorageFailure: true });
        crashReporter.captureException(error);
      }
    }

    function changeAdditionCount(draftId: string, delta: number): void {
      const counts = get().pendingAdditionCounts;
      set({
        pendingAdditionCounts: {
          ...counts,
          [draftId]: (counts[draftId] ?? 0) + delta,
        },
      });
    }

    return {
      drafts: [],
      pendingAdditionCounts: {},
      sendingDraftIds: [],
      submissions: [],
      hasStorageFailure: false,

      async restoreDrafts() {
        const keys = await listStorageKeys(storage, KEY_PREFIX);
        const drafts = await Promise.all(keys.map(loadDraft));
        set({
          drafts: drafts.sort(
            (first, second) =>
              first.createdAt.getTime() - second.createdAt.getTime(),
          ),
        });
      },

      findDraft: draftId => get().drafts.find(draft => draft.id === draftId),

      createDraft(userId, initialValues = {}) {
        const draft = complaintDraftSchema.parse({
          ...initialValues,
          id: createUniqueId(),
          userId,
          createdAt: new Date(),
        });
        set({ drafts: [...get().drafts, draft] });
        persistDraft(draft.id);
        return draft;
      },

      updateDraft(draftId, changes) {
        set({
          drafts: get().drafts.map(draft =>
            draft.id === draftId ? { ...draft, ...changes } : draft,
          ),
        });
        return persistDraft(draftId);
      },

      removeDraft(draftId) {
        set({ drafts: get().drafts.filter(draft => draft.id !== draftId) });
        return persistDraft(draftId);
      },

      trackAddition(draftId, addition) {
        changeAdditionCount(draftId, 1);
        return addition.finally(() => changeAdditionCount(draftId, -1));
      },
    };
  });
}
