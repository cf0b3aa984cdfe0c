import type { DepartmentIcon } from '../../domain/catalogue/catalogue';
import { useGovernorate } from '../hooks/useGovernorate';
import type { ChipAppearance } from './StatusChip';

export const DEPARTMENT_APPEARANCE: Record<DepartmentIcon, ChipAppearance> = {
  general: { icon: 'business-outline', tone: 'neutral' },
  roads: { icon: 'car-outline', tone: 'neutral' },
  water: { icon: 'water-outline', tone: 'info' },
  lighting: { icon: 'bulb-outline', tone: 'primary' },
  waste: { icon: 'trash-outline', tone: 'accent' },
  parks: { icon: 'leaf-outline', tone: 'success' },
  health: { icon: 'medkit-outline', tone: 'danger' },
  buildings: { icon: 'construct-outline', tone: 'primary' },
  transport: { icon: 'bus-outline', tone: 'info' },
  markets: { icon: 'storefront-outline', tone: 'accent' },
};

/** Returns a function that gives a department's icon and tone, which its categories share. */
export function useDepartmentAppearance(): (
  departmentId: string | null,
) => ChipAppearance {
  const { departments } = useGovernorate();
  return departmentId =>
    DEPARTMENT_APPEARANCE[
      departments.find(({ id }) => id === departmentId)?.icon ?? 'general'
    ];
}
