import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import type { LengthRange } from '../text/textSchema';

export const API_KEY_NAME_LENGTH: LengthRange = { min: 2, max: 60 };

/** Distinguishes a key from a uid in an `authorId` or `actorId`. */
export const API_KEY_ID_PREFIX = 'api-key-';

/** `apiKeys/{id}`. The document also stores `keyHash`, by which the server finds it. */
export const apiKeySchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Null for all departments. */
  departmentId: z.string().nullable(),
  revokedAt: dateTimeSchema.nullable(),
  createdAt: dateTimeSchema,
});

export type ApiKey = z.infer<typeof apiKeySchema>;

export function isApiKeyId(actorId: string): boolean {
  return actorId.startsWith(API_KEY_ID_PREFIX);
}

export function isDepartmentInScope(
  apiKey: ApiKey,
  departmentId: string,
): boolean {
  return apiKey.departmentId === null || apiKey.departmentId === departmentId;
}
