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
    async run({ t, language, press, fill, waitForText, capture, scrollToEnd }) {
      await waitForText(t('announcements.phase.active'));
      await capture('notice-home');
      await scrollToEnd();
      await capture('notice-home-end');
      await press(t('announcements.phase.active'));
      await capture('notice-detail');
      await press(t('common.goBack'));
      await press(t('inbox.title'));
      await capture('notice-inbox');
      await press(t('common.goBack'));
      await press(t('complaints.newComplaint'));
      await press(TEXTS[language].department);
      await press(TEXTS[language].category);
      await fill(
        t('common.description'),
        COMPLAINT_TEXTS[language].description,
      );
      await press(t('common.next'));
      await waitForText(t('announcements.knownProblem'));
      await capture('notice-wizard');
    },
  },
  {
    name: 'notice-slide',
    uid: 'officer-roads',
    async run({ t, press, capture }) {
      await press(t('tabs.announcements'));
      await press(t('announcements.type.service'));
      await capture('notice-slide-without-image');
    },
  },
  {
    name: 'notice-offer',
    uid: 'citizen-b',
    async run({ t, language, press, waitForText, capture, scrollToEnd }) {
      await waitForText(t('announcements.followHint'));
      await scrollToEnd();
      await capture('notice-offer');
      await press(t('announcements.followHint'));
      await press(TEXTS[language].district);
      await capture('notice-offer-sheet');
    },
  },
  {
    name: 'notice-composer',
    uid: 'officer-water',
    async run({ t, language, press, waitForText, capture }) {
      await press(t('tabs.announcements'));
      await capture('notice-list');
      await press(TEXTS[language].district);
      await press(t('common.edit'));
      await press(t('announcements.notifyAgain'));
      await waitForText(t('announcements.followerCount', { count: 1 }));
      await capture('notice-composer');
      await press(t('announcements.preview'));
      await capture('notice-composer-preview');
    },
  },
];
