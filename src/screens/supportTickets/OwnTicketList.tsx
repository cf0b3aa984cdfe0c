import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import ListHeader from '../../components/list/ListHeader';
import PagedList from '../../components/list/PagedList';
import SectionHeading from '../../components/SectionHeading';
import { usePagedList } from '../../hooks/usePagedList';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createOwnTicketListSource } from '../../services/supportTicketService';
import ContactDetails from './ContactDetails';
import TicketCard from './TicketCard';

export default function OwnTicketList(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const list = usePagedList(
    createOwnTicketListSource(firebase, useSignedInUser().id),
  );
  const action = {
    label: t('supportTickets.newTicket'),
    onPress: () => navigation.navigate('SupportTicketForm'),
  };
  const header = (
    <ListHeader>
      <ContactDetails />
      <SectionHeading title={t('supportTickets.myTickets')} />
    </ListHeader>
  );
  return (
    <PagedList
      list={list}
      ItemComponent={TicketCard}
      header={header}
      emptyState={{
        icon: 'headset-outline',
        title: t('supportTickets.emptyTitle'),
        message: t('supportTickets.emptyMessage'),
        action,
      }}
    />
  );
}
