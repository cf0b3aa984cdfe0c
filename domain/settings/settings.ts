import * as z from 'zod';
import { DEFAULT_DISTRICT_TERM } from '../districts/district';
import { coordinatesSchema } from '../geography/coordinates';
import type { Language } from '../language';
import { revisionSchema } from '../revision';
import { updatePolicySchema } from './updatePolicy';

/** `settings/public`: everything that is particular to one governorate. */
export const publicSettingsSchema = z.object({
  nameAr: z.string(),
  nameEn: z.string(),
  center: coordinatesSchema,
  /** A GeoJSON Polygon or MultiPolygon as text, because Firestore cannot store nested arrays. */
  serviceArea: z.string(),
  /** The local word for a district, as a label. */
  districtTermAr: z.string().default(DEFAULT_DISTRICT_TERM.nameAr),
  districtTermEn: z.string().default(DEFAULT_DISTRICT_TERM.nameEn),
  /** An IANA name, such as `Asia/Muscat`. */
  timeZone: z.string(),
  /** Weekday indexes; 0 is Sunday. */
  workingDays: z.array(z.number()),
  /** ISO 3166-1 alpha-2. */
  defaultPhoneRegion: z.string(),
  contactPhone: z.string(),
  contactEmail: z.string().nullable().default(null),
  emergencyPhone: z.string(),
  /** Null until an admin chooses one. It is public, because the privacy policy states it. */
  retentionMonths: z.number().nullable().default(null),
  /** The time of the last `finish-restore`, if there was one. */
  restoredAtMs: z.number().optional(),
  ...updatePolicySchema.shape,
  ...revisionSchema.shape,
});

export type PublicSettings = z.infer<typeof publicSettingsSchema>;

export function getDistrictTerm(
  settings: PublicSettings | null,
  language: Language,
): string {
  return language === 'ar'
    ? (settings?.districtTermAr ?? DEFAULT_DISTRICT_TERM.nameAr)
    : (settings?.districtTermEn ?? DEFAULT_DISTRICT_TERM.nameEn);
}

/** `updateSettings` can store a subset. The settings count as absent until they are complete. */
export const completeSettingsSchema = publicSettingsSchema
  .nullable()
  .catch(null);

/** `settings/private`. The defaults apply while the document is absent. */
export const privateSettingsSchema = z.object({
  domesticSmsDailyBudget: z.number().default(2000),
  foreignSmsDailyBudget: z.number().default(100),
  /** Codes for known installations, after one of the budgets above is exhausted. */
  reservedSmsDailyBudget: z.number().default(500),
  /** Every SMS but a sign-in code. */
  queuedSmsDailyBudget: z.number().default(5000),
  /** High, because carrier-grade NAT gives many phones one address. */
  hourlyCodesPerAddress: z.number().default(200),
});

export type PrivateSettings = z.infer<typeof privateSettingsSchema>;
