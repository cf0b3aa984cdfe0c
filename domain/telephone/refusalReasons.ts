export const TELEPHONE_REFUSAL_REASONS = [
  'staff-complaint-quota-exceeded',
  'owner-not-detachable',
  'owner-not-detached',
  'previous-owner-has-events',
] as const;
