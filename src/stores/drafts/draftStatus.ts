import type { ComplaintDraft, DraftAttachment } from './complaintDraft';
import type { DraftState } from './draftStore';

export type DraftStatus =
  'unfinished' | 'waiting' | 'sending' | 'needsAttention';

export function listFailedAttachments(
  { uploadStates }: Pick<DraftState, 'uploadStates'>,
  draft: ComplaintDraft,
): DraftAttachment[] {
  return draft.attachments.filter(
    attachment => uploadStates[attachment.id]?.hasFailed,
  );
}

export function getDraftStatus(
  state: DraftState,
  draft: ComplaintDraft,
): DraftStatus {
  if (!draft.isQueued) {
    return draft.refusal ? 'needsAttention' : 'unfinished';
  }
  if (state.sendingDraftId === draft.id) {
    return 'sending';
  }
  return listFailedAttachments(state, draft).length > 0
    ? 'needsAttention'
    : 'waiting';
}
