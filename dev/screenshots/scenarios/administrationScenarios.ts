import type { Scenario } from '../scenario';

const SUPERVISOR_NAME = 'ناصر الهنائي';
const ROADS_NAMES = { ar: 'دائرة الطرق', en: 'Roads' };

export const ADMINISTRATION_SCENARIOS: Scenario[] = [
  {
    name: 'administration-audit',
    uid: 'admin',
    async run({ t, press, waitForText, capture }) {
      await press(t('audit.title'));
      await capture('administration-audit-1-log');
      await press(t('audit.filter.person'));
      await waitForText(SUPERVISOR_NAME);
      await capture('administration-audit-2-people');
      await press(t('common.all'));
      await press(t('audit.filter.targetType'));
      await press(t('audit.targetType.slotTemplate'));
      await capture('administration-audit-3-filtered');
    },
  },
  {
    name: 'administration-role',
    uid: 'admin',
    async run({ t, language, press, fill, waitForText, capture }) {
      await press(t('staff.title'));
      await press(t('staff.add'));
      await fill(t('auth.phone'), '92000021');
      await press(t('common.department'));
      await press(ROADS_NAMES[language]);
      await press(t('common.save'));
      await waitForText(t('staff.confirmTitle'));
      await capture('administration-role');
    },
  },
  {
    name: 'administration-icons',
    uid: 'admin',
    async run({ t, press, capture }) {
      await press(t('catalogue.departments'));
      await press(t('catalogue.addDepartment'));
      await press(t('catalogue.icon'));
      await capture('administration-icons');
    },
  },
  {
    name: 'administration-time-zone',
    uid: 'admin',
    async run({ t, press, waitForText, capture }) {
      await press(t('settings.title'));
      await press(t('settings.timeZone'));
      await waitForText(/GMT/);
      await capture('administration-time-zone');
    },
  },
  {
    name: 'personal-data-retention',
    uid: 'admin',
    async run({ t, press, waitForText, capture }) {
      await press(t('personalData.retentionTitle'));
      await press(t('personalData.monthCount', { count: 6 }));
      await capture('personal-data-retention-1-form');
      await press(t('common.save'));
      await waitForText(t('personalData.confirmTitle'));
      await capture('personal-data-retention-2-confirmation');
    },
  },
  {
    name: 'personal-data-account',
    uid: 'citizen-a',
    async run({ t, press, capture }) {
      await press(t('tabs.more'));
      await press(t('personalData.export'));
      await capture('personal-data-export');
      await press(t('common.dismiss'));
      await press(t('account.delete'));
      await capture('personal-data-deletion');
    },
  },
];
