import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import SectionHeading from '../../../components/SectionHeading';
import TintedStrip from '../../../components/TintedStrip';
import { useFocusedRemoteValue } from '../../../hooks/useFocusedRemoteValue';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import type { RemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  createOpenCountsSource,
  type StaffingByDepartmentId,
} from '../../../services/overviewService';
import LoadFailureNotice from './LoadFailureNotice';

interface UnstaffedQueuesProps {
  remoteStaffing: RemoteValue<StaffingByDepartmentId>;
}

/** The open complaints that no officer can see, by department. */
export default function UnstaffedQueues({
  remoteStaffing,
}: UnstaffedQueuesProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const { getDepartmentName } = useCatalogueNames();
  const staffing = remoteStaffing.value ?? {};
  const departmentIds = Object.keys(staffing).filter(
    id => staffing[id] !== 'staffed',
  );
  const openCounts = useFocusedRemoteValue(
    createOpenCountsSource(firebase, departmentIds),
    departmentIds.length > 0,
  );
  const queues = Object.entries(openCounts.value ?? {}).filter(
    ([, count]) => count > 0,
  );
  if (queues.length === 0) {
    return (
      <LoadFailureNotice
        remoteValue={remoteStaffing.error ? remoteStaffing : openCounts}
        text={t('oversight.staffingUnavailable')}
      />
    );
  }
  return (
    <Column gap="sm">
      <SectionHeading title={t('oversight.unstaffedQueues')} />
      {queues.map(([departmentId, count]) => (
        <TintedStrip
          key={departmentId}
          icon="eye-off-outline"
          tone="danger"
          onPress={() =>
            navigation.navigate('ComplaintQueue', { departmentId })
          }
        >
          <AppText variant="label">
            {t('oversight.openCount', {
              department: getDepartmentName(departmentId),
              count,
            })}
          </AppText>
          <AppText variant="secondary">
            {t(
              staffing[departmentId] === 'unstaffed'
                ? 'oversight.unstaffed'
                : 'oversight.notSignedIn',
            )}
          </AppText>
        </TintedStrip>
      ))}
    </Column>
  );
}
