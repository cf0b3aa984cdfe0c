import { isSupportedCountry } from 'libphonenumber-js/max';
import * as z from 'zod';
import {
  emptyInputSchema,
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { bilingualNameShape } from '../catalogue/contracts';
import { coordinatesSchema } from '../geography/coordinates';
import { bilingualNameSchema } from '../language';
import { retentionMonthsSchema } from '../personalData/retention';
import { editPreconditionSchema } from '../revision';
import { dialStringSchema, trimmedTextSchema } from '../text/dialString';
import { removeInvisibleCharacters } from '../text/normalisation';
import {
  createSingleLineTextSchema,
  type LengthRange,
} from '../text/textSchema';
import {
  normaliseVersion,
  STORE_URL_PATTERN,
  VERSION_PATTERN,
} from './updatePolicy';

const DISTRICT_TERM_LENGTH: LengthRange = { min: 2, max: 30 };
const MAX_SMS_DAILY_BUDGET = 1_000_000;

const minimumVersionSchema = trimmedTextSchema
  .nullable()
  .transform(text => (text ? normaliseVersion(text) : null))
  .refine(version => version === null || VERSION_PATTERN.test(version), {
    params: { reason: 'invalid-app-version' },
  });

/** The scheme can be omitted, as a browser's address bar does. */
const storeUrlSchema = z
  .string()
  .max(2000)
  .transform(text => removeInvisibleCharacters(text).trim())
  .nullable()
  .transform(text =>
    text ? text.replace(/^(https:\/\/)?/i, 'https://') : null,
  )
  .refine(url => url === null || STORE_URL_PATTERN.test(url), {
    params: { reason: 'invalid-store-url' },
  });

export const settingsInputSchema = z.object({
  ...bilingualNameShape,
  center: coordinatesSchema,
  /** GeoJSON text. `importServiceArea` validates it. */
  serviceArea: z.string(),
  districtTermAr: createSingleLineTextSchema(DISTRICT_TERM_LENGTH),
  districtTermEn: createSingleLineTextSchema(DISTRICT_TERM_LENGTH),
  /** Only the server can validate it, because Hermes has no time zone data. */
  timeZone: trimmedTextSchema.pipe(z.string().min(1)),
  workingDays: z.array(z.int().min(0).max(6)).min(1).max(7),
  defaultPhoneRegion: trimmedTextSchema
    .transform(text => text.toUpperCase())
    .refine((region): boolean => isSupportedCountry(region), {
      params: { reason: 'invalid-phone-region' },
    }),
  contactPhone: dialStringSchema,
  contactEmail: trimmedTextSchema
    .transform(text => text || null)
    .pipe(z.email().nullable())
    .nullable(),
  emergencyPhone: dialStringSchema,
  minimumAppVersion: minimumVersionSchema,
  androidStoreUrl: storeUrlSchema,
  iosStoreUrl: storeUrlSchema,
  domesticSmsDailyBudget: z.int().min(1).max(MAX_SMS_DAILY_BUDGET),
  foreignSmsDailyBudget: z.int().min(0).max(MAX_SMS_DAILY_BUDGET),
  reservedSmsDailyBudget: z.int().min(1).max(MAX_SMS_DAILY_BUDGET),
  queuedSmsDailyBudget: z.int().min(1).max(MAX_SMS_DAILY_BUDGET),
  hourlyCodesPerAddress: z.int().min(1).max(MAX_SMS_DAILY_BUDGET),
});

/** The retention period has a form of its own. */
const settingsChangesSchema = settingsInputSchema
  .extend({ retentionMonths: retentionMonthsSchema.nullable() })
  .partial();

export const updateSettingsContract = {
  name: 'updateSettings',
  allowedRoles: ['admin'],
  inputSchema: settingsChangesSchema
    .extend(editPreconditionSchema.shape)
    .refine(input =>
      Object.keys(input).some(key => key in settingsChangesSchema.shape),
    ),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

const timeZoneOptionSchema = bilingualNameSchema.extend({
  /** The IANA name. */
  id: z.string(),
  /** The current offset, such as `GMT+04:00`. */
  offset: z.string(),
});

export type TimeZoneOption = z.infer<typeof timeZoneOptionSchema>;

/** The server supplies the list, because Hermes has no `Intl.supportedValuesOf`. */
export const listTimeZonesContract = {
  name: 'listTimeZones',
  allowedRoles: ['admin'],
  inputSchema: emptyInputSchema,
  resultSchema: z.object({ timeZones: z.array(timeZoneOptionSchema) }),
} satisfies AuthenticatedCallableContract;
