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
    async run({ t, press, scrollToEnd, capture }) {
      await press(t('tabs.moderation'));
      await capture('moderation-cases');
      await press('مخلفات متراكمة');
      await capture('moderation-case-complaint');
      await press(t('common.goBack'));
      await press(EDITED_POST_TITLE);
      await capture('moderation-case-edited-1');
      await scrollToEnd();
      await capture('moderation-case-edited-2');
      await press(HIDDEN_POST_TITLE);
      await capture('moderation-case-closed');
      await press(t('moderation.suspendAuthor'));
      await capture('moderation-suspend');
    },
  },
  {
    name: 'moderation-appeal-review',
    uid: 'admin',
    async run({ t, press, capture }) {
      await press(t('tabs.tickets'));
      await press(APPEAL_SUBJECT);
      await capture('moderation-appeal-ticket');
    },
  },
  {
    name: 'moderation-suspended',
    uid: 'citizen-b',
    async run({ t, language, press, waitForText, capture }) {
      const userReference =
        createEmulatorContext(DEMO_PROJECT_ID).firestore.doc('users/citizen-b');
      await userReference.update({
        suspended: true,
        suspensionReason: SUSPENSION_REASONS[language],
      });
      try {
        await waitForText(t('moderation.appeal'));
        await capture('moderation-suspended-home');
        await press(t('moderation.appeal'));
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
