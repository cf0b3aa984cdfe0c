import type { Route } from 'playwright-core';
import type { Scenario } from '../scenario';

/** Answers in place of the server, so that the data of the concurrent scenarios stays unchanged. */
function refuseFirstTargets(route: Route): Promise<void> {
  const targets: object[] = route.request().postDataJSON().data.targets;
  const refusals = targets
    .slice(0, 2)
    .map(target => ({ ...target, details: { reason: 'stale-status' } }));
  return route.fulfill({
    json: { result: { refusals } },
  });
}

export const QUEUE_SCENARIOS: Scenario[] = [
  {
    name: 'queue-views',
    uid: 'officer-roads',
    async run({ t, pressControl, fill, waitForText, capture }) {
      await waitForText(/\(\d+\)/);
      await capture('queue-open');
      await pressControl(t('queue.map'));
      await capture('queue-map');
      await pressControl(t('common.goBack'));
      await pressControl(t('queue.filters'));
      await pressControl(t('complaints.status.in_progress'));
      await capture('queue-filters');
      await pressControl(t('queue.showResults'));
      await pressControl(`${t('queue.view.unanswered')} (`);
      await capture('queue-unanswered');
      await pressControl(t('queue.map'));
      await pressControl('حفرة عميقة أمام مدرسة الخوير');
      await capture('queue-map-selected');
      await pressControl(t('common.goBack'));
      await pressControl(t('queue.search'));
      await capture('queue-search-empty');
      await fill(t('queue.searchLabel'), 'حفره');
      await waitForText(/C-/);
      await capture('queue-search');
    },
  },
  {
    name: 'queue-bulk',
    uid: 'officer-roads',
    async run({ page, t, pressControl, fill, waitForText, capture }) {
      await page.route(/\/applyBulkAction$/, refuseFirstTargets);
      await pressControl(t('queue.select'));
      await pressControl('حفرة عميقة أمام مدرسة الخوير');
      await capture('queue-bulk-selection');
      await pressControl(t('queue.selectAll'));
      await pressControl(t('queue.action.receive'));
      await capture('queue-bulk-receive');
      await pressControl(t('common.dismiss'));
      await pressControl(t('queue.action.resolve'));
      await fill(t('officer.resolutionNote'), 'اكتملت إعادة رصف الشارع.');
      await capture('queue-bulk-resolve');
      await pressControl(t('common.confirm'));
      await waitForText(t('queue.refusedText'));
      await capture('queue-bulk-result');
    },
  },
  {
    name: 'queue-small-screen',
    uid: 'officer-roads',
    async run({ page, t, pressControl, waitForText, capture }) {
      await page.setViewportSize({ width: 320, height: 568 });
      await waitForText(/\(\d+\)/);
      await capture('queue-small');
      await pressControl(t('queue.select'));
      await capture('queue-small-selection');
      await pressControl(t('queue.endSelection'));
      await pressControl(`${t('queue.view.urgent')} (`);
      await capture('queue-small-urgent');
    },
  },
  {
    name: 'queue-admin',
    uid: 'admin',
    async run({ t, pressControl, waitForText, capture }) {
      await pressControl(t('tabs.complaints'));
      await waitForText(/\(\d+\)/);
      await capture('queue-admin');
    },
  },
];
