import { useMemo, useState, type ReactNode } from 'react';
import InlineNotice from '../../../components/feedback/InlineNotice';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ListHeader from '../../../components/list/ListHeader';
import PagedList from '../../../components/list/PagedList';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useSignedInUser } from '../../../hooks/useSession';
import { formatInstant } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createOverdueSummarySource } from '../../../services/followingService';
import { LIST_PAGE_SIZE } from '../../../services/sources/listSource';
import ColleaguesProvider from '../queue/ColleaguesProvider';
import RemoteQueueRow from '../queue/RemoteQueueRow';

/** Lists exactly the complaints that the inbox item counted, each in its current state. */
export default function OverdueSummaryScreen({
  route,
}: AppScreenProps<'OverdueSummary'>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const { departmentId } = useSignedInUser();
  const remoteSummary = useRemoteValue(
    createOverdueSummarySource(firebase, route.params.summaryId),
  );
  const summary = remoteSummary.value;
  // Each row reads its complaint, so rows are added a page at a time.
  const [rowCount, setRowCount] = useState(LIST_PAGE_SIZE);
  const items = useMemo(
    () => summary?.complaintIds.map(id => ({ id })) ?? [],
    [summary],
  );
  const hasMore = rowCount < items.length;

  function loadNextPage(): void {
    if (hasMore) {
      setRowCount(rowCount + LIST_PAGE_SIZE);
    }
  }

  return (
    <ScreenLayout title={t('following.overdueSummary.title')}>
      <ColleaguesProvider departmentId={departmentId}>
        <PagedList
          isCompact
          list={{
            ...remoteSummary,
            value:
              summary === undefined
                ? undefined
                : { items: items.slice(0, rowCount), hasMore },
            loadNextPage,
          }}
          ItemComponent={RemoteQueueRow}
          header={
            summary && (
              <ListHeader>
                <InlineNotice
                  tone="neutral"
                  icon="alarm-outline"
                  text={t(`following.overdueSummary.${summary.scope}`, {
                    date: formatInstant(summary.createdAt, 'date', language),
                  })}
                />
              </ListHeader>
            )
          }
          emptyState={{
            icon: 'eye-off-outline',
            title: t('common.missingTitle'),
            message: t('common.missingMessage'),
          }}
        />
      </ColleaguesProvider>
    </ScreenLayout>
  );
}
