import { runWithoutStaff } from '../runWithoutStaff';
import type { Scenario, ScenarioDriver } from '../scenario';

function scrollToHeading(
  { page }: ScenarioDriver,
  name: string,
): Promise<void> {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate(heading => heading.scrollIntoView());
}

function waitForRows({ page, t }: ScenarioDriver): Promise<void> {
  return page
    .getByText(t('common.loading'))
    .first()
    .waitFor({ state: 'hidden' });
}

export const STATISTICS_SCENARIOS: Scenario[] = [
  {
    name: 'statistics-guest',
    uid: null,
    async run(driver) {
      const { t, pressControl, scrollToEnd, capture } = driver;
      await pressControl(t('tabs.more'));
      await pressControl(t('statistics.title'));
      await capture('statistics-summary');
      await pressControl(t('statistics.metric.onTimeShare'));
      await scrollToHeading(driver, t('statistics.trend'));
      await capture('statistics-charts');
      await scrollToEnd();
      await capture('statistics-definitions');
    },
  },
  {
    name: 'statistics-supervisor',
    uid: 'supervisor-roads',
    async run(driver) {
      const { t, pressControl, capture } = driver;
      await pressControl(t('common.moreActions'));
      await pressControl(t('statistics.title'));
      await capture('statistics-supervisor');
      await pressControl(`${t('statistics.metric.onTimeShare')}:`);
      await driver.waitForText(t('complaints.status.closed'));
      await waitForRows(driver);
      await capture('statistics-list');
      await pressControl(t('common.goBack'));
      await scrollToHeading(driver, t('statistics.age'));
      await capture('statistics-age');
      await pressControl(t('common.category'));
      await scrollToHeading(driver, t('statistics.comparison'));
      await capture('statistics-categories');
      await pressControl(`${t('statistics.metric.unmarked')}:`);
      await driver.waitForText(t('appointments.status.booked'));
      await waitForRows(driver);
      await capture('statistics-attendance-list');
    },
  },
  {
    name: 'statistics-admin',
    uid: 'admin',
    async run({ t, page, language, pressControl, waitForText, capture }) {
      await runWithoutStaff('parks', async () => {
        await page.reload();
        await waitForText(t('oversight.unstaffedQueues'));
        await capture('overview-unstaffed');
      });
      await pressControl(`${t('admin.openTickets')}:`);
      await capture('overview-tickets');
      await pressControl(t('common.goBack'));
      await pressControl(t('catalogue.departments'));
      await pressControl(language === 'ar' ? 'الطرق' : 'Roads');
      await pressControl(t('common.active'));
      await waitForText(t('oversight.deactivation'));
      await capture('overview-deactivation-warning');
    },
  },
];
