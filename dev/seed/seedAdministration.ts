import { subDays } from 'date-fns/subDays';
import { saveDepartment } from '../../functions/src/catalogue/departments';
import type { ServerContext } from '../../functions/src/runtime/context';
import { updateSettings } from '../../functions/src/settings/updateSettings';
import { DEMO_DEPARTMENTS } from './governorate';
import { getTestUser } from './seedGovernorate';

/** Chooses a retention period, and adds audit entries with changed fields. */
export async function seedAdministration(
  context: ServerContext,
): Promise<void> {
  const caller = getTestUser('admin');
  const [{ id: departmentId, ...department }] = DEMO_DEPARTMENTS.slice(-1);
  await saveDepartment(
    { ...context, caller, now: subDays(context.now, 1) },
    { ...department, departmentId, active: false },
  );
  await saveDepartment({ ...context, caller }, { ...department, departmentId });
  await updateSettings({ ...context, caller }, { retentionMonths: 36 });
}
