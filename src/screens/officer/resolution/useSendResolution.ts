import type { CallableRequest } from '../../../../domain/callableContract';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../../domain/complaints/complaintStatus';
import type { advanceComplaintStatusContract } from '../../../../domain/complaints/contracts';
import { isRefusal, RefusalError } from '../../../../domain/refusal';
import { useDependencies } from '../../../platform/DependenciesContext';
import { advanceComplaintStatus } from '../../../services/complaintService';
import {
  getResolutionRequestId,
  type ResolutionDraft,
} from '../../../stores/resolutions/resolutionDraft';
import { useStores } from '../../../stores/StoresContext';
import { useStatusChange } from '../detail/useStatusChange';
import type { ResolutionPhoto } from './useResolutionPhoto';

type FormValues = Partial<
  CallableRequest<typeof advanceComplaintStatusContract>
>;

/** Returns a function that uploads the draft's photo, resolves the complaint and deletes the draft. */
export function useSendResolution(
  complaint: Complaint,
  draft: ResolutionDraft,
  photo: ResolutionPhoto,
): (values: FormValues) => Promise<void> {
  const { firebase } = useDependencies();
  const { resolutionDraftStore, reportError } = useStores();
  const { updateDraft, deleteDraft } = resolutionDraftStore.getState();
  const { hasUnansweredRequest } = draft;
  const changeStatus = useStatusChange(
    complaint,
    isOpenComplaintStatus(complaint.status),
  );

  async function sendRequest(values: FormValues): Promise<void> {
    const [resolutionPhoto] = await photo.finishUploads();
    await updateDraft(draft.id, { hasUnansweredRequest: true });
    try {
      await changeStatus(fromStatus =>
        advanceComplaintStatus(firebase, {
          ...values,
          resolutionPhoto,
          requestId: getResolutionRequestId(draft, complaint),
          // The draft does not record the earlier content, so the server compares it.
          isEdited: hasUnansweredRequest,
          complaintId: complaint.id,
          fromStatus,
          toStatus: 'resolved',
        }),
      );
    } catch (error) {
      if (error instanceof RefusalError) {
        await updateDraft(draft.id, { hasUnansweredRequest });
      }
      throw error;
    }
  }

  return async values => {
    try {
      await sendRequest(values);
    } catch (error) {
      // The server deletes an upload that stays unused for days.
      if (!isRefusal(error, 'upload-expired')) {
        throw error;
      }
      await photo.resetUpload();
      await sendRequest(values);
    }
    deleteDraft(draft.id).catch(reportError);
  };
}
