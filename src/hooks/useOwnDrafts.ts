import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  hasDraftContent,
  type ComplaintDraft,
} from '../stores/drafts/complaintDraft';
import { useStores } from '../stores/StoresContext';
import { useOptionalUser } from './useSession';

export function useOwnDrafts(): ComplaintDraft[] {
  const userId = useOptionalUser()?.id;
  return useStore(
    useStores().draftStore,
    useShallow(({ drafts }) =>
      drafts.filter(
        draft =>
          draft.userId === userId &&
          draft.retainedAt === null &&
          hasDraftContent(draft),
      ),
    ),
  );
}
