export const SUPPORT_TICKET_REFUSAL_REASONS = [
  'ticket-quota-exceeded',
  'ticket-closed',
  'ticket-not-editable',
] as const;
