import { formatNotificationText } from '../../../domain/notifications/notificationText';
import { recordSignIn } from '../../../functions/src/auth/knownInstallations';
import { addNotification } from '../../../functions/src/notifications/addNotification';
import { DEMO_PROJECT_ID } from '../../emulators/emulatorConfig';
import { readSmsCode } from '../../emulators/smsOutbox';
import { createEmulatorContext } from '../../seed/createEmulatorContext';
import { getTestUser } from '../../seed/seedGovernorate';
import type { Scenario } from '../scenario';

const NEW_PHONE = '+96892123456';

async function seedAdminAlerts(): Promise<void> {
  const context = createEmulatorContext(DEMO_PROJECT_ID);
  const officer = getTestUser('officer-water');
  await recordSignIn(
    context,
    { phone: officer.phone, installationId: null },
    officer,
  );
  const batch = context.firestore.batch();
  for (const kind of ['sms_budget_low', 'sms_budget_exhausted'] as const) {
    addNotification(context, batch, getTestUser('admin'), {
      kind,
      targetId: 'settings',
      parameters: { budgetKind: 'domestic' },
    });
  }
  await batch.commit();
}

export const SIGN_IN_SCENARIOS: Scenario[] = [
  {
    name: 'sign-in',
    uid: null,
    hasOnboarded: false,
    async run({ t, pressControl, fill, waitForText, capture }) {
      await capture('sign-in-1-onboarding');
      await pressControl(t('auth.signIn'));
      await fill(t('auth.phone'), '24123456');
      await pressControl(t('auth.sendCode'));
      await capture('sign-in-2-phone');
      await fill(t('auth.phone'), NEW_PHONE);
      await pressControl(t('auth.sendCode'));
      await fill(t('auth.code'), '123');
      await capture('sign-in-3-code');
      await fill(t('auth.code'), (await readSmsCode(NEW_PHONE)) ?? '');
      await waitForText(t('auth.displayNameExplanation'));
      await capture('sign-in-4-name');
    },
  },
  {
    name: 'sign-in-errors',
    uid: null,
    hasOnboarded: false,
    async run({ t, pressControl, fill, waitForText, capture }) {
      await pressControl(t('auth.signIn'));
      await fill(t('auth.phone'), '+96892123457');
      await pressControl(t('auth.sendCode'));
      for (const code of ['000001', '000002', '000003', '000004']) {
        await fill(t('auth.code'), code);
        await waitForText(t('refusals.invalid-code'));
      }
      await capture('sign-in-incorrect-code');
      await fill(t('auth.code'), '000005');
      await waitForText(t('auth.newCodeRequired'));
      await capture('sign-in-exhausted-code');
    },
  },
  {
    name: 'sign-in-admin-alerts',
    uid: 'admin',
    async run({ t, page, language, pressControl, capture }) {
      await seedAdminAlerts();
      // The button's name gains the unread count meanwhile.
      await page.getByRole('button', { name: t('inbox.title') }).click();
      await capture('sign-in-admin-alerts');
      await pressControl(
        formatNotificationText('sms_budget_exhausted', {}, language).title,
      );
      await page
        .getByLabel(t('settings.addressLimit'))
        .scrollIntoViewIfNeeded();
      await capture('sign-in-admin-limits');
    },
  },
  {
    name: 'guest',
    uid: null,
    async run({ t, pressControl, capture }) {
      await pressControl(t('complaints.newComplaint'));
      await capture('guest-prompt');
      await pressControl(t('common.notNow'));
      await pressControl(t('tabs.more'));
      await capture('guest-more');
    },
  },
];
