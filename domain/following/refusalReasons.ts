export const FOLLOWING_REFUSAL_REASONS = [
  'complaint-not-overdue',
  'complaint-already-escalated',
] as const;
