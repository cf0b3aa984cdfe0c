import type { DepartmentIcon } from '../../domain/catalogue/catalogue';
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
