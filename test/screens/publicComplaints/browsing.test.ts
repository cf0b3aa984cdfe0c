import { screen } from '@testing-library/react-native';
import {
  buildStoredPhoto,
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import { waitForComplaints } from '../../fixtures/complaintScreens';
import {
  findControl,
  pressControls,
  waitForTextContent,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

test('a guest lists the public complaints, newest first', async () => {
  await writeComplaints(server, [
    {},
    { isPublic: false },
    { hidden: true },
    { status: 'withdrawn' },
    { status: 'closed' },
  ]);
  await launchApp();

  await pressControls('Complaints', 'Open', 'All');

  await waitForComplaints([5, 1]);
});

test("a guest reads the photos and status history, without the owner's details", async () => {
  await writeComplaint(server, {
    addressNote: 'Behind my house',
    attachments: [buildStoredPhoto('photo-1')],
    status: 'received',
    statusHistory: [
      { status: 'submitted', changedAt: new Date() },
      { status: 'received', changedAt: new Date() },
    ],
  });
  await launchApp();

  await pressControls('Complaints', 'Complaint 1');

  await waitForTextContent('timeline', /Submitted.*Received/);
  expect(await findControl('Photo 1')).toBeOnTheScreen();
  expect(screen.queryByText(/Salim|Behind my house/)).toBeNull();
});

test.each([
  [[], [3, 2, 1]],
  [
    ['Open', 'Received'],
    [2, 1],
  ],
  [['Open', 'Received', 'Within 5 km'], [1]],
])(
  'the department filter combined with %j lists complaints %j',
  async (controlNames, expectedNumbers) => {
    await writeComplaints(server, [
      { status: 'received' },
      { status: 'received', lng: 58.2 },
      { status: 'submitted' },
      { status: 'received', departmentId: 'water', categoryId: 'water-leak' },
    ]);
    await launchApp();

    await pressControls('Complaints', 'Department', 'Roads', ...controlNames);

    await waitForComplaints(expectedNumbers);
  },
);
