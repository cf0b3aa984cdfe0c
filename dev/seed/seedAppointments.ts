import type { AppointmentStatus } from '../../domain/appointments/appointment';
import type { Service } from '../../domain/appointments/service';
import {
  MAX_LOCAL_DATE,
  type SlotTemplate,
} from '../../domain/appointments/slotTemplate';
import { DAY_MS } from '../../domain/dateTime';
import { addDaysToLocalDate } from '../../domain/localDate';
import type { User } from '../../domain/users/user';
import { bookAppointment } from '../../functions/src/appointments/bookAppointment';
import { cancelAppointment } from '../../functions/src/appointments/cancelAppointment';
import {
  computeSlots,
  type ScheduledSlot,
} from '../../functions/src/appointments/computeSlots';
import { saveOfficeClosure } from '../../functions/src/appointments/manageOfficeClosures';
import { saveSlotTemplate } from '../../functions/src/appointments/manageSlotTemplates';
import { markAttendance } from '../../functions/src/appointments/markAttendance';
import type { ServerContext } from '../../functions/src/runtime/context';
import { formatLocalDate } from '../../functions/src/settings/localTime';
import { DEMO_SETTINGS } from './governorate';
import { createOfficeContext, getOfficeInstant } from './officeHours';
import { RESIDENTS } from './residents';
import { getTestUser } from './seedGovernorate';
import { VISIT_DETAILS_BY_SERVICE_ID } from './visitDetails';

const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
const MAX_TODAY_BOOKING_COUNT = 6;
const CLOSED_DAY_BOOKING_COUNT = 3;

/** The part of `id` before the hyphen is the department id. */
function buildService(
  id: string,
  nameAr: string,
  nameEn: string,
  slotMinutes: number,
  capacityPerSlot: number,
): Service {
  return {
    id,
    departmentId: id.split('-')[0],
    nameAr,
    nameEn,
    slotMinutes,
    capacityPerSlot,
    active: true,
    visitDetails: VISIT_DETAILS_BY_SERVICE_ID[id],
    openingHours: { lastDate: MAX_LOCAL_DATE },
  };
}

const ROADS_PERMIT = buildService(
  'roads-permit',
  'تصريح حفر طريق',
  'Road excavation permit',
  30,
  1,
);
const ROADS_PARKING = buildService(
  'roads-parking',
  'تصريح مواقف السكان',
  'Resident parking permit',
  20,
  3,
);
const WATER_CONNECTION = buildService(
  'water-connection',
  'توصيل مياه جديد',
  'New water connection',
  30,
  2,
);
const WATER_BILLING = buildService(
  'water-billing',
  'مراجعة فاتورة المياه',
  'Water bill review',
  20,
  3,
);
const PARKS_EVENT = buildService(
  'parks-event',
  'تصريح فعالية في حديقة',
  'Park event permit',
  45,
  1,
);
const HEALTH_CARD = buildService(
  'health-card',
  'إصدار بطاقة صحية',
  'Food handler health card',
  30,
  5,
);

const SERVICES = [
  ROADS_PERMIT,
  ROADS_PARKING,
  WATER_CONNECTION,
  WATER_BILLING,
  PARKS_EVENT,
  HEALTH_CARD,
];

interface DemoBooking {
  owner: User;
  service: Service;
  /** Days after today. A closed day moves the booking to the next open one. */
  dayOffset: number;
  slotIndex: number;
  status?: AppointmentStatus;
}

function buildRegularHours(service: Service): SlotTemplate {
  return {
    id: `${service.id}-regular`,
    serviceId: service.id,
    // One service opens daily, so that the roads officer's list is never empty.
    weekdays:
      service === ROADS_PARKING ? EVERY_WEEKDAY : DEMO_SETTINGS.workingDays,
    startTime: '08:00',
    endTime: '14:00',
    validFrom: null,
    validTo: null,
  };
}

function getRelativeLocalDate(now: Date, dayOffset: number): string {
  return addDaysToLocalDate(
    formatLocalDate(now, DEMO_SETTINGS.timeZone),
    dayOffset,
  );
}

function selectSlot(
  { service, dayOffset, slotIndex }: DemoBooking,
  now: Date,
): ScheduledSlot {
  const schedule = {
    service,
    templates: [buildRegularHours(service)],
    closures: [],
    timeZone: DEMO_SETTINGS.timeZone,
  };
  const weekSlots = EVERY_WEEKDAY.flatMap(dayIndex =>
    computeSlots(schedule, getRelativeLocalDate(now, dayOffset + dayIndex)),
  );
  return weekSlots[slotIndex];
}

