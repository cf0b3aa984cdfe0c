import * as z from 'zod';
import type { Language } from '../language';

/** Each kind has its own count for each local date, and the setting `<kind>SmsDailyBudget`. */
export const smsBudgetKindSchema = z.enum([
  'domestic',
  'foreign',
  'reserved',
  'queued',
]);

export type SmsBudgetKind = z.infer<typeof smsBudgetKindSchema>;

/** Each completes "the daily limit for". The Arabic names include the preposition, which is a prefix. */
export const SMS_BUDGET_NAMES: Record<
  Language,
  Record<SmsBudgetKind, string>
> = {
  ar: {
    domestic: 'لرموز الأرقام المحلية',
    foreign: 'لرموز الأرقام الدولية',
    reserved: 'لرموز الأجهزة المعروفة',
    queued: 'للرسائل غير رموز التحقق',
  },
  en: {
    domestic: 'codes to domestic numbers',
    foreign: 'codes to foreign numbers',
    reserved: 'codes to known devices',
    queued: 'messages other than codes',
  },
};
