import * as z from 'zod';
import { normaliseNumericText } from './normalisation';

/** A short technical value, with Latin digits and without invisible characters. */
export const trimmedTextSchema = z
  .string()
  .max(254)
  .transform(text => normaliseNumericText(text).trim());

/** A number to dial. It can be a landline or a short code. */
export const dialStringSchema = trimmedTextSchema
  .transform(text => text.replace(/[\s().\p{Pd}]/gu, ''))
  .pipe(z.string().regex(/^\+?\d{2,17}$/));

/** Parses blank input as null. */
export const optionalDialStringSchema = trimmedTextSchema
  .nullable()
  .transform(text => text || null)
  .pipe(dialStringSchema.nullable());
