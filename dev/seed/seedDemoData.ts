import { DEMO_PROJECT_ID } from '../emulators/emulatorConfig';
import { clearEmulators } from './clearEmulators';
import { createEmulatorContext } from './createEmulatorContext';
import { FULL_CATALOGUE } from './fullCatalogue';
import { seedResidents } from './residents';
import { seedAdministration } from './seedAdministration';
import { seedAnnouncements } from './seedAnnouncements';
import { seedApiKeys } from './seedApiKeys';
import { seedAppointments } from './seedAppointments';
import { ASSIGNMENT_SUBMISSIONS, seedAssignments } from './seedAssignments';
import { SAMPLE_SUBMISSIONS, seedComplaints } from './seedComplaints';
import { seedDistricts } from './seedDistricts';
import { seedDuplicates } from './seedDuplicates';
import { FIELD_WORK_SUBMISSION, seedFieldWork } from './seedFieldWork';
import { seedFollowing, SUPPORTED_SUBMISSIONS } from './seedFollowing';
import { seedGovernorate } from './seedGovernorate';
import { seedLostFound } from './seedLostFound';
import { seedModeration } from './seedModeration';
import { QUEUE_SUBMISSIONS, seedQueue } from './seedQueue';
import { seedReception } from './seedReception';
import { seedServiceNotices } from './seedServiceNotices';
import { seedStatistics } from './seedStatistics';
import { seedSubmissions } from './seedSubmissions';
import { seedSupportTickets } from './seedSupportTickets';
import { seedStaff } from './staff';
import { STAFF_SUBMISSIONS } from './staffSubmissions';

/** Replaces the contents of the running emulators with the demo governorate. */
export async function seedDemoData(): Promise<void> {
  const context = createEmulatorContext(DEMO_PROJECT_ID);
  await clearEmulators(DEMO_PROJECT_ID);
  await seedGovernorate(context, FULL_CATALOGUE);
  await seedDistricts(context);
  await Promise.all([seedResidents(context), seedStaff(context)]);
  await seedSubmissions(context, [
    ...SAMPLE_SUBMISSIONS,
    ...QUEUE_SUBMISSIONS,
    ...ASSIGNMENT_SUBMISSIONS,
    ...SUPPORTED_SUBMISSIONS,
    ...STAFF_SUBMISSIONS,
    FIELD_WORK_SUBMISSION,
  ]);
  await seedComplaints(context);
  await seedQueue(context);
  await seedAssignments(context);
  await seedFieldWork(context);
  await seedDuplicates(context);
  await seedAppointments(context);
  await seedReception(context);
  await seedAnnouncements(context);
  await seedServiceNotices(context);
  await seedLostFound(context);
  await seedSupportTickets(context);
  await seedModeration(context);
  await seedFollowing(context);
  await seedApiKeys(context);
  await seedStatistics(context);
  await seedAdministration(context);
}
