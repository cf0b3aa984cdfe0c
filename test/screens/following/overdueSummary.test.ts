import { screen } from '@testing-library/react-native';
import { sendOverdueSummaries } from '../../../functions/src/following/sendOverdueSummaries';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { waitForComplaints } from '../../fixtures/complaintScreens';
import { OVERDUE_FIELDS } from '../../fixtures/following';
import { pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

beforeEach(async () => {
  await writeComplaints(server, [
    { ...OVERDUE_FIELDS, assigneeId: 'officer-roads' },
    OVERDUE_FIELDS,
    { ...OVERDUE_FIELDS, departmentId: 'water' },
    { assigneeId: 'officer-roads' },
  ]);
  await sendOverdueSummaries(server.createContext());
});

test.each([
  ['officer-roads', /assigned to you: 1/, [1]],
  ['supervisor-roads', /3 working days late: 2/, [1, 2]],
  ['admin', /3 working days late: 1/, [3]],
])(
  'the inbox item of %s opens the complaints that it counts',
  async (uid, inboxText, expectedNumbers) => {
    await launchApp(uid);

    await pressControls(/^Notifications/, inboxText);

    await waitForComplaints(expectedNumbers);
  },
);

test('a row opens its complaint', async () => {
  await launchApp('officer-roads');
  await pressControls(/^Notifications/, /assigned to you/);

  await pressControls(/Complaint 1/);

  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
});

test('a complaint that was transferred since is not shown', async () => {
  await server.firestore
    .doc('complaints/complaint-1')
    .update({ departmentId: 'water' });
  await launchApp('officer-roads');

  await pressControls(/^Notifications/, /assigned to you/);

  expect(
    await screen.findByText(/no longer with your department/),
  ).toBeOnTheScreen();
});
