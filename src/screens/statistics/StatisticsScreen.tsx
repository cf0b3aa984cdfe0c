import { useState, type ReactNode } from 'react';
import { listStatisticsMonths } from '../../../domain/statistics/departmentStatistics';
import AppText from '../../components/AppText';
import ChoiceChips from '../../components/ChoiceChips';
import FilterBar from '../../components/FilterBar';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ListHeader from '../../components/list/ListHeader';
import PagedList from '../../components/list/PagedList';
import { usePagedList } from '../../hooks/usePagedList';
import {
  formatCalendarDate,
  formatInstant,
  getDeviceLocalDate,
} from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createStatisticsListSource } from '../../services/statisticsService';
import { getServerTime } from '../../utils/serverClock';
import DepartmentStatisticsCard from './DepartmentStatisticsCard';

export default function StatisticsScreen(): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const months = listStatisticsMonths(getDeviceLocalDate(getServerTime()));
  const [month, setMonth] = useState(months[0]);
  const list = usePagedList(createStatisticsListSource(firebase, month));
  const computedAt = list.value?.items[0]?.computedAt;
  return (
    <ScreenLayout title={t('statistics.title')} color="background">
      <FilterBar>
        <ChoiceChips
          options={months.map(value => ({
            value,
            label: formatCalendarDate(`${value}-01`, 'monthAndYear', language),
          }))}
          value={month}
          onChange={setMonth}
        />
      </FilterBar>
      <PagedList
        list={list}
        ItemComponent={DepartmentStatisticsCard}
        header={
          computedAt && (
            <ListHeader>
              <AppText variant="secondary">
                {t('statistics.method', {
                  date: formatInstant(computedAt, 'date', language),
                })}
              </AppText>
            </ListHeader>
          )
        }
        emptyState={{
          icon: 'stats-chart-outline',
          title: t('statistics.emptyTitle'),
          message: t('statistics.emptyMessage'),
        }}
      />
    </ScreenLayout>
  );
}
