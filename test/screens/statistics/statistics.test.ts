import { screen } from '@testing-library/react-native';
import { seedDistricts } from '../../../dev/seed/seedDistricts';
import { seedAppointment, seedSchedule } from '../../fixtures/appointments';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { waitForComplaints } from '../../fixtures/complaintScreens';
import { findControl, pressControls } from '../../fixtures/interactions';
import {
  buildClosedFields,
  buildOpenFields,
  runStatisticsJob,
} from '../../fixtures/statistics';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

async function openStatistics(uid) {
  await seedDistricts(server);
  await writeComplaints(server, [
    buildClosedFields({ districtId: 'seeb' }),
    buildOpenFields({ districtId: 'seeb', categoryId: 'roads-sign' }),
    buildOpenFields({
      districtId: 'muttrah',
      createdAt: new Date('2027-02-02'),
      originalDueAt: new Date('2027-02-09'),
    }),
    buildOpenFields({
      districtId: 'seeb',
      departmentId: 'water',
      categoryId: 'water-leak',
    }),
  ]);
  await runStatisticsJob(server);
  await launchApp(uid);
  await pressControls('More', 'Department statistics');
  await screen.findByText('March 2027 so far');
}

test.each([
  [
    'supervisor-roads',
    [/^On time: .50%. of 2 due \(.\+50. points\)/, 'Not on time (1)'],
    [2],
  ],
  ['supervisor-roads', ['31 to 90 days: 1'], [3]],
  ['supervisor-roads', ['Category', 'Signs and markings: 1'], [2]],
  ['officer-roads', [/^February 2027:/, 'Fell due (1)'], [3]],
  ['admin', ['Water and Wastewater: 1'], [4]],
  ['admin', ['Wilayat', 'Seeb: 2'], [2, 4]],
])(
  '%s presses %p and gets the complaints %j',
  async (uid, controls, expected) => {
    await openStatistics(uid);

    await pressControls(...controls);

    await waitForComplaints(expected);
  },
);

test('a list keeps a complaint that changed after the count', async () => {
  await openStatistics('supervisor-roads');
  await server.firestore
    .doc('complaints/complaint-2')
    .update({ status: 'rejected' });

  await pressControls('Overdue: 2');

  await waitForComplaints([3, 2]);
});

test('an attendance figure opens its appointments', async () => {
  await seedSchedule(server);
  const { appointmentId, code } = await seedAppointment(server);
  await server.firestore
    .doc(`appointments/${appointmentId}`)
    .update({ status: 'no_show' });
  await openStatistics('supervisor-roads');

  await pressControls('No-show: 1');

  expect(await screen.findByText(new RegExp(code))).toBeOnTheScreen();
});

test("a supervisor opens only their own department's row of the comparison", async () => {
  await openStatistics('supervisor-roads');

  await pressControls('Roads', 'All');

  expect(await findControl('Roads: 2')).toBeOnTheScreen();
  expect(
    screen.getByRole('figure', { name: 'Water and Wastewater: 1' }),
  ).toBeOnTheScreen();
});

test.each([undefined, 'officer-roads'])(
  'uid=%s sees the definitions, and no categories, ages or attendance',
  async uid => {
    await openStatistics(uid);

    expect(
      screen.getByText(/^Of the complaints whose first due date passed/),
    ).toBeOnTheScreen();
    expect(
      screen.queryAllByText(
        /^(Category|Backlog by age|Attendance at appointments)$/,
      ),
    ).toEqual([]);
  },
);

test('selecting a month shows that month', async () => {
  await openStatistics();

  await pressControls('March 2027', 'February 2027');

  expect(
    await screen.findByRole('figure', { name: /^Received: 1 / }),
  ).toBeOnTheScreen();
});

test('opens on the previous month on the 2nd of a month', async () => {
  await writeComplaints(
    server,
    Array.from({ length: 5 }, () => buildClosedFields()),
  );
  await runStatisticsJob(server, new Date('2027-04-02T06:00:00Z'));
  await launchApp();

  await pressControls('More', 'Department statistics');

  expect(
    await screen.findByRole('figure', { name: /^Received: 5 / }),
  ).toBeOnTheScreen();
});

test.each([undefined, 'officer-roads'])(
  'uid=%s gets the empty state before the first run',
  async uid => {
    await launchApp(uid);

    await pressControls('More', 'Department statistics');

    expect(await screen.findByText('No figures yet')).toBeOnTheScreen();
  },
);
