import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { useSignedInUser } from '../../../hooks/useSession';
import {
  resolutionDraftSchema,
  type ResolutionDraft,
} from '../../../stores/resolutions/resolutionDraft';
import { useStores } from '../../../stores/StoresContext';
import { createUniqueId } from '../../../utils/createUniqueId';

/** Returns the officer's draft for the complaint, and creates it if there is none. */
export function useResolutionDraft({
  id: complaintId,
  refNo,
}: Complaint): ResolutionDraft {
  const { resolutionDraftStore } = useStores();
  const userId = useSignedInUser().id;
  const [initialDraft] = useState(
    () =>
      resolutionDraftStore
        .getState()
        .drafts.find(
          draft => draft.userId === userId && draft.complaintId === complaintId,
        ) ??
      resolutionDraftSchema.parse({
        id: createUniqueId(),
        userId,
        complaintId,
        refNo,
      }),
  );
  useLayoutEffect(() => {
    resolutionDraftStore.getState().addDraft(initialDraft);
  }, [resolutionDraftStore, initialDraft]);
  return useStore(
    resolutionDraftStore,
    ({ findDraft }) => findDraft(initialDraft.id) ?? initialDraft,
  );
}
