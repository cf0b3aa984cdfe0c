import type { Scenario } from '../scenario';

const SYSTEM_NAMES = { ar: 'مركز الاتصال', en: 'Call centre' };

export const API_KEY_SCENARIOS: Scenario[] = [
  {
    name: 'api-keys',
    uid: 'admin',
    async run({ t, language, pressControl, fill, waitForText, capture }) {
      const name = SYSTEM_NAMES[language];
      await pressControl(t('apiKeys.title'));
      await waitForText(t('apiKeys.introduction'));
      await capture('api-keys-1-list');
      await pressControl(t('apiKeys.add'));
      await fill(t('apiKeys.name'), name);
      await pressControl(t('common.department'));
      await pressControl(t('common.wholeGovernorate'));
      await capture('api-keys-2-form');
      await pressControl(t('apiKeys.create'));
      await pressControl(t('apiKeys.copyKey'));
      await capture('api-keys-3-issued');
      await pressControl(t('apiKeys.done'));
      await pressControl(t('common.moreActionsFor', { name }));
      await pressControl(t('apiKeys.revoke'));
      await capture('api-keys-4-revoke');
      await pressControl(t('apiKeys.revoke'));
    },
  },
];
