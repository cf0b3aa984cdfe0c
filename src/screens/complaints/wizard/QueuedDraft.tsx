import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import AppButton from '../../../components/AppButton';
import ButtonRow from '../../../components/ButtonRow';
import InlineNotice from '../../../components/feedback/InlineNotice';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ScrollContent from '../../../components/layout/ScrollContent';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useErrorText } from '../../../hooks/useErrorText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLocale } from '../../../i18n/useLocale';
import type { ComplaintDraft } from '../../../stores/drafts/complaintDraft';
import {
  isRequestPending,
  listFailedAttachments,
} from '../../../stores/drafts/draftStatus';
import { useStores } from '../../../stores/StoresContext';
import DraftSummary from './DraftSummary';

interface QueuedDraftProps {
  draft: ComplaintDraft;
}

/** A submitted draft that the server has not accepted yet. Leaving the screen does not stop it. */
export default function QueuedDraft({ draft }: QueuedDraftProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { draftStore, draftFileManager, draftQueue, uploadManager } =
    useStores();
  const { describeRefusal } = useErrorText();
  const isOnline = useIsOnline();
  const draftState = useStore(draftStore);
  const uploadStates = useStore(uploadManager.stateStore);
  const failedAttachments = listFailedAttachments(uploadStates, draft);
  const hasFailedUpload = failedAttachments.length > 0;
  const isSending = draftState.sendingDraftIds.includes(draft.id);
  const retryActions =
    isOnline && !isSending
      ? [{ label: t('common.retry'), onPress: draftQueue.replayQueue }]
      : [];

  const omitFailedFilesAction = useAsyncAction(async () => {
    await Promise.all(
      failedAttachments.map(attachment =>
        draftFileManager.removeAttachment(draft.id, attachment.id),
      ),
    );
    draftQueue.replayQueue();
  });

  function renderNotice(): ReactNode {
    if (hasFailedUpload) {
      const count = failedAttachments.length;
      const omitButtonAction = {
        label: t('wizard.submitWithoutFailedFiles', { count }),
        onPress: omitFailedFilesAction.execute,
      };
      return (
        <InlineNotice
          tone="danger"
          text={
            draft.refusal?.reason === 'upload-quota-exceeded'
              ? describeRefusal(draft.refusal)
              : t('wizard.uploadFailed', { count })
          }
          actions={[...retryActions, omitButtonAction]}
        />
      );
    }
    if (draft.refusal) {
      return (
        <InlineNotice
          tone="primary"
          icon="time"
          text={describeRefusal(draft.refusal)}
          actions={draft.refusal.retryAt ? [] : retryActions}
        />
      );
    }
    if (isSending) {
      return <InlineNotice icon="cloud-upload" text={t('wizard.sending')} />;
    }
    if (draftState.hasStorageFailure) {
      return (
        <InlineNotice
          tone="danger"
          text={t('wizard.storageFailure')}
          actions={retryActions}
        />
      );
    }
    return (
      <InlineNotice
        tone="primary"
        icon="time"
        text={t('wizard.waiting')}
        actions={retryActions}
      />
    );
  }

  const footer = isRequestPending(draft, draftState.sendingDraftIds) ? (
    <AppButton
      isPending
      label={t('common.sending')}
      onPress={navigation.goBack}
    />
  ) : (
    <ButtonRow>
      {!draft.hasUnansweredRequest && (
        <AppButton
          variant="secondary"
          label={t('common.edit')}
          onPress={() =>
            draftState.updateDraft(draft.id, { isQueued: false, refusal: null })
          }
        />
      )}
      {/* After a failed upload, "Done" would suggest that nothing is left to do. */}
      <AppButton
        variant={hasFailedUpload ? 'secondary' : 'primary'}
        label={t(hasFailedUpload ? 'common.notNow' : 'common.done')}
        onPress={navigation.goBack}
      />
    </ButtonRow>
  );
  return (
    <ScreenLayout title={t('complaints.newComplaint')} footer={footer}>
      <ScrollContent>
        {renderNotice()}
        <DraftSummary draft={draft} />
      </ScrollContent>
    </ScreenLayout>
  );
}
