import { useEffect } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import { useOwnDrafts } from '../../hooks/useOwnDrafts';
import type { ComplaintDraft } from '../../stores/drafts/complaintDraft';
import { useStores } from '../../stores/StoresContext';

/** A complaint can reach the list before its draft's response, or without it. That draft counts as sent. */
export function useUnsubmittedDrafts(
  complaints: Complaint[] | undefined,
): ComplaintDraft[] {
  const { draftQueue, reportError } = useStores();
  const drafts = useOwnDrafts();

  useEffect(() => {
    for (const { id, draftId, refNo } of complaints ?? []) {
      if (draftId !== null) {
        draftQueue
          .confirmSubmission({ draftId, complaintId: id, refNo })
          .catch(reportError);
      }
    }
  }, [complaints, draftQueue, reportError]);

  return drafts.filter(
    draft => !complaints?.some(complaint => complaint.draftId === draft.id),
  );
}
