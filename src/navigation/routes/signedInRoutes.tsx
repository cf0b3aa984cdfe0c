import AppointmentDetailScreen from '../../screens/appointments/AppointmentDetailScreen';
import ComplaintDetailScreen from '../../screens/complaints/ComplaintDetailScreen';
import ComplaintWizardScreen from '../../screens/complaints/wizard/ComplaintWizardScreen';
import InboxScreen from '../../screens/inbox/InboxScreen';
import SupportTicketFormScreen from '../../screens/supportTickets/SupportTicketFormScreen';
import SupportTicketScreen from '../../screens/supportTickets/SupportTicketScreen';
import { AppStack, getRouteId } from '../AppStack';

export const SIGNED_IN_ROUTES = (
  <>
    <AppStack.Screen
      name="AppointmentDetail"
      component={AppointmentDetailScreen}
      getId={getRouteId}
    />
    <AppStack.Screen
      name="ComplaintDetail"
      component={ComplaintDetailScreen}
      getId={getRouteId}
    />
    <AppStack.Screen
      name="ComplaintWizard"
      component={ComplaintWizardScreen}
      getId={getRouteId}
    />
    <AppStack.Screen name="Inbox" component={InboxScreen} />
    <AppStack.Screen
      name="SupportTicket"
      component={SupportTicketScreen}
      getId={getRouteId}
    />
    <AppStack.Screen
      name="SupportTicketForm"
      component={SupportTicketFormScreen}
    />
  </>
);
