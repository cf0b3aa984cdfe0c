import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { replyTextSchema } from '../complaints/contracts';
import { coordinatesSchema } from '../geography/coordinates';
import { documentIdSchema } from '../identifiers';
import { localDateSchema } from '../localDate';
import { editPreconditionSchema } from '../revision';

export const updateComplaintDetailsContract = {
  name: 'updateComplaintDetails',
  allowedRoles: ['officer'],
  inputSchema: editPreconditionSchema
    .extend({
      complaintId: documentIdSchema,
      categoryId: documentIdSchema.nullish(),
      lat: coordinatesSchema.shape.lat.nullish(),
      lng: coordinatesSchema.shape.lng.nullish(),
      isUrgent: z.boolean().nullish(),
    })
    .refine(
      ({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'),
      { path: ['lng'] },
    ),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const reviseComplaintDueDateContract = {
  name: 'reviseComplaintDueDate',
  allowedRoles: ['officer'],
  inputSchema: editPreconditionSchema.extend({
    complaintId: documentIdSchema,
    revisedDueLocalDate: localDateSchema,
    text: replyTextSchema,
    /** The duplicates always get the date, and with this also the text. */
    isSharedWithGroup: z.boolean().nullish(),
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const getComplaintOwnerPhoneContract = {
  name: 'getComplaintOwnerPhone',
  allowedRoles: ['officer'],
  inputSchema: z.object({ complaintId: documentIdSchema }),
  resultSchema: z.object({ phone: z.string() }),
} satisfies AuthenticatedCallableContract;
