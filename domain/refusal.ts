import * as z from 'zod';
import { ADMINISTRATION_REFUSAL_REASONS } from './administration/refusalReasons';
import { ANNOUNCEMENT_REFUSAL_REASONS } from './announcements/refusalReasons';
import { APPOINTMENT_REFUSAL_REASONS } from './appointments/refusalReasons';
import { ASSIGNMENT_REFUSAL_REASONS } from './assignments/refusalReasons';
import { AUTH_REFUSAL_REASONS } from './auth/refusalReasons';
import { COMPLAINT_REFUSAL_REASONS } from './complaints/refusalReasons';
import { DUPLICATE_REFUSAL_REASONS } from './duplicates/refusalReasons';
import { FOLLOWING_REFUSAL_REASONS } from './following/refusalReasons';
import { LOST_FOUND_REFUSAL_REASONS } from './lostFound/refusalReasons';
import { createOpenEnumSchema } from './openEnum';
import { RECEPTION_REFUSAL_REASONS } from './reception/refusalReasons';
import { SUPPORT_TICKET_REFUSAL_REASONS } from './supportTickets/refusalReasons';
import { TELEPHONE_REFUSAL_REASONS } from './telephone/refusalReasons';
import { THREAD_REFUSAL_REASONS } from './threads/refusalReasons';

const COMMON_REFUSAL_REASONS = [
  'unauthenticated',
  'permission-denied',
  'account-suspended',
  'invalid-input',
  'not-found',
  'edit-conflict',
  'rate-limited',
  'server-error',
  'service-not-open',
  'outside-service-area',
  'department-unavailable',
  'category-unavailable',
  'invalid-attachment',
  'hidden-photo',
  'upload-expired',
  'upload-failed',
  'upload-quota-exceeded',
  'media-unavailable',
  'video-too-long',
  'video-too-large',
  'video-duration-unknown',
] as const;

export const refusalDetailsSchema = z.object({
  reason: createOpenEnumSchema([
    ...COMMON_REFUSAL_REASONS,
    ...ADMINISTRATION_REFUSAL_REASONS,
    ...ANNOUNCEMENT_REFUSAL_REASONS,
    ...APPOINTMENT_REFUSAL_REASONS,
    ...ASSIGNMENT_REFUSAL_REASONS,
    ...AUTH_REFUSAL_REASONS,
    ...COMPLAINT_REFUSAL_REASONS,
    ...DUPLICATE_REFUSAL_REASONS,
    ...FOLLOWING_REFUSAL_REASONS,
    ...LOST_FOUND_REFUSAL_REASONS,
    ...SUPPORT_TICKET_REFUSAL_REASONS,
    ...RECEPTION_REFUSAL_REASONS,
    ...TELEPHONE_REFUSAL_REASONS,
    ...THREAD_REFUSAL_REASONS,
  ]),
  /** The dotted path of the input field that caused the refusal. */
  field: z.string().optional(),
  /** For a rate limit or quota: when the call can succeed, in ISO 8601. */
  retryAt: z.string().optional(),
  /** For `upload-expired`: the permanent URL of that file. */
  url: z.string().optional(),
  /** For `requestCode` within its cooldown: the age of the caller's code, if it is still valid. */
  codeAgeMs: z.number().optional(),
  /** For `invalid-code`. After 0, only a new code can succeed. */
  remainingAttemptCount: z.number().optional(),
  /** For `invalid-service-area`: what is wrong with it. */
  defect: z
    .enum([
      'malformed',
      'encoding',
      'kml',
      'shapefile',
      'archive',
      'geopackage',
      'topojson',
      'geojson-sequence',
      'esri-json',
      'no-polygon',
      'projected',
      'other-crs',
      'too-large',
      'too-many-parts',
      'too-many-features',
      'center-outside',
    ])
    .optional()
    .catch(undefined),
});

export type RefusalDetails = z.infer<typeof refusalDetailsSchema>;
export type RefusalReason = RefusalDetails['reason'];
export type ServiceAreaDefect = NonNullable<RefusalDetails['defect']>;

/**
 * An expected, typed failure. Handlers throw it, and the app receives it again
 * from the callable's client. `message` never contains a phone number, a code or a
 * user's text.
 */
export class RefusalError extends Error {
  readonly details: RefusalDetails;

  constructor(
    reason: RefusalReason,
    message: string,
    details: Omit<RefusalDetails, 'reason'> = {},
  ) {
    super(message);
    this.name = 'RefusalError';
    this.details = { ...details, reason };
  }
}

export function isRefusal(
  error: unknown,
  reason: RefusalReason,
): error is RefusalError {
  return error instanceof RefusalError && error.details.reason === reason;
}
