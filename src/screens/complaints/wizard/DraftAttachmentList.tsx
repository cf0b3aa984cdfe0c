import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  ATTACHMENT_KINDS,
  type Attachment,
  type AttachmentKind,
} from '../../../../domain/media/attachment';
import LocalMediaPreview from '../../../components/attachments/LocalMediaPreview';
import StoredMediaPreview from '../../../components/attachments/StoredMediaPreview';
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
  kinds?: readonly AttachmentKind[];
  isReadOnly?: boolean;
}

export default function DraftAttachmentList({
  draft,
  kinds = ATTACHMENT_KINDS,
  isReadOnly = false,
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
    attachment: Attachment | DraftAttachment,
    label: string,
  ): ReactNode {
    const { id } = attachment;
    const onRemove = isReadOnly
      ? undefined
      : () => removeAttachmentAction.execute(id);
    if ('url' in attachment) {
      return (
        <StoredMediaPreview
          key={id}
          attachment={attachment}
          label={label}
          onRemove={onRemove}
        />
      );
    }
    return (
      <LocalMediaPreview
        key={id}
        media={locateDraftMedia(fileSystem, attachment)}
        label={label}
        // The submission can finish at any time, and deletes the viewed file.
        isViewerDisabled={draft.isQueued}
        isUploaded={attachment.upload !== null}
        uploadState={uploadStates[id]}
        onRetry={retryUploadsAction.execute}
        onRemove={onRemove}
      />
    );
  }

  const attachments = [...draft.storedAttachments, ...draft.attachments].filter(
    ({ kind }) => kinds.includes(kind),
  );
  if (attachments.length === 0) {
    return null;
  }
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const video = attachments.find(({ kind }) => kind === 'video');
  const recording = attachments.find(({ kind }) => kind === 'audio');
  return (
    <Column gap="md">
      {(photos.length > 0 || video) && (
        <TwoColumnGrid>
          {photos.map((photo, index) =>
            renderPreview(
              photo,
              t('media.photoNumber', { photoNumber: index + 1 }),
            ),
          )}
          {video && renderPreview(video, t('media.attachedVideo'))}
        </TwoColumnGrid>
      )}
      {recording && renderPreview(recording, t('media.voiceRecording'))}
    </Column>
  );
}
