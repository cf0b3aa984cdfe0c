import { useState, type ReactNode } from 'react';
import { MAX_COMPLAINT_ATTACHMENT_COUNT } from '../../../../domain/complaints/complaintLimits';
import {
  MAX_DURATION_SEC,
  type AttachmentKind,
} from '../../../../domain/media/attachment';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import AttachmentSourceTile from '../../../components/attachments/AttachmentSourceTile';
import PermissionDeniedDialog from '../../../components/attachments/PermissionDeniedDialog';
import PhotoSourceTiles from '../../../components/attachments/PhotoSourceTiles';
import { useCapturePermissions } from '../../../components/attachments/useCapturePermissions';
import { useIsMediaAvailable } from '../../../components/attachments/useIsMediaAvailable';
import ButtonRow from '../../../components/ButtonRow';
import InlineNotice from '../../../components/feedback/InlineNotice';
import Row from '../../../components/Row';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import type { MediaSource, PickedVideo } from '../../../platform/media';
import { isUnexpectedError } from '../../../services/errors';
import type { PreparedMedia } from '../../../services/media/prepareMedia';
import { useStores } from '../../../stores/StoresContext';
import DraftAttachmentList from './DraftAttachmentList';
import RecordingNotice from './RecordingNotice';
import TranscodingProgress from './TranscodingProgress';
import { useUploadQuotaTexts } from './useUploadQuotaTexts';
import { useVoiceRecorder } from './useVoiceRecorder';
import type { WizardStepProps } from './useWizard';
import WizardStepLayout from './WizardStepLayout';

export default function AttachmentsStep({
  wizard,
}: WizardStepProps): ReactNode {
  const { t } = useLocale();
  const isLargeText = useIsLargeText();
  const { mediaPicker } = useDependencies();
  const { draftFileManager, draftVideoTranscoder } = useStores();
  const isMediaAvailable = useIsMediaAvailable();
  const quotaTexts = useUploadQuotaTexts();
  const quotaText = Object.values(quotaTexts).find(text => text !== null);
  const capturePermissions = useCapturePermissions();
  const [isChoosingVideoSource, setIsChoosingVideoSource] = useState(false);
  const [videoErrorText, setVideoErrorText] = useState<string | null>(null);
  const { draft, isAddingFiles, trackAddition, trackCapture, goToNextStep } =
    wizard;

  function addAttachment(media: PreparedMedia): Promise<void> {
    setVideoErrorText(null);
    return draftFileManager.addAttachment(draft.id, media);
  }

  function countRemaining(kind: AttachmentKind): number {
    if (quotaTexts[kind] !== null) {
      return 0;
    }
    return (
      MAX_COMPLAINT_ATTACHMENT_COUNT[kind] -
      [...draft.storedAttachments, ...draft.attachments].filter(
        attachment => attachment.kind === kind,
      ).length
    );
  }

  const recorder = useVoiceRecorder(
    capturePermissions,
    addAttachment,
    trackAddition,
  );
  // One source at a time: the camera would take the microphone, and the limits count only added files.
  const isBusy = isAddingFiles || recorder.elapsedSec !== null;

  async function addVideo(source: MediaSource): Promise<void> {
    setIsChoosingVideoSource(false);
    setVideoErrorText(null);
    if (
      source === 'camera' &&
      !(await capturePermissions.requestCapturePermission('camera'))
    ) {
      return;
    }
    const pickVideo = (): Promise<PickedVideo | null> =>
      mediaPicker.pickVideo(source, MAX_DURATION_SEC.video);
    const video = await (source === 'camera'
      ? trackCapture('video', pickVideo)
      : pickVideo());
    if (video) {
      await draftVideoTranscoder.addVideo(draft.id, video);
    }
  }

  const pickVideoAction = useAsyncAction(
    (source: MediaSource) => trackAddition(addVideo(source)),
    (errorText, error) =>
      setVideoErrorText(
        isUnexpectedError(error) ? t('media.videoFailed') : errorText,
      ),
  );

  return (
    <WizardStepLayout
      wizard={wizard}
      heading={t('wizard.attachmentsHeading')}
      errorText={videoErrorText}
      footerNotice={<RecordingNotice recorder={recorder} />}
      isNextDisabled={isAddingFiles}
      onNext={goToNextStep}
    >
      {draft.capture?.status === 'interrupted' && (
        <InlineNotice
          tone="primary"
          icon="camera"
          text={t(`media.captureInterrupted.${draft.capture.kind}`)}
        />
      )}
      {isMediaAvailable ? (
        <>
          <Row isWrapping={isLargeText}>
            <PhotoSourceTiles
              capturePermissions={capturePermissions}
              remainingCount={countRemaining('photo')}
              isDisabled={isBusy}
              trackAddition={trackAddition}
              trackCapture={openCamera => trackCapture('photo', openCamera)}
              onPhoto={addAttachment}
            />
            <AttachmentSourceTile
              icon="videocam-outline"
              label={t('media.video')}
              isDisabled={isBusy || countRemaining('video') === 0}
              isPending={pickVideoAction.isPending}
              onPress={() => setIsChoosingVideoSource(!isChoosingVideoSource)}
            />
            <AttachmentSourceTile
              icon="mic-outline"
              label={t('media.voice')}
              isDisabled={isBusy || countRemaining('audio') === 0}
              onPress={recorder.startRecording}
            />
          </Row>
          {quotaText ? <InlineNotice text={quotaText} /> : null}
        </>
      ) : (
        <InlineNotice text={t('refusals.media-unavailable')} />
      )}
      {isChoosingVideoSource && !isBusy && (
        <ButtonRow>
          <AppButton
            variant="secondary"
            isCompact
            label={t('media.recordVideo')}
            onPress={() => pickVideoAction.execute('camera')}
          />
          <AppButton
            variant="secondary"
            isCompact
            label={t('media.chooseVideo')}
            onPress={() => pickVideoAction.execute('library')}
          />
        </ButtonRow>
      )}
      <TranscodingProgress draftId={draft.id} />
      <DraftAttachmentList draft={draft} />
      {isMediaAvailable && (
        <AppText variant="secondary">{t('wizard.attachmentLimits')}</AppText>
      )}
      <PermissionDeniedDialog capturePermissions={capturePermissions} />
    </WizardStepLayout>
  );
}
