import { randomInt } from 'node:crypto';
import {
  COMPLAINT_QUOTA,
  COMPLAINT_SUPPORT_QUOTA,
  TICKET_QUOTA,
} from '../../../domain/quotas';
import type { User } from '../../../domain/users/user';
import { getUsageReference } from '../../../functions/src/rateLimits/rateLimit';
import { DEMO_PROJECT_ID } from '../../emulators/emulatorConfig';
import { createEmulatorContext } from '../../seed/createEmulatorContext';
import { buildUser, seedAccount } from '../../seed/seedGovernorate';
import type { Scenario } from '../scenario';

/** Scenarios run concurrently, so each run restricts an account of its own. */
async function seedCitizenWithExhaustedQuotas(): Promise<User> {
  const context = createEmulatorContext(DEMO_PROJECT_ID);
  const suffix = randomInt(100_000, 1_000_000);
  const account = {
    uid: `restricted-${suffix}`,
    phone: `+96893${suffix}`,
    displayName: 'خالد الريامي',
    role: 'citizen',
    departmentId: null,
  } as const;
  await seedAccount(context, account);
  const caller = buildUser(account);
  for (const quota of [
    COMPLAINT_QUOTA,
    COMPLAINT_SUPPORT_QUOTA,
    TICKET_QUOTA,
  ]) {
    await getUsageReference({ ...context, caller }, quota).set({
      userId: caller.id,
      limitName: quota.name,
      usedAt: Array(quota.maxCount).fill(context.now),
      expiresAt: context.now,
    });
  }
  return caller;
}

export const REFUSAL_SCENARIOS: Scenario[] = [
  {
    name: 'refusal-edit-conflict',
    uid: 'admin',
    async run({ t, pressControl, fill, waitForText, capture }) {
      const { firestore } = createEmulatorContext(DEMO_PROJECT_ID);
      const reference = firestore.collection('departments').doc();
      const suffix = String(randomInt(1000, 10_000));
      await reference.create({
        nameAr: `الأسواق ${suffix}`,
        nameEn: `Markets ${suffix}`,
        active: false,
      });
      await pressControl(t('catalogue.departments'));
      await fill(t('common.search'), suffix);
      await pressControl(suffix);
      await fill(t('common.nameEn'), 'Souqs');
      await reference.update({ nameEn: 'Public markets', revision: 1 });
      await waitForText(t('editConflict.changed.message'));
      await capture('refusal-edit-changed');
      await pressControl(t('editConflict.changed.action'));
      await capture('refusal-edit-merged');
      await reference.delete();
      await waitForText(t('editConflict.deleted.message'));
      await capture('refusal-edit-deleted');
    },
  },
  {
    name: 'refusal-restrictions',
    uid: null,
    async run({ page, language, t, pressControl, waitForText, capture }) {
      const { id } = await seedCitizenWithExhaustedQuotas();
      const userReference = createEmulatorContext(
        DEMO_PROJECT_ID,
      ).firestore.doc(`users/${id}`);
      await userReference.update({ language });
      await page.goto(new URL(`?uid=${id}`, page.url()).href);
      await waitForText('خالد');
      await pressControl(t('complaints.newComplaint'));
      await waitForText(/24/);
      await capture('refusal-complaint-quota');
      await page
        .getByRole('button', { name: /^(Public Health|الشؤون الصحية)$/ })
        .dblclick({ delay: 60 });
      await waitForText(t('wizard.categoryHeading'));
      await capture('refusal-double-tap');
      await pressControl(t('wizard.saveAndClose'));
      await pressControl(t('tabs.complaints'));
      await pressControl(t('complaints.section.public'));
      await waitForText(/50 (times|تأييدًا)/);
      await capture('refusal-complaint-support-quota');
      await pressControl(t('tabs.more'));
      await pressControl(t('supportTickets.title'));
      await pressControl(t('supportTickets.newTicket'));
      await waitForText(t('validation.restrictedTitle'));
      await capture('refusal-ticket-quota');
      await userReference.update({ suspended: true });
      await pressControl(t('common.goBack'));
      await pressControl(t('common.goBack'));
      await pressControl(t('auth.displayName'));
      await capture('refusal-suspended-sheet');
    },
  },
  {
    name: 'refusal-personal-items',
    uid: 'officer-roads',
    async run({ t, pressControl, capture }) {
      await pressControl(t('tabs.more'));
      await pressControl(t('personalItems.title'));
      await capture('personal-items');
    },
  },
];
