import { DEMO_PROJECT_ID } from '../../emulators/emulatorConfig';
import { createEmulatorContext } from '../../seed/createEmulatorContext';
import {
  APPEAL_SUBJECT,
  EDITED_POST_TITLE,
  HIDDEN_POST_TITLE,
} from '../../seed/seedModeration';
import type { Scenario } from '../scenario';

const SUSPENSION_REASONS = {
  ar: 'نشر إعلانات تجارية متكررة.',
  en: 'Repeated advertisements in Lost & found.',
};

export const MODERATION_SCENARIOS: Scenario[] = [
  {
    name: 'moderation-cases',
    uid: 'admin',
    async run({ t, pressControl, scrollToEnd, capture }) {
      await pressControl(t('tabs.moderation'));
      await capture('moderation-cases');
      await pressControl('مخلفات متراكمة');
      await capture('moderation-case-complaint');
      await pressControl(t('common.goBack'));
      await pressControl(EDITED_POST_TITLE);
      await capture('moderation-case-edited-1');
      await scrollToEnd();
      await capture('moderation-case-edited-2');
      await pressControl(HIDDEN_POST_TITLE);
      await capture('moderation-case-closed');
      await pressControl(t('moderation.suspendAuthor'));
      await capture('moderation-suspend');
    },
  },
  {
    name: 'moderation-appeal-review',
    uid: 'admin',
    async run({ t, pressControl, capture }) {
      await pressControl(t('tabs.tickets'));
      await pressControl(APPEAL_SUBJECT);
      await capture('moderation-appeal-ticket');
    },
  },
  {
    name: 'moderation-suspended',
    uid: 'citizen-b',
    async run({ t, language, pressControl, waitForText, capture }) {
      const userReference =
        createEmulatorContext(DEMO_PROJECT_ID).firestore.doc('users/citizen-b');
      await userReference.update({
        suspended: true,
        suspensionReason: SUSPENSION_REASONS[language],
      });
      try {
        await waitForText(t('moderation.appeal'));
        await capture('moderation-suspended-home');
        await pressControl(t('moderation.appeal'));
        await capture('moderation-appeal-form');
      } finally {
        await userReference.update({
          suspended: false,
          suspensionReason: null,
        });
      }
    },
  },
];
