import type { Scenario } from '../scenario';

export const ASSIGNMENT_SCENARIOS: Scenario[] = [
  {
    name: 'assignment-supervisor',
    uid: 'supervisor-roads',
    async run({ t, language, press, waitForText, scrollToEnd, capture }) {
      await press(t('common.moreActions'));
      await press(t('assignment.team'));
      await capture('assignment-workload');
      await press('منى الحارثية');
      await capture('assignment-workload-list');
      await press(t('common.goBack'));
      await press(t('assignment.view.unassigned'));
      await press('مياه الوادي تقطع طريق العامرات');
      await capture('assignment-urgent');
      await press(t('assignment.assign'));
      await capture('assignment-picker');
      await press('سعيد بن حمد المعولي');
      await waitForText(t('assignment.reassign'));
      await capture('assignment-assigned');
      await scrollToEnd();
      await capture('assignment-timeline');
      await press(t('common.moreActions'));
      await press(t('officer.transfer'));
      await press(language === 'ar' ? 'إنارة الشوارع' : 'Street Lighting');
      await waitForText(t('assignment.transferAnyway'));
      await capture('assignment-transfer-warning');
    },
  },
  {
    name: 'assignment-admin',
    uid: 'admin',
    async run({ t, press, capture }) {
      await press(t('staff.title'));
      await capture('assignment-staff');
      await press(t('staff.changeRole'));
      await capture('assignment-staff-form');
    },
  },
];
