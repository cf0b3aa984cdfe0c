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
  saveServiceContract,
  saveSlotTemplateContract,
} from '../../../domain/appointments/scheduleContracts';
import {
  createCallable,
  createPublicCallable,
} from '../runtime/createCallable';
import { createScheduledJob } from '../runtime/createScheduledJob';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { bookAppointment } from './bookAppointment';
import { cancelAppointment } from './cancelAppointment';
import { getOfficeToday } from './getOfficeToday';
import { listAvailableSlots } from './listAvailableSlots';
import { deleteOfficeClosure, saveOfficeClosure } from './manageOfficeClosures';
import { deleteService, saveService } from './manageServices';
import { deleteSlotTemplate, saveSlotTemplate } from './manageSlotTemplates';
import { markAttendance } from './markAttendance';
import { rescheduleAppointment } from './rescheduleAppointment';
import { sendAppointmentReminders } from './sendAppointmentReminders';

export function createAppointmentFunctions(dependencies: ServerDependencies) {
  return {
    listAvailableSlots: createPublicCallable(
      dependencies,
      listAvailableSlotsContract,
      listAvailableSlots,
    ),
    getOfficeToday: createPublicCallable(
      dependencies,
      getOfficeTodayContract,
      getOfficeToday,
    ),
    bookAppointment: createCallable(
      dependencies,
      bookAppointmentContract,
      bookAppointment,
    ),
    cancelAppointment: createCallable(
      dependencies,
      cancelAppointmentContract,
      cancelAppointment,
    ),
    rescheduleAppointment: createCallable(
      dependencies,
      rescheduleAppointmentContract,
      rescheduleAppointment,
    ),
    markAttendance: createCallable(
      dependencies,
      markAttendanceContract,
      markAttendance,
    ),
    saveService: createCallable(dependencies, saveServiceContract, saveService),
    deleteService: createCallable(
      dependencies,
      deleteServiceContract,
      deleteService,
    ),
    saveSlotTemplate: createCallable(
      dependencies,
      saveSlotTemplateContract,
      saveSlotTemplate,
    ),
    deleteSlotTemplate: createCallable(
      dependencies,
      deleteSlotTemplateContract,
      deleteSlotTemplate,
    ),
    saveOfficeClosure: createCallable(
      dependencies,
      saveOfficeClosureContract,
      saveOfficeClosure,
    ),
    deleteOfficeClosure: createCallable(
      dependencies,
      deleteOfficeClosureContract,
      deleteOfficeClosure,
    ),
    sendAppointmentReminders: createScheduledJob(
      dependencies,
      'every 5 minutes',
      sendAppointmentReminders,
    ),
  };
}
