export const COMPLAINT_REFUSAL_REASONS = [
  'complaint-quota-exceeded',
  'draft-recovered',
  'invalid-transition',
  'stale-status',
  'reply-required',
  'reopen-deadline-exceeded',
  'complaint-closed',
  'complaint-not-open',
  'same-department',
  'own-complaint',
  'too-many-templates',
  'export-too-large',
] as const;
