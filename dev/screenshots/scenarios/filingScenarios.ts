import type { Scenario } from '../scenario';

const COMPLAINT_TITLE = 'حفرة عميقة أمام مدرسة الخوير';

export const FILING_SCENARIOS: Scenario[] = [
  {
    name: 'photo-reply-owner',
    uid: 'citizen-a',
    async run({ t, pressControl, scrollToEnd, capture }) {
      await pressControl(t('tabs.complaints'));
      await pressControl(COMPLAINT_TITLE);
      await scrollToEnd();
      await capture('photo-reply-timeline');
      await pressControl(t('media.replyWithPhotos'));
      await pressControl(t('media.camera'));
      await capture('photo-reply-owner');
    },
  },
  {
    name: 'photo-reply-officer',
    uid: 'officer-roads',
    async run({ t, pressControl, capture, evaluateFakes }) {
      await pressControl(COMPLAINT_TITLE);
      await capture('photo-reply-unanswered');
      await pressControl(t('officer.reply'));
      await evaluateFakes(fakes => fakes.mediaStore.setUploadMode('fail'));
      await pressControl(t('media.camera'));
      await capture('photo-reply-officer');
    },
  },
  {
    name: 'category-form',
    uid: 'admin',
    async run({ t, pressControl, fill, scrollToEnd, capture }) {
      await pressControl(t('catalogue.categories'));
      await fill(t('common.search'), 'Burst');
      await pressControl('Burst pipe');
      await capture('category-form-urgency');
      await scrollToEnd();
      await capture('category-form-filing');
    },
  },
];
