import type { Scenario } from '../scenario';

export const POST_SCENARIOS: Scenario[] = [
  {
    name: 'post-owner',
    uid: 'citizen-a',
    async run({ t, pressControl, waitForText, capture }) {
      await pressControl(t('tabs.lostFound'));
      await capture('post-list');
      await pressControl(t('tabs.more'));
      await pressControl(t('threads.blockedUsers'));
      await capture('post-blocked-users');
      await pressControl(t('common.goBack'));
      await pressControl(t('lostFound.myPosts'));
      await pressControl(t('lostFound.status.expired'));
      await capture('post-expired');
      await pressControl(t('common.goBack'));
      await pressControl(t('lostFound.category.wallet'));
      await waitForText(t('lostFound.matchesTitle.lost'));
      await capture('post-matches');
    },
  },
  {
    name: 'post-resolved-thread',
    uid: 'citizen-b',
    async run({ t, pressControl, waitForText, capture }) {
      await pressControl(t('tabs.more'));
      await pressControl(t('threads.title'));
      await waitForText(t('threads.postOutcome.resolved'));
      await capture('post-thread-list');
      await pressControl('Grey cat with a red collar');
      await waitForText(t('threads.postOutcome.resolved'));
      await capture('post-resolved-thread');
    },
  },
];
