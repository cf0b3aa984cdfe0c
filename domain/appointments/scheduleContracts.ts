import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { documentIdSchema } from '../identifiers';
import { editPreconditionSchema } from '../revision';
import { appointmentSchema } from './appointment';
import { officeClosureFormSchema } from './officeClosure';
import { serviceFormSchema, serviceIdSchema } from './service';
import {
  MAX_TEMPLATES_PER_SERVICE,
  slotTemplateFormSchema,
} from './slotTemplate';
import { visitDetailsFormSchema } from './visitDetails';

export const MAX_LISTED_AFFECTED_APPOINTMENTS = 100;

export const affectedAppointmentSchema = appointmentSchema.pick({
  id: true,
  userId: true,
  displayName: true,
  serviceName: true,
  localDate: true,
  localTime: true,
});

const scheduleChangeResultSchema = z.object({
  /** False when the change affects bookings and `isConfirmed` was not sent. Nothing was written. */
  isApplied: z.boolean(),
  affectedCount: z.number(),
  /** The affected bookings with `userId` null, whose visitors cannot be notified. */
  ownerlessCount: z.number(),
  /** The earliest `MAX_LISTED_AFFECTED_APPOINTMENTS` bookings that the change cancels. */
  affectedAppointments: z.array(affectedAppointmentSchema),
});

export type ScheduleChangeResult = z.infer<typeof scheduleChangeResultSchema>;

const isConfirmedSchema = z.boolean().nullish();

export const saveServiceContract = {
  name: 'saveService',
  allowedRoles: ['admin'],
  inputSchema: serviceFormSchema.extend({
    serviceId: serviceIdSchema,
    /** When omitted, the stored details stay. */
    visitDetails: visitDetailsFormSchema.nullish(),
    ...editPreconditionSchema.shape,
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const deleteServiceContract = {
  name: 'deleteService',
  allowedRoles: ['admin'],
  inputSchema: z.object({ serviceId: serviceIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

/** `expectedRevision` is that of the service's `openingHours`. */
export const saveOpeningHoursContract = {
  name: 'saveOpeningHours',
  allowedRoles: ['admin'],
  inputSchema: z.object({
    serviceId: serviceIdSchema,
    periods: z.array(slotTemplateFormSchema).max(MAX_TEMPLATES_PER_SERVICE),
    isConfirmed: isConfirmedSchema,
    ...editPreconditionSchema.shape,
  }),
  resultSchema: scheduleChangeResultSchema,
} satisfies AuthenticatedCallableContract;

export const saveSlotTemplateContract = {
  name: 'saveSlotTemplate',
  allowedRoles: ['admin'],
  inputSchema: slotTemplateFormSchema.safeExtend({
    templateId: documentIdSchema,
    serviceId: serviceIdSchema,
    isConfirmed: isConfirmedSchema,
    ...editPreconditionSchema.shape,
  }),
  resultSchema: scheduleChangeResultSchema,
} satisfies AuthenticatedCallableContract;

export const deleteSlotTemplateContract = {
  name: 'deleteSlotTemplate',
  allowedRoles: ['admin'],
  inputSchema: z.object({
    templateId: documentIdSchema,
    /** Lets a retry find the affected bookings after the template is deleted. */
    serviceId: serviceIdSchema,
    isConfirmed: isConfirmedSchema,
  }),
  resultSchema: scheduleChangeResultSchema,
} satisfies AuthenticatedCallableContract;

export const saveOfficeClosureContract = {
  name: 'saveOfficeClosure',
  allowedRoles: ['admin'],
  inputSchema: officeClosureFormSchema.safeExtend({
    closureId: documentIdSchema,
    isConfirmed: isConfirmedSchema,
    ...editPreconditionSchema.shape,
  }),
  resultSchema: scheduleChangeResultSchema,
} satisfies AuthenticatedCallableContract;

/** Deleting a closure only adds opening hours, so it affects no booking and needs no confirmation. */
export const deleteOfficeClosureContract = {
  name: 'deleteOfficeClosure',
  allowedRoles: ['admin'],
  inputSchema: z.object({ closureId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
