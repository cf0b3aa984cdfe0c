import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import LocalMediaPreview from '../../../components/attachments/LocalMediaPreview';
import Column from '../../../components/Column';
import TwoColumnGrid from '../../../components/TwoColumnGrid';
import { useAsyncAction, useServerAction } from '../../../hooks/useAsyncAction';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import type {
  ComplaintDraft,
  DraftAttachment,
} from '../../../stores/drafts/complaintDraft';
import { locateDraftMedia } from '../../../stores/drafts/draftFileManager';
import { useStores } from '../../../stores/StoresContext';

interface DraftAttachmentListProps {
  draft: ComplaintDraft;
}

export default function DraftAttachmentList({
  draft,
}: DraftAttachmentListProps): ReactNode {
  const { t } = useLocale();
  const { fileSystem } = useDependencies();
  const { draftFileManager, draftQueue, uploadManager } = useStores();
  const uploadStates = useStore(uploadManager.stateStore);
  const removeAttachmentAction = useAsyncAction((attachmentId: string) =>
    draftFileManager.removeAttachment(draft.id, attachmentId),
  );
  const retryUploadsAction = useServerAction(() =>
    draft.isQueued
      ? draftQueue.replayQueue()
      : draftFileManager.uploadAttachments(draft.id),
  );

  function renderPreview(
    attachment: DraftAttachment | undefined,
    label: string,
  ): ReactNode {
    return (
      attachment && (
        <LocalMediaPreview
          key={attachment.id}
          media={locateDraftMedia(fileSystem, attachment)}
          label={label}
          // The submission can finish at any time, and deletes the viewed file.
          isViewerDisabled={draft.isQueued}
          isUploaded={attachment.upload !== null}
          uploadState={uploadStates[attachment.id]}
          onRetry={retryUploadsAction.execute}
          onRemove={
            draft.isQueued
              ? undefined
              : () => removeAttachmentAction.execute(attachment.id)
          }
        />
      )
    );
  }

  const photos = draft.attachments.filter(({ kind }) => kind === 'photo');
  const video = draft.attachments.find(({ kind }) => kind === 'video');
  const recording = draft.attachments.find(({ kind }) => kind === 'audio');
  return (
    <Column gap="md">
      <TwoColumnGrid>
        {photos.map((photo, index) =>
          renderPreview(
            photo,
            t('media.photoNumber', { photoNumber: index + 1 }),
          ),
        )}
        {renderPreview(video, t('media.attachedVideo'))}
      </TwoColumnGrid>
      {renderPreview(recording, t('media.voiceRecording'))}
    </Column>
  );
}
