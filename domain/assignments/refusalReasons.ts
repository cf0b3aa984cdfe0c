export const ASSIGNMENT_REFUSAL_REASONS = [
  'invalid-assignee',
  'already-assigned',
  'department-unstaffed',
] as const;
