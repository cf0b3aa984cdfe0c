import { useOwnDrafts } from '../../hooks/useOwnDrafts';
import type { ComplaintDraft } from '../../stores/drafts/complaintDraft';

/** Omits the drafts that a staff member began as a citizen. */
export function useStaffDrafts(): ComplaintDraft[] {
  return useOwnDrafts().filter(({ channel }) => channel === 'staff');
}
