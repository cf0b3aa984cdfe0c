import { createStore, type StoreApi } from 'zustand';

/**
 * iOS ignores a presentation while the same view controller presents or dismisses another.
 * An unmounted `Modal` reports no `onDismiss`, so this bounds a dismissal without animation.
 */
export const MODAL_DISMISSAL_MS = 150;

/** The ids of one presenter's modals, in mounting order. Only the first is presented. */
type ModalQueue = StoreApi<string[]>;

export function createModalQueue(): ModalQueue {
  return createStore<string[]>(() => []);
}

export const rootModalQueue = createModalQueue();

/** Returns the function to call when the modal unmounts. */
export function enqueueModal(queue: ModalQueue, modalId: string): () => void {
  queue.setState(modalIds => [...modalIds, modalId], true);

  function dequeueModal(): void {
    const modalIds = queue.getState();
    queue.setState(modalIds.toSpliced(modalIds.indexOf(modalId), 1), true);
  }

  return () => {
    setTimeout(dequeueModal, MODAL_DISMISSAL_MS);
  };
}

/** Await it before opening a system picker or share sheet, which iOS would dismiss with a closing modal. */
export async function waitForModalDismissal(): Promise<void> {
  if (rootModalQueue.getState().length > 0) {
    // The caller may have just closed the modal, so React has yet to unmount it.
    await new Promise(resolve => setTimeout(resolve, 2 * MODAL_DISMISSAL_MS));
  }
}
