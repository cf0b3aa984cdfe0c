import type { ReactNode } from 'react';
import type { Thread } from '../../../domain/threads/thread';
import Row from '../../components/Row';
import StatusChip, { type ChipAppearance } from '../../components/StatusChip';
import { useLocale } from '../../i18n/useLocale';
import { usePostOutcome, type PostOutcome } from './usePostOutcome';

const OUTCOME_APPEARANCE: Record<PostOutcome, ChipAppearance> = {
  resolved: { tone: 'success', icon: 'checkmark-circle' },
  expired: { tone: 'neutral', icon: 'time' },
  hidden: { tone: 'neutral', icon: 'eye-off' },
  deleted: { tone: 'neutral', icon: 'trash' },
};

interface PostOutcomeChipProps {
  thread: Thread;
}

export default function PostOutcomeChip({
  thread,
}: PostOutcomeChipProps): ReactNode {
  const { t } = useLocale();
  const outcome = usePostOutcome(thread);
  return (
    outcome && (
      <Row>
        <StatusChip
          {...OUTCOME_APPEARANCE[outcome]}
          label={t(`threads.postOutcome.${outcome}`)}
        />
      </Row>
    )
  );
}
