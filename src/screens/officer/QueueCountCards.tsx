import type { ReactNode } from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import { useLocale } from '../../i18n/useLocale';
import type {
  QueueCounts,
  QueueStatusFilter,
} from '../../services/complaintQueueService';

const COUNT_CARDS = [
  { status: 'open', icon: 'file-tray-full', tone: 'primary' },
  { status: 'submitted', icon: 'paper-plane', tone: 'info' },
  { status: 'overdue', icon: 'alarm', tone: 'danger' },
] as const;

interface QueueCountCardsProps {
  counts: QueueCounts | undefined;
  onSelect(status: QueueStatusFilter): void;
}

export default function QueueCountCards({
  counts,
  onSelect,
}: QueueCountCardsProps): ReactNode {
  const { t } = useLocale();
  return (
    <Row>
      {COUNT_CARDS.map(({ status, icon, tone }) => (
        <Card key={status} isFlexible onPress={() => onSelect(status)}>
          <Row isWrapping>
            <IconTile icon={icon} tone={tone} size={30} />
            <AppText variant="headline">{counts?.[status] ?? '–'}</AppText>
          </Row>
          <AppText variant="caption">{t(`officer.filter.${status}`)}</AppText>
        </Card>
      ))}
    </Row>
  );
}
