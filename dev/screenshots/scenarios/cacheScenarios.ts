import type { Scenario } from '../scenario';

export const CACHE_SCENARIOS: Scenario[] = [
  {
    name: 'unread-and-offline',
    uid: 'citizen-a',
    async run({ t, page, pressControl, evaluateFakes, capture }) {
      // The button's label changes when the unread count arrives.
      await page.getByLabel(new RegExp(`^${t('inbox.title')}.+`)).waitFor();
      await pressControl(t('inbox.title'));
      await capture('unread-inbox');
      await pressControl(t('common.goBack'));
      await pressControl(t('tabs.lostFound'));
      await capture('unread-lost-found');
      await pressControl(t('tabs.complaints'));
      await capture('offline-1-saved-list');
      await evaluateFakes(fakes => fakes.networkMonitor.setOnline(false));
      await pressControl('C-20');
      await capture('offline-2-detail');
      await pressControl(t('common.goBack'));
      await pressControl(t('tabs.lostFound'));
      await pressControl(t('lostFound.tab.found'));
      await capture('offline-3-nothing-saved');
      await pressControl(t('threads.title'));
      await capture('offline-4-partial-list');
    },
  },
];
