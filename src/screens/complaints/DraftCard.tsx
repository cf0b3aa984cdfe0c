import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ConfirmationDialog from '../../components/dialogs/ConfirmationDialog';
import MetadataItem from '../../components/MetadataItem';
import Row from '../../components/Row';
import StatusChip, { type ChipAppearance } from '../../components/StatusChip';
import UserText from '../../components/UserText';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorText } from '../../hooks/useErrorText';
import { useLocale } from '../../i18n/useLocale';
import type { ComplaintDraft } from '../../stores/drafts/complaintDraft';
import {
  getDraftStatus,
  isRequestPending,
  listFailedAttachments,
  type DraftStatus,
} from '../../stores/drafts/draftStatus';
import { useStores } from '../../stores/StoresContext';

const DRAFT_STATUS_APPEARANCE: Record<DraftStatus, ChipAppearance> = {
  unfinished: { tone: 'neutral', icon: 'create' },
  waiting: { tone: 'primary', icon: 'time' },
  sending: { tone: 'info', icon: 'cloud-upload' },
  needsAttention: { tone: 'danger', icon: 'alert-circle' },
};

interface DraftCardProps {
  draft: ComplaintDraft;
}

export default function DraftCard({ draft }: DraftCardProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { draftStore, draftFileManager, uploadManager } = useStores();
  const { describeRefusal } = useErrorText();
  const sendingDraftIds = useStore(draftStore, state => state.sendingDraftIds);
  const status = useStore(uploadManager.stateStore, uploadStates =>
    getDraftStatus(draft, sendingDraftIds, uploadStates),
  );
  const failedUploadCount = useStore(
    uploadManager.stateStore,
    uploadStates => listFailedAttachments(uploadStates, draft).length,
  );
  const isDeletable = !isRequestPending(draft, sendingDraftIds);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deleteDraftAction = useAsyncAction(() =>
    draftFileManager.discardDraft(draft.id),
  );
  const openDraft = (): void =>
    navigation.navigate('ComplaintWizard', { draftId: draft.id });

  const actions = (
    <Row isJustified isWrapping>
      <AppButton
        variant="link"
        label={t(draft.isQueued ? 'drafts.open' : 'drafts.resume')}
        onPress={openDraft}
      />
      <AppButton
        variant="link"
        icon="trash-outline"
        label={t('drafts.delete')}
        isDisabled={!isDeletable}
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </Row>
  );
  return (
    <>
      <Card onPress={openDraft} actions={actions}>
        <Row>
          <StatusChip
            {...DRAFT_STATUS_APPEARANCE[status]}
            label={t(`drafts.status.${status}`)}
          />
        </Row>
        <UserText variant="title" numberOfLines={2}>
          {draft.title.trim() || t('drafts.untitled')}
        </UserText>
        {draft.caller && (
          <MetadataItem icon="call-outline" text={draft.caller.displayName} />
        )}
        {draft.refusal && (
          <AppText variant="secondary">
            {describeRefusal(draft.refusal)}
          </AppText>
        )}
        {status === 'needsAttention' && !draft.refusal && (
          <AppText variant="secondary">
            {t('wizard.uploadFailed', { count: failedUploadCount })}
          </AppText>
        )}
      </Card>
      {isConfirmingDeletion && isDeletable && (
        <ConfirmationDialog
          isDestructive
          title={t('drafts.deleteTitle')}
          subject={draft.title.trim()}
          message={t(
            draft.hasUnansweredRequest
              ? 'drafts.deleteUnansweredMessage'
              : 'drafts.deleteMessage',
          )}
          confirmLabel={t('common.delete')}
          onConfirm={deleteDraftAction.execute}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
