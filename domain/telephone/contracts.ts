import * as z from 'zod';
import { typedDigitsSchema } from '../auth/contracts';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { submitComplaintContract } from '../complaints/contracts';
import { documentIdSchema, requestIdSchema } from '../identifiers';
import { displayNameSchema } from '../users/user';

export const submitComplaintForCitizenContract = {
  name: 'submitComplaintForCitizen',
  allowedRoles: ['officer', 'admin'],
  inputSchema: submitComplaintContract.inputSchema
    .omit({ isPublic: true, sourceComplaintId: true })
    .extend({
      /** Without it, the complaint has no owner. */
      phone: typedDigitsSchema.nullish(),
      displayName: displayNameSchema.nullish(),
    }),
  resultSchema: submitComplaintContract.resultSchema,
} satisfies AuthenticatedCallableContract;

export const detachComplaintOwnerContract = {
  name: 'detachComplaintOwner',
  allowedRoles: ['officer', 'admin'],
  inputSchema: z.object({ complaintId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const attachComplaintOwnerContract = {
  name: 'attachComplaintOwner',
  allowedRoles: ['officer', 'admin'],
  inputSchema: z.object({
    requestId: requestIdSchema,
    complaintId: documentIdSchema,
    phone: typedDigitsSchema,
    displayName: displayNameSchema,
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
