export const DUPLICATE_REFUSAL_REASONS = [
  'complaint-already-linked',
  'groups-too-large',
  'group-update-pending',
] as const;
