import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import { languageSchema } from '../language';
import {
  notificationPreferencesSchema,
  type NotificationTopic,
} from '../notifications/notificationPreferences';
import { revisionSchema } from '../revision';
import {
  createSingleLineTextSchema,
  type LengthRange,
} from '../text/textSchema';

export const ROLES = ['citizen', 'officer', 'admin'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

/** firestore.rules repeats these bounds. */
const DISPLAY_NAME_LENGTH: LengthRange = { min: 2, max: 60 };
export const displayNameSchema =
  createSingleLineTextSchema(DISPLAY_NAME_LENGTH);

/** `users/{id}`, where `id` is the auth uid. */
export const userSchema = z.object({
  id: z.string(),
  /** Empty until a new account enters its name. */
  displayName: z.string(),
  /** E.164. */
  phone: z.string(),
  role: roleSchema,
  departmentId: z.string().nullable().default(null),
  isSupervisor: z.boolean().default(false),
  /** The districts that an officer covers. Empty means all of them. */
  districtIds: z.array(z.string()).default([]),
  language: languageSchema,
  notificationPreferences: notificationPreferencesSchema.prefault({}),
  /** The districts whose service notices the user receives. Null until they choose or decline. */
  followedDistrictIds: z.array(z.string()).nullable().default(null),
  /** Whether `followedDistrictIds` has an element, as a field that an equality filter can use. */
  isDistrictFollower: z.boolean().default(false),
  pushToken: z.string().nullable().default(null),
  suspended: z.boolean().default(false),
  /** Null unless `suspended`, and for a suspension that is inherited or dates from version 0.1.0. */
  suspensionReason: z.string().nullable().default(null),
  /** Set only for a suspension inherited from the number's deleted account. */
  suspensionEndsAt: dateTimeSchema.nullable().default(null),
  deleted: z.boolean().default(false),
  deletedAt: dateTimeSchema.nullable().default(null),
  /** Sessions that started earlier have ended, except the one that revoked the others. */
  sessionsRevokedAtMs: z.number().default(0),
  exemptSessionStartedAtMs: z.number().nullable().default(null),
  /** Sessions that started earlier last only while the user is a citizen. */
  staffRoleRevokedAtMs: z.number().default(0),
  createdAt: dateTimeSchema,
  // Only a change by `setStaffRole` is a revision.
  ...revisionSchema.shape,
});

export type User = z.infer<typeof userSchema>;

export type RoleAssignment = Pick<User, 'role' | 'departmentId'>;

/** The fields that firestore.rules lets a user write in their own document. */
export type ProfileChanges = Partial<
  Pick<User, 'displayName' | 'language'> &
    Record<`notificationPreferences.${NotificationTopic}`, boolean>
>;

export function getOfficerDepartmentId(officer: User): string {
  if (officer.departmentId === null) {
    throw new Error(
      `uid=${officer.id} with role=${officer.role} has no departmentId`,
    );
  }
  return officer.departmentId;
}

/** Compares the fields that decide what a user may read and write. */
export function hasSameAccess(
  first: RoleAssignment,
  second: RoleAssignment,
): boolean {
  return (
    first.role === second.role && first.departmentId === second.departmentId
  );
}
