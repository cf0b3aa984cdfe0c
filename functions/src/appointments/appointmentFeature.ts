import { bulkCancellationSchema } from '../../../domain/appointments/bulkCancellation';
import {
  bookAppointmentContract,
  cancelAppointmentContract,
  getOfficeTodayContract,
  listAvailableSlotsContract,
  markAttendanceContract,
  rescheduleAppointmentContract,
} from '../../../domain/appointments/contracts';
import {
  deleteOfficeClosureContract,
  deleteServiceContract,
  deleteSlotTemplateContract,
  saveOfficeClosureContract,
  saveOpeningHoursContract,
  saveServiceContract,
  saveSlotTemplateContract,
} from '../../../domain/appointments/scheduleContracts';
import { defineCallable, definePublicCallable } from '../runtime/callable';
import { defineTaskTrigger } from '../runtime/documentTrigger';
import type { ServerFeature } from '../runtime/serverFeature';
import { bookAppointment, listBookingReads } from './bookAppointment';
import { cancelAffectedAppointments } from './cancelAffectedAppointments';
import { cancelAppointment } from './cancelAppointment';
import { getOfficeToday } from './getOfficeToday';
import { listAvailableSlots } from './listAvailableSlots';
import { deleteOfficeClosure, saveOfficeClosure } from './manageOfficeClosures';
import { deleteService, saveService } from './manageServices';
import { deleteSlotTemplate, saveSlotTemplate } from './manageSlotTemplates';
import { markAttendance } from './markAttendance';
import {
  listRescheduleReads,
  rescheduleAppointment,
} from './rescheduleAppointment';
import { saveOpeningHours } from './saveOpeningHours';
import { sendAppointmentReminders } from './sendAppointmentReminders';

export const appointmentFeature: ServerFeature = {
  callables: [
    definePublicCallable(listAvailableSlotsContract, listAvailableSlots),
    definePublicCallable(getOfficeTodayContract, getOfficeToday),
    defineCallable(bookAppointmentContract, bookAppointment, listBookingReads),
    defineCallable(cancelAppointmentContract, cancelAppointment),
    defineCallable(
      rescheduleAppointmentContract,
      rescheduleAppointment,
      listRescheduleReads,
    ),
    defineCallable(markAttendanceContract, markAttendance),
    defineCallable(saveServiceContract, saveService),
    defineCallable(deleteServiceContract, deleteService),
    defineCallable(saveOpeningHoursContract, saveOpeningHours),
    defineCallable(saveSlotTemplateContract, saveSlotTemplate),
    defineCallable(deleteSlotTemplateContract, deleteSlotTemplate),
    defineCallable(saveOfficeClosureContract, saveOfficeClosure),
    defineCallable(deleteOfficeClosureContract, deleteOfficeClosure),
  ],
  triggers: {
    cancelAffectedAppointments: defineTaskTrigger(
      'bulkCancellations',
      bulkCancellationSchema,
      cancelAffectedAppointments,
      { isRetainedAfterCompletion: true },
    ),
  },
  jobs: {
    sendAppointmentReminders: {
      schedule: 'every 5 minutes',
      runJob: sendAppointmentReminders,
    },
  },
};
