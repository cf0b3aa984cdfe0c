import type { Scenario } from '../scenario';

export const TEXT_SCENARIOS: Scenario[] = [
  {
    name: 'text-links',
    uid: null,
    async run({ t, language, press, fill, capture }) {
      await press(t('common.seeAll'));
      await press(language === 'ar' ? 'انقطاع مجدول' : 'Planned water outage');
      await capture('text-links');
      await press(t('announcements.openImage'));
      await capture('text-image-viewer');
      await press(t('common.close'));
      await press(t('common.goBack'));
      await press(t('common.goBack'));
      await press(t('tabs.more'));
      await press(t('auth.signIn'));
      await fill(t('auth.phone'), '+٩٦٨ ٩٢٠٠ ٠٠٠١');
      await capture('text-phone-field');
    },
  },
  {
    name: 'text-reply',
    uid: 'citizen-a',
    async run({ page, t, press, fill, waitForText, capture }) {
      await press(t('tabs.complaints'));
      await press('حفرة عميقة أمام مدرسة الخوير');
      await fill(
        t('complaints.writeReply'),
        'رقمي +968 9200 0001 والبيت ٢٤٠٠ ١٢٣٤، وهي نفس الحفرة المذكورة في شكواي C-2027-000123',
      );
      await press(t('common.send'));
      await waitForText(t('complaints.replySent'));
      await capture('text-flash-footer', { waitForIdle: false });
      await page.getByText(/والبيت/).scrollIntoViewIfNeeded();
      await capture('text-numbers');
    },
  },
  {
    name: 'text-flash-tab',
    uid: 'officer-roads',
    async run({ t, press, waitForText, openLink, capture }) {
      await press(t('tabs.announcements'));
      await openLink('jiwar://public-complaints/missing');
      await waitForText(t('common.missingMessage'));
      await capture('text-flash-tab', { waitForIdle: false });
    },
  },
];
