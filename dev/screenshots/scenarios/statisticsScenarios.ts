import type { Scenario, ScenarioDriver } from '../scenario';

function scrollToHeading(
  { page }: ScenarioDriver,
  name: string,
): Promise<void> {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate(heading => heading.scrollIntoView());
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
      await capture('statistics-list');
      await press(t('common.goBack'));
      await scrollToHeading(driver, t('statistics.age'));
      await capture('statistics-age');
      await press(t('common.category'));
      await scrollToHeading(driver, t('statistics.comparison'));
      await capture('statistics-categories');
      await press(`${t('statistics.metric.attended')}:`);
      await capture('statistics-attendance-list');
    },
  },
  {
    name: 'statistics-admin',
    uid: 'admin',
    async run({ t, language, press, capture }) {
      await capture('overview-unstaffed');
      await press(`${t('admin.openTickets')}:`);
      await capture('overview-tickets');
      await press(t('common.goBack'));
      await press(t('catalogue.departments'));
      await press(language === 'ar' ? 'الطرق' : 'Roads');
      await press(t('common.active'));
      await capture('overview-deactivation-warning');
    },
  },
];
