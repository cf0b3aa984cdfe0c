import { DEPARTMENT_APPEARANCE } from '../../../components/departmentAppearance';
import type { ChipAppearance } from '../../../components/StatusChip';
import { useGovernorate } from '../../../hooks/useGovernorate';

/** Returns a function that gives a department's icon and tone, which its categories share. */
export function useDepartmentAppearance(): (
  departmentId: string,
) => ChipAppearance {
  const { departments } = useGovernorate();
  return departmentId =>
    DEPARTMENT_APPEARANCE[
      departments.find(({ id }) => id === departmentId)?.icon ?? 'general'
    ];
}
