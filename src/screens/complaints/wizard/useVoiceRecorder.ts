import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { SECOND_MS } from '../../../../domain/dateTime';
import { MAX_DURATION_SEC } from '../../../../domain/media/attachment';
import type { CapturePermissions } from '../../../components/attachments/useCapturePermissions';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../platform/DependenciesContext';
import type { PreparedMedia } from '../../../services/media/prepareMedia';

export interface VoiceRecorder {
  /** Null while not recording. */
  elapsedSec: number | null;
  /** True from the end of a recording until `onRecorded` settles. */
  isSaving: boolean;
  startRecording(): void;
  stopRecording(): void;
}

/** A recording also ends, and is kept, at the duration limit, in the background and when the step is left. */
export function useVoiceRecorder(
  { requestCapturePermission }: CapturePermissions,
  onRecorded: (recording: PreparedMedia) => Promise<void>,
  trackAddition: (addition: Promise<void>) => Promise<void>,
): VoiceRecorder {
  const { audioRecorder, fileSystem } = useDependencies();
  const [elapsedSec, setElapsedSec] = useState<number | null>(null);
  const isFocused = useIsFocused();
  const isStepVisible = useRef(false);

  const startRecordingAction = useAsyncAction(async () => {
    Keyboard.dismiss();
    if (!(await requestCapturePermission('microphone'))) {
      return;
    }
    await audioRecorder.startRecording(elapsedMs =>
      setElapsedSec(Math.floor(elapsedMs / SECOND_MS)),
    );
    if (isStepVisible.current) {
      setElapsedSec(0);
    } else {
      // The user left while the recorder was starting, so no control could stop it.
      const { uri } = await audioRecorder.stopRecording();
      setElapsedSec(null);
      await fileSystem.deleteTemporaryFile(uri);
    }
  });

  async function saveRecording(durationSec: number): Promise<void> {
    const file = await audioRecorder
      .stopRecording()
      .finally(() => setElapsedSec(null));
    await onRecorded({
      kind: 'audio',
      file,
      thumbnail: null,
      durationSec: Math.min(Math.max(durationSec, 1), MAX_DURATION_SEC.audio),
    });
  }

  const stopRecordingAction = useAsyncAction(async () => {
    if (elapsedSec !== null) {
      await trackAddition(saveRecording(elapsedSec));
    }
  });

  const finishRecording = useEffectEvent(stopRecordingAction.execute);
  const hasReachedLimit =
    elapsedSec !== null && elapsedSec >= MAX_DURATION_SEC.audio;

  useEffect(() => {
    if (hasReachedLimit) {
      finishRecording();
    }
  }, [hasReachedLimit]);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    isStepVisible.current = true;
    const subscription = AppState.addEventListener(
      'change',
      appState => appState === 'background' && finishRecording(),
    );
    return () => {
      isStepVisible.current = false;
      subscription.remove();
      finishRecording();
    };
  }, [isFocused]);

  return {
    elapsedSec,
    isSaving: stopRecordingAction.isPending,
    startRecording: startRecordingAction.execute,
    stopRecording: stopRecordingAction.execute,
  };
}
