import type { Scenario } from '../scenario';

export const POST_SCENARIOS: Scenario[] = [
  {
    name: 'post-owner',
    uid: 'citizen-a',
    async run({ t, press, waitForText, capture }) {
      await press(t('tabs.lostFound'));
      await capture('post-list');
      await press(t('tabs.more'));
      await press(t('threads.blockedUsers'));
      await capture('post-blocked-users');
      await press(t('common.goBack'));
      await press(t('lostFound.myPosts'));
      await press(t('lostFound.status.expired'));
      await capture('post-expired');
      await press(t('common.goBack'));
      await press(t('lostFound.category.wallet'));
      await waitForText(t('lostFound.matchesTitle.lost'));
      await capture('post-matches');
    },
  },
  {
    name: 'post-resolved-thread',
    uid: 'citizen-b',
    async run({ t, press, waitForText, capture }) {
      await press(t('tabs.more'));
      await press(t('threads.title'));
      await waitForText(t('threads.postOutcome.resolved'));
      await capture('post-thread-list');
      await press('Grey cat with a red collar');
      await waitForText(t('threads.postOutcome.resolved'));
      await capture('post-resolved-thread');
    },
  },
];
