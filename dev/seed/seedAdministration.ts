import { DAY_MS } from '../../domain/dateTime';
import { saveDepartment } from '../../functions/src/catalogue/departments';
import type { ServerContext } from '../../functions/src/runtime/context';
import { updateSettings } from '../../functions/src/settings/updateSettings';
import { DEMO_DEPARTMENTS } from './governorate';
import { createOfficeContext } from './officeHours';
import { getTestUser } from './seedGovernorate';

/** Chooses a retention period, and adds audit entries with changed fields. */
export async function seedAdministration(
  context: ServerContext,
): Promise<void> {
  const caller = getTestUser('admin');
  const [{ id: departmentId, ...department }] = DEMO_DEPARTMENTS.slice(-1);
  await saveDepartment(createOfficeContext(context, caller, DAY_MS), {
    ...department,
    departmentId,
    active: false,
  });
  const adminContext = createOfficeContext(context, caller);
  await saveDepartment(adminContext, { ...department, departmentId });
  await updateSettings(adminContext, { retentionMonths: 36 });
}
