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
  sendingDraftId: string | null,
  uploadStates: UploadStates,
): DraftStatus {
  if (!draft.isQueued) {
    return draft.refusal ? 'needsAttention' : 'unfinished';
  }
  if (sendingDraftId === draft.id) {
    return 'sending';
  }
  return listFailedAttachments(uploadStates, draft).length > 0
    ? 'needsAttention'
    : 'waiting';
}
