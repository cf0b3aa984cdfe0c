import type { ReactNode } from 'react';
import GuestState from '../../components/feedback/GuestState';
import FloatingAddButton from '../../components/FloatingAddButton';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import { useOptionalUser, useRequireSignIn } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import ContactDetails from './ContactDetails';
import OwnTicketList from './OwnTicketList';

export default function TechnicalSupportScreen({
  navigation,
}: AppScreenProps<'TechnicalSupport'>): ReactNode {
  const { t } = useLocale();
  const user = useOptionalUser();
  const requireSignIn = useRequireSignIn();
  const action = {
    label: t('supportTickets.newTicket'),
    onPress: () =>
      requireSignIn(() => navigation.navigate('SupportTicketForm')),
  };
  return (
    <ScreenLayout title={t('supportTickets.title')} color="background">
      {user ? (
        <>
          <OwnTicketList />
          <FloatingAddButton {...action} />
        </>
      ) : (
        <ScrollContent>
          <ContactDetails />
          <GuestState
            message={t('supportTickets.guestMessage')}
            action={action}
          />
        </ScrollContent>
      )}
    </ScreenLayout>
  );
}
