import type { UploadStates } from '../media/uploadManager';
import type { ComplaintDraft, DraftAttachment } from './complaintDraft';

export type DraftStatus =
  'unfinished' | 'waiting' | 'sending' | 'needsAttention';

export function listFailedAttachments(
  uploadStates: UploadStates,
  draft: ComplaintDraft,
): DraftAttachment[] {
  return draft.attachments.filter(
    attachment => uploadStates[attachment.id]?.hasFailed,
  );
}

export function getDraftStatus(
  draft: ComplaintDraft,
  sendingDraftIds: string[],
  uploadStates: UploadStates,
): DraftStatus {
  if (!draft.isQueued) {
    return draft.refusal ? 'needsAttention' : 'unfinished';
  }
  if (sendingDraftIds.includes(draft.id)) {
    return 'sending';
  }
  return listFailedAttachments(uploadStates, draft).length > 0
    ? 'needsAttention'
    : 'waiting';
}

/** True after the uploads, when the submission can no longer be stopped. */
export function isRequestPending(
  draft: ComplaintDraft,
  sendingDraftIds: string[],
): boolean {
  return draft.hasUnansweredRequest && sendingDraftIds.includes(draft.id);
}
