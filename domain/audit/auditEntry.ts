import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import { bilingualNameSchema } from '../language';
import { createOpenEnumSchema } from '../openEnum';

const AUDIT_ACTIONS = [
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
  'exported',
  'phone_viewed',
] as const;

const AUDIT_TARGET_TYPES = [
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
] as const;

/** `auditLog/{id}`. It never holds a person's name, a phone number or a resident's text. */
export const auditEntrySchema = z.object({
  id: z.string(),
  /** Null for the operator script. */
  actorId: z.string().nullable(),
  action: createOpenEnumSchema(AUDIT_ACTIONS),
  targetType: createOpenEnumSchema(AUDIT_TARGET_TYPES),
  targetId: z.string(),
  /** The name of a department, category or service when the entry was written. */
  targetName: bilingualNameSchema.nullable().default(null),
  details: z.record(
    z.string(),
    z.union([z.string(), z.number(), z.boolean(), z.null()]).catch(null),
  ),
  createdAt: dateTimeSchema,
});

export type AuditEntry = z.infer<typeof auditEntrySchema>;
