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
    expect((await screen.findAllByText(text)).at(-1)).toBeOnTheScreen();
  }
}

function parseEvent(text) {
  return new ICAL.Event(
    ICAL.Component.fromString(text).getFirstSubcomponent('vevent'),
  );
}

async function openAppointment({ appointmentId }) {
  const device = await launchApp('citizen-a');
  await findControl('Next appointment');
  await openLink(device, `jiwar://appointments/${appointmentId}`);
  await screen.findByText('Time at the office');
}

test('the office, documents and fee show before confirming', async () => {
  await launchApp('citizen-a');

  await openSlotPicker();

  await expectVisitDetails();
});

test('a summary precedes the times, and the address follows them', async () => {
  await launchApp('citizen-a');

  await openSlotPicker();

  await findControl('09:00');
  expect(
    screen
      .getAllByText(/ID card · Site plan|Time at the office|Ministries Street/)
      .map(text => text.props.children),
  ).toEqual([
    'ID card · Site plan',
    'Time at the office',
    expect.stringContaining('Ministries Street'),
  ]);
});

test('the calendar file after a reschedule is a revision of the earlier event', async () => {
  // With dayOffset=1, the seeded `createdAt` precedes the reschedule.
  office = await seedOffice(server, { dayOffset: 1 });
  await office.seedBooking();
  const { fileSharing } = await launchApp('citizen-a');
  await screen.findByText(SERVICE_NAME);
  await pressControls(
    'Next appointment',
    'Add to calendar',
    'Reschedule',
    '10:00',
    'Confirm new time',
    'View appointment',
  );
  await screen.findByText('\u206610:00\u2069');

  await pressControls('Add to calendar');

  const [originalEvent, rescheduledEvent] = fileSharing.sharedFiles.map(
    ({ text }) => parseEvent(text),
  );
  expect(rescheduledEvent.uid).toBe(originalEvent.uid);
  expect(rescheduledEvent.sequence).toBeGreaterThan(originalEvent.sequence);
  expect(rescheduledEvent.startDate.toJSDate()).toEqual(
    office.getInstant('10:00'),
  );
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
    expect(mimeType).toBe('text/calendar');
    expect(parseEvent(text).startDate.toJSDate()).toEqual(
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

  test('Book again reports a service that no longer has hours', async () => {
    await cancelAsStaff();
    await server.callFunction('admin', 'saveOpeningHours', {
      serviceId: 'roads-permit',
      periods: [],
    });
    await openAppointment(booking);

    await pressControls('Book again');

    expect(
      await screen.findByText(/cannot be booked at the moment/),
    ).toBeOnTheScreen();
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
