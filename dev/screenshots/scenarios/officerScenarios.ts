import type { Scenario } from '../scenario';

export const OFFICER_SCENARIOS: Scenario[] = [
  {
    name: 'officer-complaints',
    uid: 'officer-roads',
    async run({ t, press, scrollToEnd, capture }) {
      await capture('officer-queue');
      await press('حفرة عميقة أمام مدرسة الخوير');
      await capture('officer-complaint-1');
      await press(t('complaints.transition.resolve'));
      await capture('officer-resolve');
      await press(t('common.close'));
      await press(t('officer.reply'));
      await capture('officer-reply');
      await press(t('common.close'));
      await press(t('officer.transfer'));
      await capture('officer-transfer');
      await press(t('common.close'));
      await scrollToEnd();
      await capture('officer-complaint-2');
    },
  },
  {
    name: 'officer-tools',
    uid: 'officer-roads',
    async run({ t, press, fill, capture }) {
      await press(t('tabs.appointments'));
      await capture('officer-day');
      await press(t('tabs.more'));
      await press(t('officer.templates'));
      await capture('officer-templates');
      await press(t('common.goBack'));
      await press(t('officer.export'));
      await capture('officer-export');
      await press(t('common.goBack'));
      await press(t('tabs.announcements'));
      await press(t('announcements.compose'));
      await fill(t('announcements.titleAr'), 'صيانة جسر القرم ليلًا');
      await fill(
        t('announcements.bodyAr'),
        'يُغلق مسار واحد من منتصف الليل حتى الخامسة صباحًا.',
      );
      await capture('officer-announcement-form');
      await press(t('announcements.preview'));
      await capture('officer-announcement-preview');
    },
  },
];
