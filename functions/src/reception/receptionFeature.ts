import {
  bookAppointmentForCitizenContract,
  cancelAppointmentAsStaffContract,
} from '../../../domain/reception/contracts';
import { defineCallable } from '../runtime/callable';
import { defineFieldTrigger } from '../runtime/documentTrigger';
import type { ServerFeature } from '../runtime/serverFeature';
import {
  bookAppointmentForCitizen,
  listStaffBookingReads,
} from './bookAppointmentForCitizen';
import { cancelAppointmentAsStaff } from './cancelAppointmentAsStaff';
import { updateBookingNames } from './updateBookingNames';

export const receptionFeature: ServerFeature = {
  callables: [
    defineCallable(
      bookAppointmentForCitizenContract,
      bookAppointmentForCitizen,
      listStaffBookingReads,
    ),
    defineCallable(cancelAppointmentAsStaffContract, cancelAppointmentAsStaff),
  ],
  triggers: {
    updateBookingNames: defineFieldTrigger(
      'users/{userId}',
      'displayName',
      updateBookingNames,
    ),
  },
};
