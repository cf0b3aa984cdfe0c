import { createAnnouncementFunctions } from './announcements/createAnnouncementFunctions';
import { createAppointmentFunctions } from './appointments/createAppointmentFunctions';
import { createAuthFunctions } from './auth/createAuthFunctions';
import { createComplaintFunctions } from './complaints/createComplaintFunctions';
import { createLostFoundFunctions } from './lostFound/createLostFoundFunctions';
import type { ServerDependencies } from './runtime/serverDependencies';
import { createSupportTicketFunctions } from './supportTickets/createSupportTicketFunctions';

export function createFunctions(dependencies: ServerDependencies) {
  return {
    ...createAnnouncementFunctions(dependencies),
    ...createAppointmentFunctions(dependencies),
    ...createAuthFunctions(dependencies),
    ...createComplaintFunctions(dependencies),
    ...createLostFoundFunctions(dependencies),
    ...createSupportTicketFunctions(dependencies),
  };
}
