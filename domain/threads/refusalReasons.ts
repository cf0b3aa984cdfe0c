export const THREAD_REFUSAL_REASONS = [
  'message-quota-exceeded',
  'thread-closed',
  'recipient-blocked',
  'recipient-unavailable',
] as const;
