import { waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';
import { formatSlotId } from '../../../functions/src/appointments/slotId';
import { finishRestore } from '../../../functions/src/restore/finishRestore';
import { seedService, seedSlotTemplate } from '../../fixtures/appointments';
import { findControl } from '../../fixtures/interactions';
import { EVERY_WEEKDAY, seedOffice } from '../../fixtures/office';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp, restartApp, stopApp } = setUpTestApp();

const STORAGE_KEY = 'jiwar/v1/cache/citizen-a/upcomingAppointments';

let device;
let office;
/** That of the appointment at 09:00. */
let reference;

/** Books a new service. */
async function seedBooking(serviceId, localTime, updatedAt) {
  await seedService(server, { id: serviceId, nameEn: serviceId });
  await seedSlotTemplate(server, {
    id: serviceId,
    serviceId,
    weekdays: EVERY_WEEKDAY,
  });
  const { appointmentId } = await office.seedBooking({ serviceId, localTime });
  const bookingReference = server.firestore.doc(
    `appointments/${appointmentId}`,
  );
  await bookingReference.update({ updatedAt });
  return bookingReference;
}

function waitForReminders(localTimes) {
  return waitFor(() =>
    expect(
      new Set(
        device.localNotifications.scheduledAlerts.map(alert => alert.triggerAt),
      ),
    ).toEqual(
      new Set(localTimes.map(time => subHours(office.getInstant(time), 24))),
    ),
  );
}

beforeEach(async () => {
  office = await seedOffice(server);
  const updatedAt = subHours(new Date(), 1);
  reference = await seedBooking('parking', '09:00', updatedAt);
  await seedBooking('signage', '10:00', updatedAt);
  device = await launchApp('citizen-a');
  await waitForReminders(['09:00', '10:00']);
  stopApp(device);
});

test('a launch reads a new booking, and no appointment whose updatedAt is unchanged', async () => {
  await reference.update({ status: 'cancelled' });
  await seedBooking('lighting', '11:00', new Date());

  await restartApp(device);

  await waitForReminders(['09:00', '10:00', '11:00']);
});

test('an appointment that was cancelled while the app was closed loses its reminder', async () => {
  await server.callFunction('citizen-a', 'cancelAppointment', {
    appointmentId: reference.id,
  });

  await restartApp(device);

  await waitForReminders(['10:00']);
});

test('a rescheduling while the app was closed changes the next appointment', async () => {
  await server.callFunction('citizen-a', 'rescheduleAppointment', {
    appointmentId: reference.id,
    slotId: formatSlotId('parking', office.getInstant('11:00'), 30),
  });

  await restartApp(device);

  expect(await findControl(/signage/)).toHaveTextContent(/10:00/);
});

test('an appointment that a restored backup lacks loses its reminder', async () => {
  await reference.delete();
  await finishRestore(server.createContext());

  await restartApp(device);

  await waitForReminders(['10:00']);
});

test('a cached list that lost an appointment by eviction is read whole', async () => {
  const entry = JSON.parse(await device.storage.getItem(STORAGE_KEY));
  entry.value.coverage = 'partial';
  await device.storage.setItem(STORAGE_KEY, JSON.stringify(entry));
  await seedBooking('lighting', '11:00', subHours(new Date(), 2));

  await restartApp(device);

  await waitForReminders(['09:00', '10:00', '11:00']);
});
