import type { Route } from 'playwright-core';
import type { Scenario } from '../scenario';

/** Answers in place of the server, so that the data of the concurrent scenarios stays unchanged. */
function refuseFirstTargets(route: Route): Promise<void> {
  const targets: object[] = route.request().postDataJSON().data.targets;
  const refusals = targets
    .slice(0, 2)
    .map(target => ({ ...target, details: { reason: 'stale-status' } }));
  return route.fulfill({
    json: { result: { refusals, isAssigneeAlerted: false } },
  });
}

export const QUEUE_SCENARIOS: Scenario[] = [
  {
    name: 'queue-views',
    uid: 'officer-roads',
    async run({ t, press, fill, waitForText, capture }) {
      await waitForText(/\(\d+\)/);
      await capture('queue-open');
      await press(t('queue.map'));
      await capture('queue-map');
      await press(t('common.goBack'));
      await press(t('queue.filters'));
      await press(t('complaints.status.in_progress'));
      await capture('queue-filters');
      await press(t('queue.showResults'));
      await press(`${t('queue.view.unanswered')} (`);
      await capture('queue-unanswered');
      await press(t('queue.map'));
      await press('حفرة عميقة أمام مدرسة الخوير');
      await capture('queue-map-selected');
      await press(t('common.goBack'));
      await press(t('queue.search'));
      await capture('queue-search-empty');
      await fill(t('queue.searchLabel'), 'حفره');
      await waitForText(/C-/);
      await capture('queue-search');
    },
  },
  {
    name: 'queue-bulk',
    uid: 'officer-roads',
    async run({ page, t, press, fill, waitForText, capture }) {
      await page.route(/\/applyBulkAction$/, refuseFirstTargets);
      await press(t('queue.select'));
      await press('حفرة عميقة أمام مدرسة الخوير');
      await capture('queue-bulk-selection');
      await press(t('queue.selectAll'));
      await press(t('queue.action.receive'));
      await capture('queue-bulk-receive');
      await press(t('common.dismiss'));
      await press(t('queue.action.resolve'));
      await fill(t('officer.resolutionNote'), 'اكتملت إعادة رصف الشارع.');
      await capture('queue-bulk-resolve');
      await press(t('common.confirm'));
      await waitForText(t('queue.refusedText'));
      await capture('queue-bulk-result');
    },
  },
  {
    name: 'queue-small-screen',
    uid: 'officer-roads',
    async run({ page, t, press, waitForText, capture }) {
      await page.setViewportSize({ width: 320, height: 568 });
      await waitForText(/\(\d+\)/);
      await capture('queue-small');
      await press(t('queue.select'));
      await capture('queue-small-selection');
      await press(t('queue.endSelection'));
      await press(`${t('queue.view.urgent')} (`);
      await capture('queue-small-urgent');
    },
  },
  {
    name: 'queue-admin',
    uid: 'admin',
    async run({ t, press, waitForText, capture }) {
      await press(t('tabs.complaints'));
      await waitForText(/\(\d+\)/);
      await capture('queue-admin');
    },
  },
];
