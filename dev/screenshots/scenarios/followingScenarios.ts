import { formatNotificationText } from '../../../domain/notifications/notificationText';
import type { Scenario } from '../scenario';

export const FOLLOWING_SCENARIOS: Scenario[] = [
  {
    name: 'following-overdue',
    uid: 'citizen-a',
    async run({ t, pressControl, capture, scrollToEnd, waitForText }) {
      await pressControl(t('tabs.complaints'));
      await capture('following-1-list');
      await pressControl('حفرة عميقة أمام مدرسة الخوير');
      await waitForText(t('following.escalation.offer'));
      await capture('following-2-overdue');
      await pressControl(t('following.escalation.action'));
      await capture('following-4-escalation');
      await pressControl(t('common.close'));
      await scrollToEnd();
      await capture('following-3-overdue-end');
      await pressControl(t('common.moreActions'));
      await capture('following-5-menu');
    },
  },
  {
    name: 'following-outcomes',
    uid: 'citizen-a',
    async run({ t, page, pressControl, capture }) {
      await pressControl(t('tabs.complaints'));
      for (const status of ['resolved', 'rejected'] as const) {
        const statusName = t(`complaints.status.${status}`);
        await pressControl(statusName);
        await capture(`following-6-${status}-list`);
        await page.getByRole('button', { name: statusName }).last().click();
        await capture(`following-6-${status}`);
        await pressControl(t('common.goBack'));
      }
    },
  },
  {
    name: 'following-supported',
    uid: 'citizen-a',
    async run({ t, pressControl, capture, waitForText }) {
      await pressControl(t('tabs.complaints'));
      await pressControl(t('following.supported.filter'));
      await waitForText(t('following.supported.unpublishedMessage'));
      await capture('following-7-supported');
      await pressControl(t('following.supported.unpublishedMessage'));
      await waitForText(t('following.supported.unpublishedTitle'));
      await capture('following-8-unpublished');
    },
  },
  {
    name: 'following-summary',
    uid: 'supervisor-roads',
    async run({ t, language, page, pressControl, capture, waitForText }) {
      const { title } = formatNotificationText(
        'supervised_complaints_overdue',
        {},
        language,
      );
      await page.getByRole('button', { name: t('inbox.title') }).click();
      await waitForText(title);
      await capture('following-9-inbox');
      await pressControl(title);
      await capture('following-9-summary');
    },
  },
];
