import { useFocusedRemoteValue } from '../../../hooks/useFocusedRemoteValue';
import { useGovernorate } from '../../../hooks/useGovernorate';
import type { RemoteValue } from '../../../hooks/useRemoteValue';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  createStaffingSource,
  type StaffingByDepartmentId,
} from '../../../services/overviewService';

/** Includes inactive departments, which can still have open complaints. */
export function useStaffing(): RemoteValue<StaffingByDepartmentId> {
  const { firebase } = useDependencies();
  const departmentIds = useGovernorate().departments.map(({ id }) => id);
  return useFocusedRemoteValue(createStaffingSource(firebase, departmentIds));
}
