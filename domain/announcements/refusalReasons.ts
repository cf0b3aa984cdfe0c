export const ANNOUNCEMENT_REFUSAL_REASONS = [
  'english-text-incomplete',
] as const;
