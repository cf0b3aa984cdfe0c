export const ANNOUNCEMENT_REFUSAL_REASONS = [
  'english-text-incomplete',
  'district-deleted',
  'notice-period-reversed',
  'notice-period-ended',
  'too-many-notice-districts',
  'too-many-followed-districts',
] as const;
