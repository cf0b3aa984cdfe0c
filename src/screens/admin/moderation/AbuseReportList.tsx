import type { ReactNode } from 'react';
import PagedList from '../../../components/list/PagedList';
import { usePagedList } from '../../../hooks/usePagedList';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createAbuseReportListSource } from '../../../services/moderationService';
import AbuseReportCard from './AbuseReportCard';

export default function AbuseReportList(): ReactNode {
  const { t } = useLocale();
  const list = usePagedList(
    createAbuseReportListSource(useDependencies().firebase),
  );
  return (
    <PagedList
      list={list}
      ItemComponent={AbuseReportCard}
      emptyState={{
        icon: 'shield-checkmark-outline',
        title: t('moderation.noReportsTitle'),
        message: t('moderation.noReportsMessage'),
      }}
    />
  );
}
