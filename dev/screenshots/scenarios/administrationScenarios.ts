import type { Scenario } from '../scenario';

const SUPERVISOR_NAME = 'ناصر الهنائي';
const ROADS_NAMES = { ar: 'دائرة الطرق', en: 'Roads' };

export const ADMINISTRATION_SCENARIOS: Scenario[] = [
  {
    name: 'administration-audit',
    uid: 'admin',
    async run({ t, pressControl, waitForText, capture }) {
      await pressControl(t('audit.title'));
      await capture('administration-audit-1-log');
      await pressControl(t('audit.filter.person'));
      await waitForText(SUPERVISOR_NAME);
      await capture('administration-audit-2-people');
      await pressControl(t('common.all'));
      await pressControl(t('audit.filter.targetType'));
      await pressControl(t('audit.targetType.slotTemplate'));
      await capture('administration-audit-3-filtered');
    },
  },
  {
    name: 'administration-role',
    uid: 'admin',
    async run({ t, language, pressControl, fill, waitForText, capture }) {
      await pressControl(t('staff.title'));
      await pressControl(t('staff.add'));
      await fill(t('auth.phone'), '92000021');
      await pressControl(t('common.department'));
      await pressControl(ROADS_NAMES[language]);
      await pressControl(t('common.save'));
      await waitForText(t('staff.confirmTitle'));
      await capture('administration-role');
    },
  },
  {
    name: 'administration-icons',
    uid: 'admin',
    async run({ t, pressControl, capture }) {
      await pressControl(t('catalogue.departments'));
      await pressControl(t('catalogue.addDepartment'));
      await pressControl(t('catalogue.icon'));
      await capture('administration-icons');
    },
  },
  {
    name: 'administration-time-zone',
    uid: 'admin',
    async run({ t, pressControl, waitForText, capture }) {
      await pressControl(t('settings.title'));
      await waitForText(t('settings.timeZoneLocked'));
      await capture('administration-time-zone');
    },
  },
  {
    name: 'personal-data-retention',
    uid: 'admin',
    async run({ t, pressControl, waitForText, capture }) {
      await pressControl(t('personalData.retentionTitle'));
      await pressControl(t('personalData.monthCount', { count: 6 }));
      await capture('personal-data-retention-1-form');
      await pressControl(t('common.save'));
      await waitForText(t('personalData.confirmTitle'));
      await capture('personal-data-retention-2-confirmation');
    },
  },
  {
    name: 'personal-data-account',
    uid: 'citizen-a',
    async run({ t, pressControl, capture }) {
      await pressControl(t('tabs.more'));
      await pressControl(t('personalData.export'));
      await capture('personal-data-export');
      await pressControl(t('common.dismiss'));
      await pressControl(t('account.delete'));
      await capture('personal-data-deletion');
    },
  },
];
