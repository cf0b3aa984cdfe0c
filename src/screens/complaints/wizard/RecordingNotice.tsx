import type { ReactNode } from 'react';
import { MAX_DURATION_SEC } from '../../../../domain/media/attachment';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import InlineNotice from '../../../components/feedback/InlineNotice';
import { formatDuration } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import type { VoiceRecorder } from './useVoiceRecorder';

interface RecordingNoticeProps {
  recorder: VoiceRecorder;
}

/** Renders nothing while `recorder` is idle. */
export default function RecordingNotice({
  recorder: { elapsedSec, stopRecording },
}: RecordingNoticeProps): ReactNode {
  const { t } = useLocale();
  return (
    elapsedSec !== null && (
      <InlineNotice
        tone="primary"
        icon="radio-button-on"
        text={t('media.recording', {
          progress: isolateLeftToRight(
            `${formatDuration(elapsedSec)} / ${formatDuration(MAX_DURATION_SEC.audio)}`,
          ),
        })}
        actions={[{ label: t('media.stopRecording'), onPress: stopRecording }]}
      />
    )
  );
}
