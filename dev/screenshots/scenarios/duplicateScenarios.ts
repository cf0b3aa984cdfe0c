import { FLOOD_PRIMARY_ID, FLOOD_SAMPLES } from '../../seed/seedDuplicates';
import type { Scenario } from '../scenario';

const PRIMARY_URL = `jiwar://complaints/${FLOOD_PRIMARY_ID}`;

export const DUPLICATE_SCENARIOS: Scenario[] = [
  {
    name: 'duplicates-linking',
    uid: 'officer-roads',
    async run({ t, page, pressControl, openLink, capture }) {
      await openLink(PRIMARY_URL);
      await capture('duplicates-1-primary');
      await pressControl(t('duplicates.selectAll'));
      await page
        .getByText(t('duplicates.similarTitle'))
        .evaluate(heading => heading.scrollIntoView());
      await capture('duplicates-2-similar');
      await pressControl(t('duplicates.primaryHint'));
      await capture('duplicates-3-list');
      await pressControl(FLOOD_SAMPLES[1].title);
      await capture('duplicates-4-duplicate');
      await pressControl(t('common.moreActions'));
      await pressControl(t('duplicates.unlink'));
      await capture('duplicates-5-unlink');
    },
  },
  {
    name: 'duplicates-sharing',
    uid: 'officer-roads',
    async run({ t, pressControl, openLink, waitForText, capture }) {
      async function discardSheet(): Promise<void> {
        await pressControl(t('common.close'));
        await pressControl(t('common.exitPrompt.unsent.confirm'));
      }

      const shareLabel = t('duplicates.share', { count: 3 });
      await openLink(PRIMARY_URL);
      await pressControl(t('complaints.transition.resolve'));
      await capture('duplicates-6-resolve');
      await pressControl(shareLabel);
      await waitForText(t('duplicates.publicDuplicates', { count: 1 }));
      await capture('duplicates-6-resolve-shared');
      await discardSheet();
      await pressControl(t('officer.reply'));
      await pressControl(shareLabel);
      await capture('duplicates-7-reply');
      await discardSheet();
      await pressControl(t('common.moreActions'));
      await pressControl(t('complaints.transition.reject'));
      await pressControl(t('duplicates.rejectAll', { total: 4 }));
      await capture('duplicates-8-reject');
      await discardSheet();
      await pressControl(t('common.moreActions'));
      await pressControl(t('officer.transfer'));
      await capture('duplicates-9-transfer');
    },
  },
];
