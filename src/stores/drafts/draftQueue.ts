import { AppState } from 'react-native';
import type { CallableResult } from '../../../domain/callableContract';
import type { submitComplaintContract } from '../../../domain/complaints/contracts';
import { RefusalError } from '../../../domain/refusal';
import type { CallerDetails } from '../../../domain/telephone/callerDetails';
import type { Unsubscribe } from '../../platform/device';
import { isUnexpectedError } from '../../services/errors';
import type { NetworkStore } from '../networkStore';
import type { SessionStore } from '../sessionStore';
import {
  buildSubmissionRequest,
  canSubmitDraft,
  type ComplaintDraft,
  type SubmissionRequest,
} from './complaintDraft';
import type { DraftFileManager } from './draftFileManager';
import type { DraftStore, DraftSubmission } from './draftStore';
import {
  getChangesAfterFault,
  getChangesAfterRefusal,
  getRetryDelayMs,
} from './retryPolicy';

/** Submits the signed-in user's queued drafts, independently of each other and of any screen. */
export interface DraftQueue {
  /** Replays now, and again on reconnection, on foreground and after a sign-in. */
  startQueue(): Unsubscribe;
  enqueueDraft(draftId: string): Promise<void>;
  /** Tries each queued draft once and resets the backoff. Never rejects. */
  replayQueue(): Promise<void>;
  /** Records that the server has the complaint, and removes its draft if it is still on the phone. */
  confirmSubmission(submission: DraftSubmission): Promise<void>;
}

type SubmissionResult = CallableResult<typeof submitComplaintContract>;

interface DraftQueueDependencies {
  draftStore: DraftStore;
  draftFileManager: DraftFileManager;
  networkStore: NetworkStore;
  sessionStore: SessionStore;
  fetchIsAppOutdated(): Promise<boolean>;
  submitComplaint(request: SubmissionRequest): Promise<SubmissionResult>;
  submitComplaintForCitizen(
    request: SubmissionRequest & Partial<CallerDetails>,
  ): Promise<SubmissionResult>;
  fetchSubmission(draft: ComplaintDraft): Promise<SubmissionResult | null>;
  reportError(error: unknown): void;
}

export function createDraftQueue({
  draftStore,
  draftFileManager,
  networkStore,
  sessionStore,
  fetchIsAppOutdated,
  submitComplaint,
  submitComplaintForCitizen,
  fetchSubmission,
  reportError,
}: DraftQueueDependencies): DraftQueue {
  const { findDraft, updateDraft } = draftStore.getState();
  // Each map is keyed by draft id.
  const latestAttempts = new Map<string, Promise<void>>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const faultCounts = new Map<string, number>();
  let isStarted = false;

  function isSendable(
    draft: ComplaintDraft | undefined,
  ): draft is ComplaintDraft {
    const { user } = sessionStore.getState();
    return (
      isStarted &&
      networkStore.getState().isOnline &&
      draft?.isQueued === true &&
      canSubmitDraft(draft, user)
    );
  }

  async function confirmSubmission(submission: DraftSubmission): Promise<void> {
    const draft = findDraft(submission.draftId);
    if (!draft) {
      return;
    }
    // A response that arrives after a sign-out is not shown to the phone's next user.
    if (sessionStore.getState().user?.id === draft.userId) {
      draftStore.setState(({ submissions }) => ({
        submissions: [
          ...submissions,
          draft.channel === 'staff'
            ? { ...submission, staffDraft: draft }
            : submission,
        ],
      }));
    }
    await draftFileManager.deleteLocalDraft(draft.id);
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
    const result = await (draft.channel === 'staff'
      ? submitComplaintForCitizen({ ...request, ...draft.caller })
      : submitComplaint(request));
    await confirmSubmission({ ...result, draftId });
  }

  /** The server can fail after its commit, so the draft is unlocked only if Firestore has no complaint for it. */
  async function recoverFromFault(draft: ComplaintDraft): Promise<void> {
    if (draft.channel === 'staff' && draft.hasUnansweredRequest) {
      // Staff cannot query the complaints that they file, so only a replay can answer the request.
      await updateDraft(draft.id, { refusal: { reason: 'server-error' } });
      return;
    }
    const result = draft.hasUnansweredRequest
      ? await fetchSubmission(draft)
      : null;
    if (result) {
      await confirmSubmission({ ...result, draftId: draft.id });
      return;
    }
    const faultCount = (faultCounts.get(draft.id) ?? 0) + 1;
    faultCounts.set(draft.id, faultCount);
    await updateDraft(draft.id, getChangesAfterFault(faultCount));
  }

  async function attemptDraft({
    id: draftId,
    hasUnansweredRequest,
  }: ComplaintDraft): Promise<void> {
    try {
      await submitDraft(draftId);
    } catch (error) {
      reportError(error);
      const draft = findDraft(draftId);
      // The user can reopen or delete the draft during the uploads.
      if (!draft?.isQueued) {
        return;
      }
      if (error instanceof RefusalError) {
        await updateDraft(
          draftId,
          getChangesAfterRefusal(draft, error.details, hasUnansweredRequest),
        );
      } else if (isUnexpectedError(error)) {
        await recoverFromFault(draft);
      }
    }
  }

  function setIsSending(draftId: string, isSending: boolean): void {
    const otherIds = draftStore
      .getState()
      .sendingDraftIds.filter(id => id !== draftId);
    draftStore.setState({
      sendingDraftIds: isSending ? [...otherIds, draftId] : otherIds,
    });
  }

  async function runAttempt(
    draftId: string,
    retryCount: number,
  ): Promise<void> {
    clearTimeout(retryTimers.get(draftId));
    const draft = findDraft(draftId);
    if (!isSendable(draft)) {
      return;
    }
    setIsSending(draftId, true);
    await attemptDraft(draft).catch(reportError);
    setIsSending(draftId, false);
    if (isSendable(findDraft(draftId))) {
      const retryTimer = setTimeout(
        () => scheduleAttempt(draftId, retryCount + 1),
        getRetryDelayMs(retryCount),
      );
      retryTimers.set(draftId, retryTimer);
    }
  }

  /** The attempts of one draft are serialised, so it is never sent twice at once. */
  function scheduleAttempt(draftId: string, retryCount: number): Promise<void> {
    const previousAttempt = latestAttempts.get(draftId) ?? Promise.resolve();
    const attempt = previousAttempt.then(() => runAttempt(draftId, retryCount));
    latestAttempts.set(draftId, attempt);
    return attempt;
  }

  async function replayQueue(): Promise<void> {
    await Promise.all(
      draftStore.getState().drafts.map(({ id }) => scheduleAttempt(id, 0)),
    );
  }

  async function enqueueDraft(draftId: string): Promise<void> {
    faultCounts.delete(draftId);
    await Promise.all([
      updateDraft(draftId, { isQueued: true, refusal: null }),
      scheduleAttempt(draftId, 0),
    ]);
  }

  function startQueue(): Unsubscribe {
    isStarted = true;
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => appState === 'active' && replayQueue(),
    );
    const unsubscribeFromNetwork = networkStore.subscribe(
      ({ isOnline }, previous) => {
        if (!isOnline) {
          // An upload would otherwise show as running until its stall timeout.
          draftFileManager.cancelUploads();
        } else if (!previous.isOnline) {
          replayQueue();
        }
      },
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
      retryTimers.forEach(retryTimer => clearTimeout(retryTimer));
      draftFileManager.cancelUploads();
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      unsubscribeFromSession();
    };
  }

  return { startQueue, enqueueDraft, replayQueue, confirmSubmission };
}
