import { useState, type ReactNode } from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import PagedList from '../../../components/list/PagedList';
import { usePagedList } from '../../../hooks/usePagedList';
import { formatInstant } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  createAuditListSource,
  EMPTY_AUDIT_FILTERS,
} from '../../../services/auditService';
import AuditEntryCard from './AuditEntryCard';
import AuditFilterBar from './AuditFilterBar';

export default function AuditLogScreen({
  route,
}: AppScreenProps<'AuditLog'>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const [filters, setFilters] = useState({
    ...EMPTY_AUDIT_FILTERS,
    personId: route.params?.personId ?? null,
  });
  const list = usePagedList(createAuditListSource(firebase, filters));
  const isFiltered = Object.values(filters).some(Boolean);
  return (
    <ScreenLayout title={t('audit.title')} color="background">
      <AuditFilterBar
        filters={filters}
        loadedEntries={list.value?.items ?? []}
        onChange={setFilters}
      />
      <PagedList
        list={list}
        ItemComponent={AuditEntryCard}
        getSectionTitle={({ createdAt }) =>
          formatInstant(createdAt, 'fullDate', language)
        }
        emptyState={{
          icon: 'receipt-outline',
          title: t(isFiltered ? 'audit.noMatchTitle' : 'audit.emptyTitle'),
          message: t(
            isFiltered ? 'audit.noMatchMessage' : 'audit.emptyMessage',
          ),
        }}
      />
    </ScreenLayout>
  );
}
