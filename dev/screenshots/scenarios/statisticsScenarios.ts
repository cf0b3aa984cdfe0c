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
      const { t, press, scrollToEnd, capture } = driver;
      await press(t('tabs.more'));
      await press(t('statistics.title'));
      await capture('statistics-summary');
      await press(t('statistics.metric.onTimeShare'));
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
      const { t, press, capture } = driver;
      await press(t('common.moreActions'));
      await press(t('statistics.title'));
      await capture('statistics-supervisor');
      await press(`${t('statistics.metric.onTimeShare')}:`);
      await driver.waitForText(t('complaints.status.closed'));
      await waitForRows(driver);
      await capture('statistics-list');
      await press(t('common.goBack'));
      await scrollToHeading(driver, t('statistics.age'));
      await capture('statistics-age');
      await press(t('common.category'));
      await scrollToHeading(driver, t('statistics.comparison'));
      await capture('statistics-categories');
      await press(`${t('statistics.metric.unmarked')}:`);
      await driver.waitForText(t('appointments.status.booked'));
      await waitForRows(driver);
      await capture('statistics-attendance-list');
    },
  },
  {
    name: 'statistics-admin',
    uid: 'admin',
    async run({ t, language, press, waitForText, capture }) {
      await waitForText(t('oversight.unstaffedQueues'));
      await capture('overview-unstaffed');
      await press(`${t('admin.openTickets')}:`);
      await capture('overview-tickets');
      await press(t('common.goBack'));
      await press(t('catalogue.departments'));
      await press(language === 'ar' ? 'الطرق' : 'Roads');
      await press(t('common.active'));
      await waitForText(t('oversight.deactivation'));
      await capture('overview-deactivation-warning');
    },
  },
];
