export const ASSIGNMENT_REFUSAL_REASONS = [
  'invalid-assignee',
  'already-assigned',
] as const;
