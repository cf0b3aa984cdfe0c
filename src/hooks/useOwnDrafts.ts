import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  hasDraftContent,
  type ComplaintDraft,
} from '../stores/drafts/complaintDraft';
import { useStores } from '../stores/StoresContext';
import { useOptionalUser } from './useSession';

export function useOwnDrafts(): ComplaintDraft[] {
  const user = useOptionalUser();
  return useStore(
    useStores().draftStore,
    useShallow(({ drafts }) =>
      drafts.filter(
        draft =>
          draft.userId === user?.id &&
          (draft.channel === 'app' || user.role !== 'citizen') &&
          draft.retainedAt === null &&
          hasDraftContent(draft),
      ),
    ),
  );
}

/** Omits the drafts that a staff member began as a citizen. */
export function useStaffDrafts(): ComplaintDraft[] {
  return useOwnDrafts().filter(({ channel }) => channel === 'staff');
}
