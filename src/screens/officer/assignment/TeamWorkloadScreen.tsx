import type { ReactNode } from 'react';
import { getOfficerDepartmentId } from '../../../../domain/users/user';
import EmptyState from '../../../components/feedback/EmptyState';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import PagedList from '../../../components/list/PagedList';
import { useFocusedRemoteValue } from '../../../hooks/useFocusedRemoteValue';
import { getSinglePageList } from '../../../hooks/usePagedList';
import { useSignedInUser } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createTeamWorkloadSource } from '../../../services/workloadService';
import ColleagueWorkloadRow from './ColleagueWorkloadRow';
import TeamTotalsPanel from './TeamTotalsPanel';

export default function TeamWorkloadScreen(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const user = useSignedInUser();
  const workload = useFocusedRemoteValue(
    createTeamWorkloadSource(firebase, getOfficerDepartmentId(user)),
    user.isSupervisor,
  );
  return (
    <ScreenLayout title={t('assignment.team')} color="background">
      {user.isSupervisor ? (
        <PagedList
          isCompact
          list={getSinglePageList(workload, ({ colleagues }) => colleagues)}
          ItemComponent={ColleagueWorkloadRow}
          header={
            workload.value && (
              <TeamTotalsPanel countByView={workload.value.countByView} />
            )
          }
          emptyState={{
            icon: 'people-outline',
            title: t('staff.emptyTitle'),
            message: t('assignment.noColleagues'),
          }}
        />
      ) : (
        <EmptyState
          icon="ribbon-outline"
          title={t('assignment.supervisorsOnlyTitle')}
          message={t('assignment.supervisorsOnlyMessage')}
        />
      )}
    </ScreenLayout>
  );
}
