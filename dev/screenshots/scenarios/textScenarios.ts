import type { Scenario } from '../scenario';

export const TEXT_SCENARIOS: Scenario[] = [
  {
    name: 'text-links',
    uid: null,
    async run({ t, language, pressControl, fill, capture }) {
      await pressControl(t('common.seeAll'));
      await pressControl(
        language === 'ar' ? 'انقطاع مجدول' : 'Planned water outage',
      );
      await capture('text-links');
      await pressControl(t('announcements.openImage'));
      await capture('text-image-viewer');
      await pressControl(t('common.close'));
      await pressControl(t('common.goBack'));
      await pressControl(t('common.goBack'));
      await pressControl(t('tabs.more'));
      await pressControl(t('auth.signIn'));
      await fill(t('auth.phone'), '+٩٦٨ ٩٢٠٠ ٠٠٠١');
      await capture('text-phone-field');
    },
  },
  {
    name: 'text-reply',
    uid: 'citizen-a',
    async run({ page, t, pressControl, fill, waitForText, capture }) {
      await pressControl(t('tabs.complaints'));
      await pressControl('حفرة عميقة أمام مدرسة الخوير');
      await fill(
        t('complaints.writeReply'),
        'رقمي +968 9200 0001 والبيت ٢٤٠٠ ١٢٣٤، وهي نفس الحفرة المذكورة في شكواي C-2027-000123',
      );
      await pressControl(t('common.send'));
      await waitForText(t('complaints.replySent'));
      await capture('text-flash-footer', { waitForIdle: false });
      await page.getByText(/والبيت/).scrollIntoViewIfNeeded();
      await capture('text-numbers');
    },
  },
  {
    name: 'text-flash-tab',
    uid: 'officer-roads',
    async run({ t, pressControl, waitForText, openLink, capture }) {
      await pressControl(t('tabs.announcements'));
      await openLink('jiwar://public-complaints/missing');
      await waitForText(t('common.missingMessage'));
      await capture('text-flash-tab', { waitForIdle: false });
    },
  },
];
