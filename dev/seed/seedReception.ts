import { DAY_MS } from '../../domain/dateTime';
import { listAvailableSlots } from '../../functions/src/appointments/listAvailableSlots';
import { bookAppointmentForCitizen } from '../../functions/src/reception/bookAppointmentForCitizen';
import { cancelAppointmentAsStaff } from '../../functions/src/reception/cancelAppointmentAsStaff';
import type { ServerContext } from '../../functions/src/runtime/context';
import { formatLocalDate } from '../../functions/src/settings/localTime';
import { DEMO_SETTINGS } from './governorate';
import { getOfficeInstant } from './officeHours';
import { getTestUser } from './seedGovernorate';

const VISITORS = [
  { displayName: 'محمد بن سعيد الهنائي' },
  { displayName: 'Mohammed Rafiq' },
  { displayName: 'زينب العجمي', reason: 'أُلغي بطلب من المراجعة عبر الهاتف' },
];

/** Adds today's bookings that `officer-roads` created or cancelled on an earlier day. */
export async function seedReception(context: ServerContext): Promise<void> {
  const today = formatLocalDate(context.now, DEMO_SETTINGS.timeZone);
  const officerContext = {
    ...context,
    caller: getTestUser('officer-roads'),
    now: getOfficeInstant(new Date(context.now.getTime() - DAY_MS)),
  };
  const { slots } = await listAvailableSlots(officerContext, {
    serviceId: 'roads-parking',
  });
  const todaySlots = slots.filter(({ localDate }) => localDate === today);
  for (const [index, { reason, ...visitor }] of VISITORS.entries()) {
    const { slotId } = todaySlots[4 * (index + 1)];
    const { appointmentId } = await bookAppointmentForCitizen(officerContext, {
      ...visitor,
      requestId: slotId,
      slotId,
    });
    if (reason) {
      await cancelAppointmentAsStaff(officerContext, {
        appointmentId,
        slotId,
        reason,
      });
    }
  }
}
