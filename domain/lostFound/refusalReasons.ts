export const LOST_FOUND_REFUSAL_REASONS = [
  'post-quota-exceeded',
  'post-not-open',
  'post-not-renewable',
  'future-item-date',
  'own-post',
  'moderation-reason-required',
] as const;
