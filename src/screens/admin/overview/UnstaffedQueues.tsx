import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import SectionHeading from '../../../components/SectionHeading';
import TintedStrip from '../../../components/TintedStrip';
import { useFocusedRemoteValue } from '../../../hooks/useFocusedRemoteValue';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  createOpenCountsSource,
  type StaffingByDepartmentId,
} from '../../../services/overviewService';

interface UnstaffedQueuesProps {
  staffing: StaffingByDepartmentId;
}

/** The open complaints that no officer can see, by department. */
export default function UnstaffedQueues({
  staffing,
}: UnstaffedQueuesProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const { getDepartmentName } = useCatalogueNames();
  const departmentIds = Object.keys(staffing).filter(
    id => staffing[id] !== 'staffed',
  );
  const openCounts = useFocusedRemoteValue(
    createOpenCountsSource(firebase, departmentIds),
    departmentIds.length > 0,
  ).value;
  const queues = Object.entries(openCounts ?? {}).filter(
    ([, count]) => count > 0,
  );
  return (
    queues.length > 0 && (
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
    )
  );
}
