import type { Scenario } from '../scenario';

const COMPLAINT_TITLE = 'حفرة عميقة أمام مدرسة الخوير';

export const FILING_SCENARIOS: Scenario[] = [
  {
    name: 'photo-reply-owner',
    uid: 'citizen-a',
    async run({ t, press, scrollToEnd, capture }) {
      await press(t('tabs.complaints'));
      await press(COMPLAINT_TITLE);
      await scrollToEnd();
      await capture('photo-reply-timeline');
      await press(t('media.replyWithPhotos'));
      await press(t('media.camera'));
      await capture('photo-reply-owner');
    },
  },
  {
    name: 'photo-reply-officer',
    uid: 'officer-roads',
    async run({ t, press, capture, evaluateFakes }) {
      await press(COMPLAINT_TITLE);
      await capture('photo-reply-unanswered');
      await press(t('officer.reply'));
      await evaluateFakes(fakes => fakes.mediaStore.setUploadMode('fail'));
      await press(t('media.camera'));
      await capture('photo-reply-officer');
    },
  },
  {
    name: 'category-form',
    uid: 'admin',
    async run({ t, press, fill, scrollToEnd, capture }) {
      await press(t('catalogue.categories'));
      await fill(t('common.search'), 'Burst');
      await press('Burst pipe');
      await capture('category-form-urgency');
      await scrollToEnd();
      await capture('category-form-filing');
    },
  },
];
