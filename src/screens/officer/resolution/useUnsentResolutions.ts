import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSignedInUser } from '../../../hooks/useSession';
import {
  hasResolutionContent,
  type ResolutionDraft,
} from '../../../stores/resolutions/resolutionDraft';
import { useStores } from '../../../stores/StoresContext';

export function useUnsentResolutions(): ResolutionDraft[] {
  const userId = useSignedInUser().id;
  return useStore(
    useStores().resolutionDraftStore,
    useShallow(({ drafts }) =>
      drafts.filter(
        draft => draft.userId === userId && hasResolutionContent(draft),
      ),
    ),
  );
}
