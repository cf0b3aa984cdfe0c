import { AppState } from 'react-native';
import type { CallableResult } from '../../../domain/callableContract';
import type { submitComplaintContract } from '../../../domain/complaints/contracts';
import { RefusalError } from '../../../domain/refusal';
import type { Unsubscribe } from '../../platform/device';
import { isUnexpectedError } from '../../services/errors';
import type { NetworkStore } from '../networkStore';
import type { SessionStore } from '../sessionStore';
import {
  buildSubmissionRequest,
  type ComplaintDraft,
  type SubmissionRequest,
} from './complaintDraft';
import type { DraftFileManager } from './draftFileManager';
import type { DraftStore } from './draftStore';
import {
  getChangesAfterFault,
  getChangesAfterRefusal,
  getRetryDelayMs,
} from './retryPolicy';

/** Submits the signed-in user's queued drafts, oldest first, independently of any screen. */
export interface DraftQueue {
  /** Replays now, and again on reconnection, on foreground and after a sign-in. */
  startQueue(): Unsubscribe;
  enqueueDraft(draftId: string): Promise<void>;
  /** Tries each queued draft once and resets the backoff. Never rejects. */
  replayQueue(): Promise<void>;
}

interface DraftQueueDependencies {
  draftStore: DraftStore;
  draftFileManager: DraftFileManager;
  networkStore: NetworkStore;
  sessionStore: SessionStore;
  fetchIsAppOutdated(): Promise<boolean>;
  submitComplaint(
    request: SubmissionRequest,
  ): Promise<CallableResult<typeof submitComplaintContract>>;
  reportError(error: unknown): void;
}

export function createDraftQueue({
  draftStore,
  draftFileManager,
  networkStore,
  sessionStore,
  fetchIsAppOutdated,
  submitComplaint,
  reportError,
}: DraftQueueDependencies): DraftQueue {
  const { findDraft, updateDraft } = draftStore.getState();
  /** By draft id: the unexpected errors since the user's Submit. */
  const faultCounts = new Map<string, number>();
  let isStarted = false;
  let latestPass: Promise<void> = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function isSendable(
    draft: ComplaintDraft | undefined,
  ): draft is ComplaintDraft {
    const { user } = sessionStore.getState();
    return (
      isStarted &&
      networkStore.getState().isOnline &&
      user?.role === 'citizen' &&
      draft?.userId === user.id &&
      draft.isQueued
    );
  }

  async function submitDraft(draftId: string): Promise<void> {
    // Not the cached value, because the minimum version can rise while the phone is offline.
    if ((await fetchIsAppOutdated()) || !isSendable(findDraft(draftId))) {
      return;
    }
    await draftFileManager.uploadAttachments(draftId);
    // The user can sign out, or reopen the draft, during the uploads.
    const draft = findDraft(draftId);
    if (!isSendable(draft)) {
      return;
    }
    const request = buildSubmissionRequest(draft);
    await updateDraft(draftId, { hasUnansweredRequest: true });
    const result = await submitComplaint(request);
    // A response that arrives after a sign-out is not shown to the phone's next user.
    if (sessionStore.getState().user?.id === draft.userId) {
      draftStore.setState(({ submissions }) => ({
        submissions: [...submissions, { ...result, draftId }],
      }));
    }
    await draftFileManager.deleteLocalDraft(draftId);
  }

  async function attemptDraft({
    id: draftId,
    hasUnansweredRequest,
  }: ComplaintDraft): Promise<void> {
    draftStore.setState({ sendingDraftId: draftId });
    try {
      await submitDraft(draftId);
    } catch (error) {
      reportError(error);
      const draft = findDraft(draftId);
      if (draft && error instanceof RefusalError) {
        await updateDraft(
          draftId,
          getChangesAfterRefusal(draft, error.details, hasUnansweredRequest),
        );
      } else if (isUnexpectedError(error)) {
        const faultCount = (faultCounts.get(draftId) ?? 0) + 1;
        faultCounts.set(draftId, faultCount);
        await updateDraft(
          draftId,
          getChangesAfterFault(faultCount, hasUnansweredRequest),
        );
      }
    } finally {
      draftStore.setState({ sendingDraftId: null });
    }
  }

  async function runPass(retryCount: number): Promise<void> {
    clearTimeout(retryTimer);
    for (const { id } of draftStore.getState().drafts) {
      const draft = findDraft(id);
      if (isSendable(draft)) {
        await attemptDraft(draft);
      }
    }
    if (draftStore.getState().drafts.some(isSendable)) {
      retryTimer = setTimeout(
        () => schedulePass(retryCount + 1),
        getRetryDelayMs(retryCount),
      );
    }
  }

  /** Passes run one after another, so a draft is never sent twice at once. */
  function schedulePass(retryCount: number): Promise<void> {
    latestPass = latestPass.then(() => runPass(retryCount));
    return latestPass;
  }

  function replayQueue(): Promise<void> {
    return schedulePass(0);
  }

  async function enqueueDraft(draftId: string): Promise<void> {
    faultCounts.delete(draftId);
    await Promise.all([
      updateDraft(draftId, { isQueued: true, refusal: null }),
      replayQueue(),
    ]);
  }

  function startQueue(): Unsubscribe {
    isStarted = true;
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => appState === 'active' && replayQueue(),
    );
    const unsubscribeFromNetwork = networkStore.subscribe(
      (state, previous) =>
        state.isOnline && !previous.isOnline && replayQueue(),
    );
    const unsubscribeFromSession = sessionStore.subscribe(
      ({ user }, previous) =>
        (user?.id !== previous.user?.id ||
          user?.role !== previous.user?.role) &&
        replayQueue(),
    );
    replayQueue();
    return () => {
      isStarted = false;
      clearTimeout(retryTimer);
      draftFileManager.cancelUploads();
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      unsubscribeFromSession();
    };
  }

  return { startQueue, enqueueDraft, replayQueue };
}
