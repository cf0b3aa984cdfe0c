import * as z from 'zod';
import { bookAppointmentContract } from '../appointments/contracts';
import { typedDigitsSchema } from '../auth/contracts';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { documentIdSchema } from '../identifiers';
import {
  createSingleLineTextSchema,
  type LengthRange,
} from '../text/textSchema';
import { displayNameSchema } from '../users/user';

export const CANCELLATION_REASON_LENGTH: LengthRange = { min: 3, max: 120 };

export const bookAppointmentForCitizenContract = {
  name: 'bookAppointmentForCitizen',
  allowedRoles: ['officer', 'admin'],
  inputSchema: bookAppointmentContract.inputSchema.extend({
    /** Without it, the appointment has no owner. */
    phone: typedDigitsSchema.nullish(),
    displayName: displayNameSchema,
  }),
  resultSchema: bookAppointmentContract.resultSchema,
} satisfies AuthenticatedCallableContract;

export const cancelAppointmentAsStaffContract = {
  name: 'cancelAppointmentAsStaff',
  allowedRoles: ['officer', 'admin'],
  inputSchema: z.object({
    appointmentId: documentIdSchema,
    /** The slot that was displayed to the staff member. The call is refused if the owner has rescheduled since. */
    slotId: documentIdSchema,
    reason: createSingleLineTextSchema(CANCELLATION_REASON_LENGTH),
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
