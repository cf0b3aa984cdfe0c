import * as z from 'zod';
import {
  emptyResultSchema,
  type PublicCallableContract,
} from '../callableContract';
import { languageSchema } from '../language';

const typedDigitsSchema = z.string().max(64);

export const requestCodeContract = {
  name: 'requestCode',
  allowedRoles: 'everyone',
  inputSchema: z.object({
    phone: typedDigitsSchema,
    language: languageSchema.nullish(),
  }),
  resultSchema: emptyResultSchema,
} satisfies PublicCallableContract;

export const verifyCodeContract = {
  name: 'verifyCode',
  allowedRoles: 'everyone',
  inputSchema: z.object({
    phone: typedDigitsSchema,
    code: typedDigitsSchema,
    language: languageSchema.nullish(),
  }),
  resultSchema: z.object({ token: z.string() }),
} satisfies PublicCallableContract;
