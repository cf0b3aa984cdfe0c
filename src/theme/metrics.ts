export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  page: 40,
} as const;

export const radii = {
  control: 4,
  chip: 6,
  tile: 8,
  card: 12,
  panel: 16,
  circle: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  input: 52,
  button: 56,
  appBar: 56,
  tabBar: 60,
  multilineInput: 120,
} as const;

export const iconSizes = {
  metadata: 16,
  field: 20,
  header: 24,
  shortcut: 28,
  emptyState: 48,
} as const;

export const shadows = {
  card: '0 2px 4px rgba(100, 116, 139, 0.08)',
  floating: '0 4px 8px rgba(100, 116, 139, 0.2)',
} as const;
