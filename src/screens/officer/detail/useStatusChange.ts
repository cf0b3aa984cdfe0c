import { useState } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import type { ComplaintStatus } from '../../../../domain/complaints/complaintStatus';
import { isRefusal } from '../../../../domain/refusal';

type SendChange = (fromStatus: ComplaintStatus) => Promise<unknown>;

/**
 * Returns a function that sends a status change from the status that the sheet opened with.
 * After a `stale-status` refusal it uses the current status, if that permits the same change.
 */
export function useStatusChange(
  { status }: Complaint,
  isPermitted: boolean,
): (sendChange: SendChange) => Promise<void> {
  const [initialStatus] = useState(status);
  const [hasSeenConflict, setHasSeenConflict] = useState(false);
  return async sendChange => {
    try {
      await sendChange(hasSeenConflict && isPermitted ? status : initialStatus);
    } catch (error) {
      if (isRefusal(error, 'stale-status')) {
        setHasSeenConflict(true);
      }
      throw error;
    }
  };
}