/** Neither test citizen has an active `roads-permit` booking, so both can book it. */
function listDemoBookings(): DemoBooking[] {
  const citizenA = getTestUser('citizen-a');
  const citizenB = getTestUser('citizen-b');
  return [
    {
      owner: citizenA,
      service: ROADS_PERMIT,
      dayOffset: -12,
      slotIndex: 2,
      status: 'attended',
    },
    {
      owner: citizenA,
      service: PARKS_EVENT,
      dayOffset: -5,
      slotIndex: 4,
      status: 'cancelled',
    },
    { owner: citizenA, service: WATER_CONNECTION, dayOffset: 2, slotIndex: 3 },
    { owner: citizenA, service: HEALTH_CARD, dayOffset: 8, slotIndex: 6 },
    {
      owner: citizenB,
      service: WATER_BILLING,
      dayOffset: -7,
      slotIndex: 3,
      status: 'no_show',
    },
    { owner: citizenB, service: ROADS_PARKING, dayOffset: 3, slotIndex: 6 },
    {
      owner: RESIDENTS[0],
      service: WATER_CONNECTION,
      dayOffset: 21,
      slotIndex: 0,
    },
    ...RESIDENTS.slice(0, CLOSED_DAY_BOOKING_COUNT).map((owner, slotIndex) => ({
      owner,
      service: HEALTH_CARD,
      dayOffset: 14,
      slotIndex,
    })),
    ...RESIDENTS.slice(0, MAX_TODAY_BOOKING_COUNT).map(
      (owner, index): DemoBooking => ({
        owner,
        service: ROADS_PARKING,
        dayOffset: 0,
        slotIndex: index * 3,
        status: index === 0 ? 'attended' : 'booked',
      }),
    ),
  ];
}

async function seedBooking(
  context: ServerContext,
  booking: DemoBooking,
): Promise<void> {
  const { owner, service, status = 'booked' } = booking;
  const slot = selectSlot(booking, context.now);
  const bookedAtMs =
    Math.min(getOfficeInstant(context.now).getTime(), slot.start.getTime()) -
    DAY_MS;
  const ownerContext = { ...context, caller: owner, now: new Date(bookedAtMs) };
  const { appointmentId } = await bookAppointment(ownerContext, {
    requestId: slot.id,
    slotId: slot.id,
  });
  if (status === 'cancelled') {
    await cancelAppointment(ownerContext, { appointmentId });
  } else if (status !== 'booked' && slot.start < context.now) {
    const officer = getTestUser(`officer-${service.departmentId}`);
    await markAttendance(
      { ...context, caller: officer, now: slot.start },
      { appointmentId, status },
    );
  }
}

/** Writes the services and their regular opening hours in one commit. */
export async function seedServices({
  firestore,
}: ServerContext): Promise<void> {
  const batch = firestore.batch();
  for (const service of SERVICES) {
    const template = buildRegularHours(service);
    batch.set(firestore.doc(`services/${service.id}`), service);
    batch.set(firestore.doc(`slotTemplates/${template.id}`), template);
  }
  await batch.commit();
}

/** Seeds the services and bookings, then a dated template and a closure that each cancel some. */
export async function seedAppointments(context: ServerContext): Promise<void> {
  const { now } = context;
  const adminContext = createOfficeContext(context, getTestUser('admin'));
  await seedServices(context);
  for (const booking of listDemoBookings()) {
    await seedBooking(context, booking);
  }
  await saveSlotTemplate(adminContext, {
    templateId: 'water-connection-reduced',
    serviceId: WATER_CONNECTION.id,
    weekdays: DEMO_SETTINGS.workingDays,
    startTime: '09:00',
    endTime: '12:00',
    validFrom: getRelativeLocalDate(now, 20),
    validTo: getRelativeLocalDate(now, 49),
    isConfirmed: true,
  });
  await saveOfficeClosure(adminContext, {
    closureId: 'public-holiday',
    startDate: getRelativeLocalDate(now, 14),
    endDate: getRelativeLocalDate(now, 16),
    reason: 'إجازة رسمية',
    reasonEn: 'Public holiday',
    isConfirmed: true,
  });
}
