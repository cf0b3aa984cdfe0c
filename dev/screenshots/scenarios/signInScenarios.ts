import { readSmsCode } from '../../emulators/smsOutbox';
import type { Scenario } from '../scenario';

const NEW_PHONE = '+96892123456';

export const SIGN_IN_SCENARIOS: Scenario[] = [
  {
    name: 'sign-in',
    uid: null,
    hasOnboarded: false,
    async run({ t, press, fill, waitForText, capture }) {
      await capture('sign-in-1-onboarding');
      await press(t('auth.signIn'));
      await fill(t('auth.phone'), '24123456');
      await press(t('auth.sendCode'));
      await capture('sign-in-2-phone');
      await fill(t('auth.phone'), NEW_PHONE);
      await press(t('auth.sendCode'));
      await fill(t('auth.code'), '123');
      await capture('sign-in-3-code');
      await fill(t('auth.code'), (await readSmsCode(NEW_PHONE)) ?? '');
      await waitForText(t('auth.displayNameExplanation'));
      await capture('sign-in-4-name');
    },
  },
  {
    name: 'guest',
    uid: null,
    async run({ t, press, capture }) {
      await press(t('complaints.newComplaint'));
      await capture('guest-prompt');
      await press(t('common.notNow'));
      await press(t('tabs.more'));
      await capture('guest-more');
    },
  },
];
