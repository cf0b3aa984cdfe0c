import { DEMO_PROJECT_ID } from '../emulators/emulatorConfig';
import { clearEmulators } from './clearEmulators';
import { createEmulatorContext } from './createEmulatorContext';
import { seedResidents } from './residents';
import { seedComplaints } from './seedComplaints';
import { seedGovernorate } from './seedGovernorate';

/** Replaces the contents of the running emulators with the demo governorate. */
export async function seedDemoData(): Promise<void> {
  const context = createEmulatorContext(DEMO_PROJECT_ID);
  await clearEmulators(DEMO_PROJECT_ID);
  await seedGovernorate(context);
  await seedResidents(context);
  await seedComplaints(context);
}
