import type { Scenario } from '../scenario';

const SYSTEM_NAMES = { ar: 'مركز الاتصال', en: 'Call centre' };

export const API_KEY_SCENARIOS: Scenario[] = [
  {
    name: 'api-keys',
    uid: 'admin',
    async run({ t, language, press, fill, waitForText, capture }) {
      const name = SYSTEM_NAMES[language];
      await press(t('apiKeys.title'));
      await waitForText(t('apiKeys.introduction'));
      await capture('api-keys-1-list');
      await press(t('apiKeys.add'));
      await fill(t('apiKeys.name'), name);
      await press(t('common.department'));
      await press(t('common.wholeGovernorate'));
      await capture('api-keys-2-form');
      await press(t('apiKeys.create'));
      await press(t('apiKeys.copyKey'));
      await capture('api-keys-3-issued');
      await press(t('apiKeys.done'));
      await press(t('common.moreActionsFor', { name }));
      await press(t('apiKeys.revoke'));
      await capture('api-keys-4-revoke');
      await press(t('apiKeys.revoke'));
    },
  },
];
