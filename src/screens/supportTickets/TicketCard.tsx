import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { SupportTicket } from '../../../domain/supportTickets/supportTicket';
import Card from '../../components/Card';
import type { ListItemProps } from '../../components/list/PagedList';
import MetadataItem from '../../components/MetadataItem';
import Row from '../../components/Row';
import UserText from '../../components/UserText';
import { useViewerRole } from '../../hooks/useSession';
import { formatElapsedTime } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import TicketStatusChip from './TicketStatusChip';

export default function TicketCard({
  item: ticket,
}: ListItemProps<SupportTicket>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const role = useViewerRole();
  return (
    <Card
      onPress={() =>
        navigation.navigate('SupportTicket', { ticketId: ticket.id })
      }
    >
      <UserText variant="title" numberOfLines={2}>
        {ticket.subject}
      </UserText>
      {role === 'admin' && (
        <MetadataItem icon="person-outline" text={ticket.displayName} />
      )}
      <Row isJustified isWrapping>
        <MetadataItem
          icon="time-outline"
          text={formatElapsedTime(ticket.updatedAt, t)}
        />
        <TicketStatusChip status={ticket.status} />
      </Row>
    </Card>
  );
}
