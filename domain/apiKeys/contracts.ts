import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { documentIdSchema, requestIdSchema } from '../identifiers';
import { createSingleLineTextSchema } from '../text/textSchema';
import { API_KEY_NAME_LENGTH } from './apiKey';

export const apiKeyFormSchema = z.object({
  name: createSingleLineTextSchema(API_KEY_NAME_LENGTH),
  departmentId: documentIdSchema.nullable(),
});

const issuedApiKeySchema = z.object({
  apiKeyId: z.string(),
  /** The secret. The server stores only its hash. */
  apiKey: z.string(),
  endpointUrl: z.string(),
});

export type IssuedApiKey = z.infer<typeof issuedApiKeySchema>;

export const createApiKeyContract = {
  name: 'createApiKey',
  allowedRoles: ['admin'],
  inputSchema: apiKeyFormSchema.extend({
    departmentId: documentIdSchema.nullable().default(null),
    requestId: requestIdSchema.nullish(),
  }),
  resultSchema: issuedApiKeySchema,
} satisfies AuthenticatedCallableContract;

export const revokeApiKeyContract = {
  name: 'revokeApiKey',
  allowedRoles: ['admin'],
  inputSchema: z.object({ apiKeyId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
