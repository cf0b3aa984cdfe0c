import type { ReactNode } from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import PagedList from '../../../components/list/PagedList';
import { usePagedList } from '../../../hooks/usePagedList';
import { formatInstant } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createAuditListSource } from '../../../services/administrationService';
import AuditEntryCard from './AuditEntryCard';

export default function AuditLogScreen(): ReactNode {
  const { t, language } = useLocale();
  const list = usePagedList(createAuditListSource(useDependencies().firebase));
  return (
    <ScreenLayout title={t('audit.title')} color="background">
      <PagedList
        list={list}
        ItemComponent={AuditEntryCard}
        getSectionTitle={({ createdAt }) =>
          formatInstant(createdAt, 'fullDate', language)
        }
        emptyState={{
          icon: 'receipt-outline',
          title: t('audit.emptyTitle'),
          message: t('audit.emptyMessage'),
        }}
      />
    </ScreenLayout>
  );
}
