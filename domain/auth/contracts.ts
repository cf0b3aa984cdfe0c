import * as z from 'zod';
import {
  emptyResultSchema,
  type PublicCallableContract,
} from '../callableContract';
import { opaqueStringSchema } from '../identifiers';
import { languageSchema } from '../language';

export const typedDigitsSchema = z.string().max(64);

const codeRequestSchema = z.object({
  phone: typedDigitsSchema,
  language: languageSchema.nullish(),
  /** A random secret of one installation of the app. A code works only with the id that requested it. */
  installationId: opaqueStringSchema.max(128).nullish(),
});

export const requestCodeContract = {
  name: 'requestCode',
  allowedRoles: 'everyone',
  inputSchema: codeRequestSchema,
  resultSchema: emptyResultSchema,
} satisfies PublicCallableContract;

export const verifyCodeContract = {
  name: 'verifyCode',
  allowedRoles: 'everyone',
  inputSchema: codeRequestSchema.extend({ code: typedDigitsSchema }),
  resultSchema: z.object({ token: z.string() }),
} satisfies PublicCallableContract;
