import { FLOOD_PRIMARY_ID, FLOOD_TITLES } from '../../seed/seedDuplicates';
import type { Scenario } from '../scenario';

const PRIMARY_URL = `jiwar://complaints/${FLOOD_PRIMARY_ID}`;

export const DUPLICATE_SCENARIOS: Scenario[] = [
  {
    name: 'duplicates-linking',
    uid: 'officer-roads',
    async run({ t, page, press, openLink, capture }) {
      await openLink(PRIMARY_URL);
      await capture('duplicates-1-primary');
      await press(t('duplicates.selectAll'));
      await page
        .getByText(t('duplicates.similarTitle'))
        .evaluate(heading => heading.scrollIntoView());
      await capture('duplicates-2-similar');
      await press(t('duplicates.primaryHint'));
      await capture('duplicates-3-list');
      await press(FLOOD_TITLES[1]);
      await capture('duplicates-4-duplicate');
      await press(t('common.moreActions'));
      await press(t('duplicates.unlink'));
      await capture('duplicates-5-unlink');
    },
  },
  {
    name: 'duplicates-sharing',
    uid: 'officer-roads',
    async run({ t, press, openLink, waitForText, capture }) {
      async function discardSheet(): Promise<void> {
        await press(t('common.close'));
        await press(t('common.exitPrompt.unsent.confirm'));
      }

      const shareLabel = t('duplicates.share', { count: 3 });
      await openLink(PRIMARY_URL);
      await press(t('complaints.transition.resolve'));
      await capture('duplicates-6-resolve');
      await press(shareLabel);
      await waitForText(t('duplicates.publicDuplicates', { count: 1 }));
      await capture('duplicates-6-resolve-shared');
      await discardSheet();
      await press(t('officer.reply'));
      await press(shareLabel);
      await capture('duplicates-7-reply');
      await discardSheet();
      await press(t('common.moreActions'));
      await press(t('complaints.transition.reject'));
      await press(t('duplicates.rejectAll', { total: 4 }));
      await capture('duplicates-8-reject');
      await discardSheet();
      await press(t('common.moreActions'));
      await press(t('officer.transfer'));
      await capture('duplicates-9-transfer');
    },
  },
];
