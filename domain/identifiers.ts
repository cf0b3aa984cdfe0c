import * as z from 'zod';

/** One Firestore path segment. Firestore reserves ids that start with `__`. */
export const documentIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

/** Machine-generated text that is stored as sent, so it is limited to printable ASCII. */
export const opaqueStringSchema = z.string().regex(/^[ -~]+$/);

/** A client-generated id that makes a create idempotent for its caller. */
export const requestIdSchema = opaqueStringSchema.max(128);
