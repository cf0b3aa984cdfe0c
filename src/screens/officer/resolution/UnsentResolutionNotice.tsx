import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../../domain/complaints/complaintStatus';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import { normaliseMultilineText } from '../../../../domain/text/normalisation';
import AppButton from '../../../components/AppButton';
import ButtonRow from '../../../components/ButtonRow';
import ConfirmationDialog from '../../../components/dialogs/ConfirmationDialog';
import ModalButton from '../../../components/dialogs/ModalButton';
import MetadataItem from '../../../components/MetadataItem';
import Panel from '../../../components/Panel';
import UserText from '../../../components/UserText';
import { useLocale } from '../../../i18n/useLocale';
import type { ResolutionDraft } from '../../../stores/resolutions/resolutionDraft';
import { useStores } from '../../../stores/StoresContext';
import { useUnsentResolutions } from './useUnsentResolutions';

interface UnsentResolutionNoticeProps {
  complaintId: string;
  /** Null while the complaint is unreadable. */
  complaint: Complaint | null;
  onReview?(): void;
}

/** True if a request whose response was lost has been committed. */
function isDelivered(draft: ResolutionDraft, complaint: Complaint): boolean {
  return (
    draft.hasUnansweredRequest &&
    complaint.resolvedAt !== null &&
    (complaint.resolutionNote ?? '') === normaliseMultilineText(draft.note) &&
    (draft.photo === null ||
      draft.photo.upload?.url === (complaint.resolutionPhoto?.url ?? null))
  );
}

export default function UnsentResolutionNotice({
  complaintId,
  complaint,
  onReview,
}: UnsentResolutionNoticeProps): ReactNode {
  const { t } = useLocale();
  const { resolutionDraftStore, reportError } = useStores();
  const { deleteDraft, hasStorageFailure } = useStore(resolutionDraftStore);
  const draft = useUnsentResolutions().find(
    candidate => candidate.complaintId === complaintId,
  );
  const deliveredDraftId =
    draft && complaint && isDelivered(draft, complaint) ? draft.id : null;
  const isObsolete = complaint && !isOpenComplaintStatus(complaint.status);

  useEffect(() => {
    if (deliveredDraftId !== null) {
      deleteDraft(deliveredDraftId).catch(reportError);
    }
  }, [deliveredDraftId, deleteDraft, reportError]);

  function describeState({ hasUnansweredRequest }: ResolutionDraft): string {
    if (hasStorageFailure) {
      return t('fieldWork.resolutionNotStored');
    }
    if (isObsolete) {
      return t('fieldWork.resolutionObsolete');
    }
    return hasUnansweredRequest
      ? t('fieldWork.resolutionUnconfirmed')
      : t('fieldWork.resolutionUnsent');
  }

  if (!draft || deliveredDraftId !== null) {
    return null;
  }
  return (
    <Panel color="primarySurface" hasAccentEdge>
      <MetadataItem
        icon="cloud-upload-outline"
        color="primaryText"
        text={describeState(draft)}
      />
      {draft.note.trim() !== '' && (
        <UserText selectable numberOfLines={6}>
          {draft.note}
        </UserText>
      )}
      {draft.photo && (
        <MetadataItem icon="image-outline" text={t('fieldWork.hasPhoto')} />
      )}
      <ButtonRow>
        {onReview && !isObsolete && (
          <AppButton
            isCompact
            label={t('fieldWork.reviewResolution')}
            onPress={onReview}
          />
        )}
        <ModalButton label={t('fieldWork.discardResolution')}>
          {closeModal => (
            <ConfirmationDialog
              isDestructive
              title={t('fieldWork.discardResolutionTitle')}
              subject={complaint?.title ?? isolateLeftToRight(draft.refNo)}
              message={t(
                draft.hasUnansweredRequest
                  ? 'fieldWork.discardUnconfirmedMessage'
                  : 'fieldWork.discardResolutionMessage',
              )}
              confirmLabel={t('fieldWork.discardResolution')}
              onConfirm={() => deleteDraft(draft.id).catch(reportError)}
              onClose={closeModal}
            />
          )}
        </ModalButton>
      </ButtonRow>
    </Panel>
  );
}
