import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { SECOND_MS } from '../../../../domain/dateTime';
import { MAX_DURATION_SEC } from '../../../../domain/media/attachment';
import type { CapturePermissions } from '../../../components/attachments/useCapturePermissions';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../platform/DependenciesContext';
import type { PreparedMedia } from '../../../services/media/prepareMedia';

interface VoiceRecorder {
  /** Null while not recording. */
  elapsedSec: number | null;
  startRecording(): void;
  stopRecording(): void;
}

/** A recording also ends, and is kept, at the duration limit, in the background and when the step closes. */
export function useVoiceRecorder(
  { requestCapturePermission }: CapturePermissions,
  onRecorded: (recording: PreparedMedia) => Promise<void>,
): VoiceRecorder {
  const { audioRecorder } = useDependencies();
  const [elapsedSec, setElapsedSec] = useState<number | null>(null);

  const starting = useAsyncAction(async () => {
    if (await requestCapturePermission('microphone')) {
      await audioRecorder.startRecording(elapsedMs =>
        setElapsedSec(Math.floor(elapsedMs / SECOND_MS)),
      );
      setElapsedSec(0);
    }
  });

  const stopping = useAsyncAction(async () => {
    if (elapsedSec === null) {
      return;
    }
    const file = await audioRecorder
      .stopRecording()
      .finally(() => setElapsedSec(null));
    await onRecorded({
      kind: 'audio',
      file,
      thumbnail: null,
      durationSec: Math.min(Math.max(elapsedSec, 1), MAX_DURATION_SEC.audio),
    });
  });

  const finishRecording = useEffectEvent(stopping.execute);
  const hasReachedLimit =
    elapsedSec !== null && elapsedSec >= MAX_DURATION_SEC.audio;

  useEffect(() => {
    if (hasReachedLimit) {
      finishRecording();
    }
  }, [hasReachedLimit]);

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      appState => appState === 'background' && finishRecording(),
    );
    return () => {
      subscription.remove();
      finishRecording();
    };
  }, []);

  return {
    elapsedSec,
    startRecording: starting.execute,
    stopRecording: stopping.execute,
  };
}
