import { createStore, type StoreApi } from 'zustand';
import type { PickedVideo } from '../../platform/media';
import {
  deleteTemporaryMedia,
  prepareVideo,
  type MediaDependencies,
} from '../../services/media/prepareMedia';
import type { DraftFileManager } from './draftFileManager';
import type { DraftStore } from './draftStore';

/** By draft id, from 0 to 1. A draft has a value only while its video is being transcoded. */
type ProgressByDraftId = Partial<Record<string, number>>;

/** Transcodes outside the wizard, because it can take minutes and the user can leave the step. */
export interface DraftVideoTranscoder {
  progressStore: StoreApi<ProgressByDraftId>;
  /** Resolves without adding the video after `cancelTranscoding`, or when the draft is removed. */
  addVideo(draftId: string, video: PickedVideo): Promise<void>;
  cancelTranscoding(draftId: string): void;
}

export function createDraftVideoTranscoder(
  mediaDependencies: MediaDependencies,
  draftStore: DraftStore,
  draftFileManager: DraftFileManager,
): DraftVideoTranscoder {
  const progressStore = createStore<ProgressByDraftId>(() => ({}));
  const abortControllers = new Map<string, AbortController>();

  async function addVideo(draftId: string, video: PickedVideo): Promise<void> {
    const controller = new AbortController();
    abortControllers.set(draftId, controller);
    const unsubscribeFromDrafts = draftStore.subscribe(
      ({ findDraft }) => findDraft(draftId) ?? controller.abort(),
    );

    function setProgress(progress: number): void {
      // The encoder can still report a frame after it was asked to stop.
      if (!controller.signal.aborted) {
        progressStore.setState({ [draftId]: progress });
      }
    }

    setProgress(0);
    try {
      const media = await prepareVideo(mediaDependencies, video, {
        onProgress: setProgress,
        abortSignal: controller.signal,
      });
      await (controller.signal.aborted
        ? deleteTemporaryMedia(mediaDependencies.fileSystem, media)
        : draftFileManager.addAttachment(draftId, media));
    } catch (error) {
      if (!controller.signal.aborted) {
        throw error;
      }
    } finally {
      unsubscribeFromDrafts();
      abortControllers.delete(draftId);
      progressStore.setState({ [draftId]: undefined });
    }
  }

  return {
    progressStore,
    addVideo,
    cancelTranscoding: draftId => abortControllers.get(draftId)?.abort(),
  };
}
