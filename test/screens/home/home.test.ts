import { screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';
import { formatHijriDate } from '../../../functions/src/appointments/formatHijriDate';
import { seedAnnouncement } from '../../fixtures/announcements';
import { seedService, seedSlotTemplate } from '../../fixtures/appointments';
import {
  seedComplaint,
  seedComplaintWithStatus,
} from '../../fixtures/complaints';
import { findControl, pressControls } from '../../fixtures/interactions';
import { EVERY_WEEKDAY, seedOffice } from '../../fixtures/office';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

test('shows a guest the latest three announcements, newest first', async () => {
  await Promise.all(
    [1, 2, 3, 4].map(ageHours =>
      seedAnnouncement(server, {
        titleEn: `Notice ${ageHours}`,
        now: subHours(new Date(), ageHours),
      }),
    ),
  );

  await launchApp();

  const titles = await screen.findAllByText(/Notice \d/);
  expect(titles).toHaveLength(3);
  titles.forEach((title, index) =>
    expect(title).toHaveTextContent(`Notice ${index + 1}`),
  );
});

test("counts only the user's open complaints", async () => {
  await seedComplaint(server);
  await seedComplaintWithStatus(server, 'withdrawn');
  await seedComplaint(server, { owner: 'citizen-b' });

  await launchApp('citizen-a');

  const card = await findControl('Open complaints');
  await waitFor(() => expect(card).toHaveTextContent('Open complaints1'));
});

test('shows the earliest upcoming appointment with its Hijri date, and opens it', async () => {
  const office = await seedOffice(server);
  await seedService(server, { id: 'parking', nameEn: 'Parking permit' });
  await seedSlotTemplate(server, {
    id: 'parking',
    serviceId: 'parking',
    weekdays: EVERY_WEEKDAY,
  });
  await office.seedBooking({ localTime: '11:00' });
  const { code } = await office.seedBooking({ serviceId: 'parking' });

  await launchApp('citizen-a');

  expect(await findControl('Parking permit')).toHaveTextContent(
    `09:00${formatHijriDate(office.firstDate).en}`,
    { exact: false },
  );
  await pressControls('Next appointment');
  expect(await screen.findByText(new RegExp(code))).toBeOnTheScreen();
});

test('the appointment card starts a booking when there is none', async () => {
  await seedOffice(server);
  await launchApp('citizen-a');

  await pressControls('None booked');

  expect(await screen.findByText('Choose a department')).toBeOnTheScreen();
});
