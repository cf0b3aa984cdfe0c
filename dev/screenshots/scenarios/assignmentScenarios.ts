import { runWithoutStaff } from '../runWithoutStaff';
import type { Scenario } from '../scenario';

export const ASSIGNMENT_SCENARIOS: Scenario[] = [
  {
    name: 'assignment-supervisor',
    uid: 'supervisor-roads',
    async run({
      t,
      language,
      pressControl,
      waitForText,
      scrollToEnd,
      capture,
    }) {
      await pressControl(t('common.moreActions'));
      await pressControl(t('assignment.team'));
      await capture('assignment-workload');
      await pressControl('منى الحارثية');
      await capture('assignment-workload-list');
      await pressControl(t('common.goBack'));
      await pressControl(t('assignment.view.unassigned'));
      await pressControl('مياه الوادي تقطع طريق العامرات');
      await capture('assignment-urgent');
      await pressControl(t('assignment.assign'));
      await capture('assignment-picker');
      await pressControl('سعيد بن حمد المعولي');
      await waitForText(t('assignment.reassign'));
      await capture('assignment-assigned');
      await scrollToEnd();
      await capture('assignment-timeline');
      await pressControl(t('common.moreActions'));
      await pressControl(t('officer.transfer'));
      await runWithoutStaff('lighting', async () => {
        await pressControl(
          language === 'ar' ? 'إنارة الشوارع' : 'Street Lighting',
        );
        await waitForText(t('assignment.transferAnyway'));
        await capture('assignment-transfer-warning');
      });
    },
  },
  {
    name: 'assignment-admin',
    uid: 'admin',
    async run({ t, pressControl, capture }) {
      await pressControl(t('staff.title'));
      await capture('assignment-staff');
      await pressControl(t('staff.changeRole'));
      await capture('assignment-staff-form');
    },
  },
];
