import type { Scenario } from '../scenario';
import { simulateRunningCancellation } from '../simulateRunningCancellation';

export const ADMIN_SCENARIOS: Scenario[] = [
  {
    name: 'admin-queues',
    uid: 'admin',
    async run({ t, pressControl, scrollToEnd, capture }) {
      await capture('admin-overview-1');
      await scrollToEnd();
      await capture('admin-overview-2');
      await pressControl(t('audit.title'));
      await capture('admin-audit-log');
      await pressControl(t('common.goBack'));
      await pressControl(t('tabs.tickets'));
      await capture('admin-tickets');
      await pressControl(t('tabs.moderation'));
      await pressControl(t('moderation.section.posts'));
      await capture('admin-moderation-posts');
      await pressControl(t('moderation.section.complaints'));
      await capture('admin-moderation');
      await pressControl('مخلفات متراكمة');
      await capture('admin-complaint');
    },
  },
  {
    name: 'admin-lists',
    uid: 'admin',
    async run({ t, pressControl, capture }) {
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
        await pressControl(title);
        await capture(`admin-${name}`);
        await pressControl(addLabel);
        await capture(`admin-${name}-form`);
        await pressControl(t('common.goBack'));
        await pressControl(t('common.goBack'));
      }
    },
  },
  {
    name: 'admin-sessions',
    uid: 'admin',
    async run({ t, pressControl, scrollToEnd, capture }) {
      await pressControl(t('staff.title'));
      await capture('admin-staff-actions');
      await pressControl(t('staff.changeRole'));
      await capture('admin-staff-member');
      await pressControl(t('common.goBack'));
      await pressControl(t('common.moreActionsFor', { name: '' }));
      await pressControl(t('staff.signOutDevices'));
      await capture('admin-staff-sign-out');
      await pressControl(t('common.dismiss'));
      await pressControl(t('common.goBack'));
      await pressControl(t('tabs.more'));
      await scrollToEnd();
      await capture('admin-more');
      await pressControl(t('account.signOutOtherDevices'));
      await capture('more-sign-out-other-devices');
    },
  },
  {
    name: 'admin-cancellations',
    uid: 'admin',
    async run({ t, pressControl, waitForText, capture }) {
      await pressControl(t('schedule.cancellations'));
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
    async run({ t, page, pressControl, capture }) {
      await pressControl(t('settings.title'));
      await capture('admin-settings-1');
      await page.getByLabel(t('settings.latitude')).scrollIntoViewIfNeeded();
      await capture('admin-settings-2');
    },
  },
];
