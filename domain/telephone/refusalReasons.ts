export const TELEPHONE_REFUSAL_REASONS = [
  'staff-complaint-quota-exceeded',
  'owner-not-detachable',
] as const;
