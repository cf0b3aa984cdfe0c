import { useFocusedRemoteValue } from '../../../hooks/useFocusedRemoteValue';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  createStaffingSource,
  type StaffingByDepartmentId,
} from '../../../services/overviewService';

/** Includes inactive departments, which can still have open complaints. Empty while it loads. */
export function useStaffing(): StaffingByDepartmentId {
  const { firebase } = useDependencies();
  const departmentIds = useGovernorate().departments.map(({ id }) => id);
  return (
    useFocusedRemoteValue(createStaffingSource(firebase, departmentIds))
      .value ?? {}
  );
}
