import * as z from 'zod';
import {
  emptyInputSchema,
  emptyResultSchema,
  type AuthenticatedCallableContract,
  type PublicCallableContract,
} from '../callableContract';
import { documentIdSchema, requestIdSchema } from '../identifiers';
import { bilingualTextSchema } from '../language';
import { ROLES } from '../users/user';
import { appointmentStatusSchema, hijriDateSchema } from './appointment';
import { officeTodaySchema } from './officeToday';
import { serviceIdSchema } from './service';

const availableSlotSchema = z.object({
  slotId: z.string(),
  /** ISO 8601. */
  start: z.string(),
  localDate: z.string(),
  localTime: z.string(),
});

export type AvailableSlot = z.infer<typeof availableSlotSchema>;

const bookingDaySchema = z.object({
  localDate: z.string(),
  hijriDate: hijriDateSchema,
  /** `ended` means that the last slot of today has started. */
  status: z.enum(['available', 'full', 'closed', 'ended']),
  /** Null unless an office closure covers the day. */
  closureReason: bilingualTextSchema.nullable(),
});

export type BookingDay = z.infer<typeof bookingDaySchema>;

const bookingResultSchema = z.object({
  appointmentId: z.string(),
  code: z.string(),
});

export type BookingResult = z.infer<typeof bookingResultSchema>;

export const listAvailableSlotsContract = {
  name: 'listAvailableSlots',
  allowedRoles: 'everyone',
  inputSchema: z.object({ serviceId: serviceIdSchema }),
  resultSchema: z.object({
    /** Earliest first. */
    slots: z.array(availableSlotSchema),
    /** The office's today and the next 29 days, with or without slots. */
    days: z.array(bookingDaySchema),
    slotMinutes: z.number(),
  }),
} satisfies PublicCallableContract;

export const getOfficeTodayContract = {
  name: 'getOfficeToday',
  allowedRoles: 'everyone',
  inputSchema: emptyInputSchema,
  resultSchema: officeTodaySchema,
} satisfies PublicCallableContract;

export const bookAppointmentContract = {
  name: 'bookAppointment',
  allowedRoles: ['citizen'],
  inputSchema: z.object({
    requestId: requestIdSchema,
    slotId: documentIdSchema,
  }),
  resultSchema: bookingResultSchema,
} satisfies AuthenticatedCallableContract;

export const cancelAppointmentContract = {
  name: 'cancelAppointment',
  allowedRoles: ROLES,
  // The owner can release the slot in any role or account state.
  isAllowedWhenSuspended: true,
  inputSchema: z.object({ appointmentId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

/** The appointment keeps its id, and its code unless that code is in use on the new day. */
export const rescheduleAppointmentContract = {
  name: 'rescheduleAppointment',
  allowedRoles: ['citizen'],
  inputSchema: z.object({
    appointmentId: documentIdSchema,
    slotId: documentIdSchema,
  }),
  resultSchema: bookingResultSchema,
} satisfies AuthenticatedCallableContract;

export const markAttendanceContract = {
  name: 'markAttendance',
  allowedRoles: ['officer', 'admin'],
  inputSchema: z.object({
    appointmentId: documentIdSchema,
    /** `booked` removes a mark. */
    status: appointmentStatusSchema.exclude(['cancelled']),
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
