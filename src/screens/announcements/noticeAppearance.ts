import type { NoticePhase } from '../../../domain/announcements/serviceNotice';
import type { ChipAppearance } from '../../components/StatusChip';

export const NOTICE_APPEARANCE: Record<NoticePhase, ChipAppearance> = {
  upcoming: { icon: 'calendar', tone: 'info' },
  active: { icon: 'warning', tone: 'primary' },
  ended: { icon: 'checkmark-circle', tone: 'neutral' },
};
