import { createAnnouncementFunctions } from './announcements/createAnnouncementFunctions';
import { createAppointmentFunctions } from './appointments/createAppointmentFunctions';
import { createAuthFunctions } from './auth/createAuthFunctions';
import { createCatalogueFunctions } from './catalogue/createCatalogueFunctions';
import { createComplaintFunctions } from './complaints/createComplaintFunctions';
import { createLostFoundFunctions } from './lostFound/createLostFoundFunctions';
import { createModerationFunctions } from './moderation/createModerationFunctions';
import { createNotificationFunctions } from './notifications/createNotificationFunctions';
import { createOfficerToolFunctions } from './officerTools/createOfficerToolFunctions';
import type { ServerDependencies } from './runtime/serverDependencies';
import { createSettingsFunctions } from './settings/createSettingsFunctions';
import { createStatisticsFunctions } from './statistics/createStatisticsFunctions';
import { createSupportTicketFunctions } from './supportTickets/createSupportTicketFunctions';
import { createThreadFunctions } from './threads/createThreadFunctions';
import { createUserFunctions } from './users/createUserFunctions';

export function createFunctions(dependencies: ServerDependencies) {
  return {
    ...createAnnouncementFunctions(dependencies),
    ...createAppointmentFunctions(dependencies),
    ...createAuthFunctions(dependencies),
    ...createCatalogueFunctions(dependencies),
    ...createComplaintFunctions(dependencies),
    ...createLostFoundFunctions(dependencies),
    ...createModerationFunctions(dependencies),
    ...createNotificationFunctions(dependencies),
    ...createOfficerToolFunctions(dependencies),
    ...createSettingsFunctions(dependencies),
    ...createStatisticsFunctions(dependencies),
    ...createSupportTicketFunctions(dependencies),
    ...createThreadFunctions(dependencies),
    ...createUserFunctions(dependencies),
  };
}
