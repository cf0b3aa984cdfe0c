import type { Scenario } from '../scenario';
import { COMPLAINT_TEXTS } from './wizardScenarios';

const TEXTS = {
  ar: { department: 'المياه والصرف الصحي', category: 'تسرب', district: 'بوشر' },
  en: {
    department: 'Water and Wastewater',
    category: 'Water leak',
    district: 'Bawshar',
  },
};

export const NOTICE_SCENARIOS: Scenario[] = [
  {
    name: 'notice-follower',
    uid: 'citizen-a',
    async run({
      t,
      language,
      pressControl,
      fill,
      waitForText,
      capture,
      scrollToEnd,
    }) {
      await waitForText(t('announcements.phase.active'));
      await capture('notice-home');
      await scrollToEnd();
      await capture('notice-home-end');
      await pressControl(t('announcements.phase.active'));
      await capture('notice-detail');
      await pressControl(t('common.goBack'));
      await pressControl(t('inbox.title'));
      await capture('notice-inbox');
      await pressControl(t('common.goBack'));
      await pressControl(t('complaints.newComplaint'));
      await pressControl(TEXTS[language].department);
      await pressControl(TEXTS[language].category);
      await fill(
        t('common.description'),
        COMPLAINT_TEXTS[language].description,
      );
      await pressControl(t('common.next'));
      await waitForText(t('announcements.knownProblem'));
      await capture('notice-wizard');
    },
  },
  {
    name: 'notice-slide',
    uid: 'officer-roads',
    async run({ t, pressControl, capture }) {
      await pressControl(t('tabs.announcements'));
      await pressControl(t('announcements.type.service'));
      await capture('notice-slide-without-image');
    },
  },
  {
    name: 'notice-offer',
    uid: 'citizen-b',
    async run({
      t,
      language,
      pressControl,
      waitForText,
      capture,
      scrollToEnd,
    }) {
      await waitForText(t('announcements.followHint'));
      await scrollToEnd();
      await capture('notice-offer');
      await pressControl(t('announcements.followHint'));
      await pressControl(TEXTS[language].district);
      await capture('notice-offer-sheet');
    },
  },
  {
    name: 'notice-composer',
    uid: 'officer-water',
    async run({ t, language, pressControl, waitForText, capture }) {
      await pressControl(t('tabs.announcements'));
      await capture('notice-list');
      await pressControl(TEXTS[language].district);
      await pressControl(t('common.edit'));
      await pressControl(t('announcements.notifyAgain'));
      await waitForText(t('announcements.followerCount', { count: 1 }));
      await capture('notice-composer');
      await pressControl(t('announcements.preview'));
      await capture('notice-composer-preview');
    },
  },
];
