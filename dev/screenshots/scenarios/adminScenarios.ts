import type { Scenario } from '../scenario';
import { simulateRunningCancellation } from '../simulateRunningCancellation';

export const ADMIN_SCENARIOS: Scenario[] = [
  {
    name: 'admin-queues',
    uid: 'admin',
    async run({ t, press, scrollToEnd, capture }) {
      await capture('admin-overview-1');
      await scrollToEnd();
      await capture('admin-overview-2');
      await press(t('audit.title'));
      await capture('admin-audit-log');
      await press(t('common.goBack'));
      await press(t('tabs.tickets'));
      await capture('admin-tickets');
      await press(t('tabs.moderation'));
      await press(t('moderation.section.posts'));
      await capture('admin-moderation-posts');
      await press(t('moderation.section.complaints'));
      await capture('admin-moderation');
      await press('مخلفات متراكمة');
      await capture('admin-complaint');
    },
  },
  {
    name: 'admin-lists',
    uid: 'admin',
    async run({ t, press, capture }) {
      const lists = [
        {
          name: 'departments',
          title: t('catalogue.departments'),
          addLabel: t('catalogue.addDepartment'),
        },
        {
          name: 'categories',
          title: t('catalogue.categories'),
          addLabel: t('catalogue.addCategory'),
        },
        {
          name: 'services',
          title: t('schedule.services'),
          addLabel: t('schedule.addService'),
        },
        {
          name: 'closures',
          title: t('schedule.closures'),
          addLabel: t('schedule.addClosure'),
        },
        { name: 'staff', title: t('staff.title'), addLabel: t('staff.add') },
      ];
      for (const { name, title, addLabel } of lists) {
        await press(title);
        await capture(`admin-${name}`);
        await press(addLabel);
        await capture(`admin-${name}-form`);
        await press(t('common.goBack'));
        await press(t('common.goBack'));
      }
    },
  },
  {
    name: 'admin-sessions',
    uid: 'admin',
    async run({ t, press, scrollToEnd, capture }) {
      await press(t('staff.title'));
      await capture('admin-staff-actions');
      await press(t('staff.changeRole'));
      await capture('admin-staff-member');
      await press(t('common.goBack'));
      await press(t('common.moreActionsFor', { name: '' }));
      await press(t('staff.signOutDevices'));
      await capture('admin-staff-sign-out');
      await press(t('common.dismiss'));
      await press(t('common.goBack'));
      await press(t('tabs.more'));
      await scrollToEnd();
      await capture('admin-more');
      await press(t('account.signOutOtherDevices'));
      await capture('more-sign-out-other-devices');
    },
  },
  {
    name: 'admin-cancellations',
    uid: 'admin',
    async run({ t, press, waitForText, capture }) {
      await press(t('schedule.cancellations'));
      await waitForText(t('schedule.cancelledCount', { count: 3 }));
      await waitForText(t('schedule.noFailedSms'));
      await capture('admin-cancellations');
      await simulateRunningCancellation();
      await waitForText(t('schedule.failedSms', { count: 3 }));
      await capture('admin-cancellations-running', { waitForIdle: false });
    },
  },
  {
    name: 'admin-settings',
    uid: 'admin',
    async run({ t, page, press, capture }) {
      await press(t('settings.title'));
      await capture('admin-settings-1');
      await page.getByLabel(t('settings.latitude')).scrollIntoViewIfNeeded();
      await capture('admin-settings-2');
    },
  },
];
