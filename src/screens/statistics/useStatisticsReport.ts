import type { StatisticsReport } from '../../../domain/statistics/statisticsReport';
import type { User } from '../../../domain/users/user';
import { useRemoteValue, type RemoteValue } from '../../hooks/useRemoteValue';
import { useOptionalUser } from '../../hooks/useSession';
import { useDependencies } from '../../platform/DependenciesContext';
import { createStatisticsReportSource } from '../../services/statisticsService';

export interface ReportProps {
  report: StatisticsReport;
}

/** A null `departmentId` is the governorate, whose staff are the admins. */
export function isStaffOfScope(
  user: User | null,
  departmentId: string | null,
): boolean {
  return (
    user?.role === 'admin' ||
    (user?.role === 'officer' && user.departmentId === departmentId)
  );
}

/** Loads the staff report if the viewer can read it, and otherwise the public one. */
export function useStatisticsReport(
  departmentId: string | null,
  monthIndex: number,
): RemoteValue<StatisticsReport | null> {
  const { firebase } = useDependencies();
  const collectionId = isStaffOfScope(useOptionalUser(), departmentId)
    ? 'staffStatistics'
    : 'publicStatistics';
  return useRemoteValue(
    createStatisticsReportSource(
      firebase,
      collectionId,
      departmentId,
      monthIndex,
    ),
  );
}
