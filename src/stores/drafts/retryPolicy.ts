import { MINUTE_MS, SECOND_MS } from '../../../domain/dateTime';
import { listAttachmentUrls } from '../../../domain/media/attachment';
import type { RefusalDetails, RefusalReason } from '../../../domain/refusal';
import { getCorrectionStep, type ComplaintDraft } from './complaintDraft';

const INITIAL_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
export const MAX_FAULT_COUNT = 6;

/** The server checks these before it looks up `draftId`, so they do not answer an earlier request. */
const AUTHORISATION_REASONS: RefusalReason[] = [
  'unauthenticated',
  'permission-denied',
  'account-suspended',
];

/** `retryCount` is the number of retries since the queue was last triggered. */
export function getRetryDelayMs(retryCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** retryCount);
}

/**
 * Keeps a draft in the queue when time or a new upload can fix the refusal, and returns it to the
 * user otherwise. `hadUnansweredRequest` is the draft's state before the refused attempt.
 */
export function getChangesAfterRefusal(
  draft: ComplaintDraft,
  refusal: RefusalDetails,
  hadUnansweredRequest: boolean,
): Partial<ComplaintDraft> {
  if (
    refusal.reason === 'unauthenticated' ||
    refusal.reason === 'upload-failed'
  ) {
    return { hasUnansweredRequest: hadUnansweredRequest };
  }
  if (hadUnansweredRequest && AUTHORISATION_REASONS.includes(refusal.reason)) {
    return { refusal };
  }
  // The phone has no file of a stored attachment, so it cannot upload one again.
  const isStoredAttachmentRefused = listAttachmentUrls(
    draft.storedAttachments,
  ).some(url => url === refusal.url);
  if (refusal.reason === 'upload-expired' && !isStoredAttachmentRefused) {
    return {
      hasUnansweredRequest: false,
      attachments: draft.attachments.map(attachment => ({
        ...attachment,
        upload: null,
      })),
    };
  }
  if (refusal.retryAt) {
    return { hasUnansweredRequest: false, refusal };
  }
  return {
    hasUnansweredRequest: false,
    refusal,
    isQueued: false,
    step: getCorrectionStep(refusal.reason),
  };
}

/** After an unexpected error, once the server is known not to have the complaint. */
export function getChangesAfterFault(
  faultCount: number,
): Partial<ComplaintDraft> {
  return {
    hasUnansweredRequest: false,
    refusal: { reason: 'server-error' },
    ...(faultCount >= MAX_FAULT_COUNT && { isQueued: false, step: 'review' }),
  };
}
