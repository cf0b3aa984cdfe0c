export const RECEPTION_REFUSAL_REASONS = [
  'no-show-too-early',
  'appointment-rescheduled',
] as const;
