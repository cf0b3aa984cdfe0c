import type { ReactNode } from 'react';
import type { NotificationTopic } from '../../../domain/notifications/notificationPreferences';
import type { Role } from '../../../domain/users/user';
import { useSignedInUser } from '../../hooks/useSession';
import AlertToggle from './AlertToggle';

const TOPICS_BY_ROLE: Record<Role, NotificationTopic[]> = {
  citizen: ['complaints', 'appointments', 'lostFound', 'supportTickets'],
  officer: ['complaints', 'supportTickets'],
  admin: ['supportTickets'],
};

export default function AlertToggles(): ReactNode {
  return TOPICS_BY_ROLE[useSignedInUser().role].map(topic => (
    <AlertToggle key={topic} topic={topic} />
  ));
}
