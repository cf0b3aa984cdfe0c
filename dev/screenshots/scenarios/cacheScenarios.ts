import type { Scenario } from '../scenario';

export const CACHE_SCENARIOS: Scenario[] = [
  {
    name: 'unread-and-offline',
    uid: 'citizen-a',
    async run({ t, page, press, evaluateFakes, capture }) {
      // The button's label changes when the unread count arrives.
      await page.getByLabel(new RegExp(`^${t('inbox.title')}.+`)).waitFor();
      await press(t('inbox.title'));
      await capture('unread-inbox');
      await press(t('common.goBack'));
      await press(t('tabs.lostFound'));
      await capture('unread-lost-found');
      await press(t('tabs.complaints'));
      await capture('offline-1-saved-list');
      await evaluateFakes(fakes => fakes.networkMonitor.setOnline(false));
      await press('C-20');
      await capture('offline-2-detail');
      await press(t('common.goBack'));
      await press(t('tabs.lostFound'));
      await press(t('lostFound.tab.found'));
      await capture('offline-3-nothing-saved');
      await press(t('threads.title'));
      await capture('offline-4-partial-list');
    },
  },
];
