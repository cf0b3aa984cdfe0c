export const AUTH_REFUSAL_REASONS = [
  'invalid-phone',
  'invalid-code',
  'sms-unavailable',
] as const;
