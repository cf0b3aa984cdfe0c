import { screen, waitFor } from '@testing-library/react-native';
import ICAL from 'ical.js';
import { Linking } from 'react-native';
import {
  buildOfficeClosure,
  saveVisitDetails,
} from '../../fixtures/appointments';
import {
  dropPin,
  fillFields,
  findControl,
  openLink,
  pressControls,
  setOnline,
} from '../../fixtures/interactions';
import { seedOffice, SERVICE_NAME } from '../../fixtures/office';
import { openSlotPicker } from '../../fixtures/slotPicker';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp, restartApp } = setUpTestApp();

let office;

beforeEach(async () => {
  office = await seedOffice(server);
  await saveVisitDetails(server);
});

async function expectVisitDetails() {
  for (const text of [
    'Al Khuwair Service Centre',
    /Ministries Street/,
    '24601234',
    '• ID card',
    '• Site plan',
    'OMR 25',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
}

async function openAppointment({ appointmentId }) {
  const device = await launchApp('citizen-a');
  await findControl('Next appointment');
  await openLink(device, `jiwar://appointments/${appointmentId}`);
  await screen.findByText('Hijri date');
}

test('the office, documents and fee show before confirming', async () => {
  await launchApp('citizen-a');

  await openSlotPicker();

  await expectVisitDetails();
});

describe('after an offline restart', () => {
  let device;

  beforeEach(async () => {
    await office.seedBooking();
    device = await launchApp('citizen-a');
    await screen.findByText(SERVICE_NAME);
    await setOnline(device, false);
    await restartApp(device);
    await pressControls('Next appointment');
  });

  test(
    'the appointment shows the office, documents and fee',
    expectVisitDetails,
  );

  test.each([
    ['Call', /^tel:24601234$/],
    ['Open in maps', /23\.5975\d*,58\.4187/],
  ])("%s opens the office's URL", async (label, expectedUrl) => {
    const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue();

    await pressControls(label);

    expect(openUrlSpy).toHaveBeenLastCalledWith(
      expect.stringMatching(expectedUrl),
    );
  });

  test("Add to calendar shares a file with the appointment's instant", async () => {
    await pressControls('Add to calendar');

    const [{ text, mimeType }] = device.fileSharing.sharedFiles;
    const event =
      ICAL.Component.fromString(text).getFirstSubcomponent('vevent');
    expect(mimeType).toBe('text/calendar');
    expect(event.getFirstPropertyValue('dtstart').toJSDate()).toEqual(
      office.getInstant('09:00'),
    );
  });
});

test('an open appointment shows a changed office at once', async () => {
  await openAppointment(await office.seedBooking());

  await saveVisitDetails(server, {
    officeName: { ar: 'مكتب السيب', en: 'Seeb office' },
  });

  expect(await screen.findByText('Seeb office')).toBeOnTheScreen();
});

test("the phone's reminder names the service and the office", async () => {
  await office.seedBooking();

  const { localNotifications } = await launchApp('citizen-a');

  await waitFor(() =>
    expect(localNotifications.scheduledAlerts[0]?.message.body).toContain(
      `${SERVICE_NAME}, Al Khuwair Service Centre`,
    ),
  );
});

describe('a cancelled appointment', () => {
  let booking;

  beforeEach(async () => {
    booking = await office.seedBooking();
  });

  async function cancelAsStaff() {
    const [{ slotId }] = await server.readCollection('appointments');
    return server.callFunction('officer-roads', 'cancelAppointmentAsStaff', {
      appointmentId: booking.appointmentId,
      slotId,
      reason: 'The engineer is away',
    });
  }

  test("leads with the cancellation and the staff's reason, and has no code", async () => {
    await cancelAsStaff();

    await openAppointment(booking);

    expect(screen.getAllByRole('heading')[1]).toHaveTextContent(
      'This appointment was cancelled',
    );
    expect(screen.getByText(/The engineer is away/)).toBeOnTheScreen();
    expect(screen.queryByText(new RegExp(booking.code))).toBeNull();
  });

  test("shows a closure's reason in the app's language", async () => {
    await server.callFunction(
      'admin',
      'saveOfficeClosure',
      buildOfficeClosure({
        closureId: 'storm',
        startDate: office.firstDate,
        endDate: office.firstDate,
        reason: 'أنواء مناخية',
        reasonEn: 'Storm warning',
        isConfirmed: true,
      }),
    );
    await waitFor(async () =>
      expect(await server.readCollection('appointments')).toMatchObject([
        { cancellationReason: 'أنواء مناخية' },
      ]),
    );

    await openAppointment(booking);

    expect(screen.getByText(/Storm warning/)).toBeOnTheScreen();
  });

  test('has no code in the list', async () => {
    await cancelAsStaff();
    await launchApp('citizen-a');

    await pressControls('Appointments', 'Past');

    expect(await findControl(SERVICE_NAME)).not.toHaveTextContent(
      new RegExp(booking.code),
    );
  });

  test('can be booked again', async () => {
    await cancelAsStaff();
    await openAppointment(booking);

    await pressControls('Book again', '10:00', 'Confirm booking');

    expect(await screen.findByText('Appointment booked')).toBeOnTheScreen();
  });
});

describe("the admin's form", () => {
  beforeEach(async () => {
    await launchApp('admin');
    await pressControls('Services and hours', SERVICE_NAME);
  });

  test('saves a fee and a pin, and keeps the other details', async () => {
    const pin = { lat: 23.6, lng: 58.5 };
    await fillFields({ 'Fee in Arabic': 'مجانًا', 'Fee in English': 'Free' });
    await dropPin(pin);

    await pressControls('Save');

    await screen.findByText('Saved');
    expect(await server.readCollection('services')).toMatchObject([
      {
        visitDetails: {
          pin,
          fee: { ar: 'مجانًا', en: 'Free' },
          phone: '24601234',
        },
      },
    ]);
  });

  test('asks for a missing translation', async () => {
    await fillFields({ 'Address in English': '' });

    await pressControls('Save');

    expect(await screen.findByText(/in both languages/)).toBeOnTheScreen();
  });
});
