import type { ReactNode } from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import ColleaguesProvider from './ColleaguesProvider';
import ComplaintQueue from './ComplaintQueue';
import QueueToolButtons from './QueueToolButtons';
import { useQueueQuery } from './useQueueQuery';

/** The list behind a count. It starts with the route's view and filters. */
export default function ComplaintQueueScreen({
  route: { params },
}: AppScreenProps<'ComplaintQueue'>): ReactNode {
  const { t } = useLocale();
  const { queueQuery, changeQuery } = useQueueQuery(params);
  return (
    <ScreenLayout
      title={t('tabs.complaints')}
      color="background"
      action={<QueueToolButtons queueQuery={queueQuery} />}
    >
      <ColleaguesProvider departmentId={queueQuery.departmentId}>
        <ComplaintQueue queueQuery={queueQuery} onChange={changeQuery} />
      </ColleaguesProvider>
    </ScreenLayout>
  );
}
