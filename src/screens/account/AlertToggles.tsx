import type { ReactNode } from 'react';
import type { NotificationTopic } from '../../../domain/notifications/notificationPreferences';
import type { Role } from '../../../domain/users/user';
import { useSignedInUser } from '../../hooks/useSession';
import { useBookedAppointments } from '../../hooks/useUpcomingAppointments';
import AlertToggle from './AlertToggle';

const TOPICS_BY_ROLE: Record<Role, NotificationTopic[]> = {
  citizen: [
    'complaints',
    'outcomeSms',
    'appointments',
    'lostFound',
    'supportTickets',
  ],
  officer: ['complaints', 'supportTickets'],
  admin: ['complaints', 'supportTickets'],
};

export default function AlertToggles(): ReactNode {
  const { role, isDistrictFollower } = useSignedInUser();
  const topics = new Set(TOPICS_BY_ROLE[role]);
  if (isDistrictFollower) {
    topics.add('serviceNotices');
  }
  const appointments = useBookedAppointments().value ?? [];
  // A staff member keeps the bookings that they made as a citizen.
  if (appointments.length > 0) {
    topics.add('appointments');
  }
  return [...topics].map(topic => <AlertToggle key={topic} topic={topic} />);
}
