export const ADMINISTRATION_REFUSAL_REASONS = [] as const;
