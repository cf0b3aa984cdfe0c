import * as z from 'zod';

/** Each kind has its own count for each local date, and the setting `<kind>SmsDailyBudget`. */
export const smsBudgetKindSchema = z.enum(['domestic', 'foreign', 'queued']);

export type SmsBudgetKind = z.infer<typeof smsBudgetKindSchema>;
