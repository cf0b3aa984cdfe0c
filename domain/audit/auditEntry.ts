import * as z from 'zod';
import { weeklyPeriodSchema } from '../appointments/slotTemplate';
import { dateTimeSchema } from '../dateTime';
import { bilingualNameSchema } from '../language';
import { createOpenEnumSchema } from '../openEnum';

export const AUDIT_ACTIONS = [
  'created',
  'updated',
  'deleted',
  'hidden',
  'restored',
  'photo_hidden',
  'photo_restored',
  'role_changed',
  'sessions_revoked',
  'signed_in',
  'suspended',
  'unsuspended',
  'dismissed',
  'transferred',
  'filed_by_staff',
  'booked_by_staff',
  'cancelled_by_staff',
  'owner_detached',
  'owner_attached',
  'exported',
  'phone_viewed',
  'revoked',
  'update_posted',
] as const;

export const AUDIT_TARGET_TYPES = [
  'settings',
  'district',
  'department',
  'category',
  'service',
  'slotTemplate',
  'officeClosure',
  'appointment',
  'user',
  'complaint',
  'complaintExport',
  'lostFoundPost',
  'message',
  'abuseReport',
  'announcement',
  'apiKey',
] as const;

export const auditValueSchema = z.union([
  z.string(),
  z.number(),
  z.boolean(),
  z.null(),
  z.array(z.union([z.string(), z.number()])),
]);

export type AuditValue = z.infer<typeof auditValueSchema>;

const fieldChangeSchema = z.object({
  field: z.string(),
  /** Null for a long or structured value. */
  values: z
    .object({ previous: auditValueSchema, next: auditValueSchema })
    .nullable()
    .catch(null),
});

export type FieldChange = z.infer<typeof fieldChangeSchema>;

/** `auditLog/{id}`. It never holds a citizen's name or an account's phone number. */
export const auditEntrySchema = z.object({
  id: z.string(),
  /** Null for the operator script. */
  actorId: z.string().nullable(),
  /** The staff member's name at the time, which outlasts their account. */
  actorName: z.string().nullable().default(null),
  action: createOpenEnumSchema(AUDIT_ACTIONS),
  targetType: createOpenEnumSchema(AUDIT_TARGET_TYPES),
  targetId: z.string(),
  /** The target's name or title at the time. A complaint has `details.refNo` instead. */
  targetName: bilingualNameSchema.nullable().default(null),
  /** The account whose deletion erases `targetName`. */
  targetOwnerId: z.string().nullable().default(null),
  changes: z.array(fieldChangeSchema).default([]),
  /** Present for a change of opening hours. */
  periodChanges: z
    .object({
      removed: z.array(weeklyPeriodSchema),
      added: z.array(weeklyPeriodSchema),
    })
    .optional(),
  details: z.record(
    z.string(),
    z.union([z.string(), z.number(), z.boolean(), z.null()]).catch(null),
  ),
  createdAt: dateTimeSchema,
});

export type AuditEntry = z.infer<typeof auditEntrySchema>;
