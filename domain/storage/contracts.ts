import * as z from 'zod';
import {
  emptyInputSchema,
  emptyResultSchema,
  type AuthenticatedCallableContract,
  type PublicCallableContract,
} from '../callableContract';
import { ATTACHMENT_OWNER_TYPES, photoInputSchema } from '../media/attachment';
import { ROLES } from '../users/user';

export const MAX_URL_COUNT_PER_REQUEST = 100;

const mediaUrlSchema = photoInputSchema.shape.url;

export const createUploadContract = {
  name: 'createUpload',
  allowedRoles: ROLES,
  inputSchema: z.object({
    ownerType: z.enum(ATTACHMENT_OWNER_TYPES),
    mimeType: z.string().max(128),
    sizeBytes: z.int().positive(),
  }),
  resultSchema: z.object({
    /** The permanent URL that an attachment stores. */
    url: z.string(),
    uploadUrl: z.string(),
    uploadHeaders: z.record(z.string(), z.string()),
  }),
} satisfies AuthenticatedCallableContract;

export const removeUploadContract = {
  name: 'removeUpload',
  allowedRoles: ROLES,
  isAllowedWhenSuspended: true,
  inputSchema: z.object({ url: mediaUrlSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const resolveMediaUrlsContract = {
  name: 'resolveMediaUrls',
  allowedRoles: 'everyone',
  inputSchema: z.object({
    urls: z.array(mediaUrlSchema).max(MAX_URL_COUNT_PER_REQUEST),
  }),
  resultSchema: z.object({
    /** Keyed by permanent URL. A URL that the caller may not read is omitted. */
    downloadUrls: z.record(z.string(), z.string()),
  }),
} satisfies PublicCallableContract;

export const getMediaAvailabilityContract = {
  name: 'getMediaAvailability',
  allowedRoles: 'everyone',
  inputSchema: emptyInputSchema,
  resultSchema: z.object({ isAvailable: z.boolean() }),
} satisfies PublicCallableContract;
