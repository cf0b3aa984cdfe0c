import { useState, type ReactNode } from 'react';
import {
  SUPPORT_TICKET_STATUSES,
  type SupportTicketStatus,
} from '../../../domain/supportTickets/supportTicket';
import ChoiceChips from '../../components/ChoiceChips';
import FilterBar from '../../components/FilterBar';
import ScreenLayout from '../../components/layout/ScreenLayout';
import PagedList from '../../components/list/PagedList';
import { usePagedList } from '../../hooks/usePagedList';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createTicketQueueSource } from '../../services/supportTicketService';
import TicketCard from '../supportTickets/TicketCard';

export default function TicketQueueScreen(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const [status, setStatus] = useState<SupportTicketStatus>('open');
  const list = usePagedList(createTicketQueueSource(firebase, status));
  return (
    <ScreenLayout title={t('supportTickets.title')} color="background">
      <FilterBar>
        <ChoiceChips
          options={SUPPORT_TICKET_STATUSES.map(value => ({
            value,
            label: t(`supportTickets.status.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      </FilterBar>
      <PagedList
        list={list}
        ItemComponent={TicketCard}
        emptyState={{
          icon: 'headset-outline',
          title: t('supportTickets.emptyTitle'),
          message: t('supportTickets.emptyQueueMessage'),
        }}
      />
    </ScreenLayout>
  );
}
