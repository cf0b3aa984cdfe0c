import { screen, waitFor } from '@testing-library/react-native';
import {
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import {
  fillFields,
  findControl,
  getActiveScope,
  pressControls,
} from '../../fixtures/interactions';
import { seedTicket } from '../../fixtures/supportTickets';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const WATER = { departmentId: 'water', categoryId: 'water-leak' };

function reportComplaint() {
  return server.callFunction('citizen-b', 'reportAbuse', {
    target: { type: 'complaint', id: 'complaint-1' },
    category: 'spam',
  });
}

async function submitMove(phone) {
  await launchApp('admin');
  await pressControls('Staff and accounts', 'Add staff member');
  await fillFields({ 'Mobile number': phone });
  await pressControls('Department', 'Street Lighting', 'Save');
}

test.each([
  ['Open complaints: 2', () => writeComplaints(server, [{}, {}])],
  ['Reports to review: 1', reportComplaint],
  ['Open tickets: 1', () => seedTicket(server)],
])('the open overview changes to "%s"', async (expected, addItem) => {
  await writeComplaint(server);
  await launchApp('admin');
  await findControl('Open complaints: 1');

  await addItem();

  expect(await findControl(expected)).toBeOnTheScreen();
});

test.each([
  ['Open complaints: 1', 'Complaint 1'],
  ['Reports to review: 1', 'Complaint 1'],
  ['Open tickets: 1', 'The map does not load'],
])('"%s" opens its list', async (control, expectedTitle) => {
  await writeComplaints(server, [WATER, { status: 'closed' }]);
  await Promise.all([reportComplaint(), seedTicket(server)]);
  await launchApp('admin');

  await pressControls(control);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('the complaints of an inactive department without an officer open from the overview', async () => {
  await writeComplaints(server, [
    {},
    { departmentId: 'health', categoryId: 'health-food' },
  ]);
  await server.firestore.doc('departments/health').update({ active: false });
  await launchApp('admin');

  await pressControls(/Public Health has 1 open complaint/);

  expect(await screen.findByText('Complaint 2')).toBeOnTheScreen();
  expect(screen.queryByText('Complaint 1')).toBeNull();
});

test.each([
  [{ suspended: true }, 'It has no active officer.'],
  [{ displayName: '' }, 'None of its officers has signed in yet.'],
])(
  'the overview names a department whose only officer has %j',
  async (fields, expected) => {
    await writeComplaints(server, [{}, WATER]);
    await server.firestore.doc('users/officer-water').update(fields);

    await launchApp('admin');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByText(/has 1 open complaint/)).toHaveTextContent(
      /^Water and Wastewater/,
    );
  },
);

test.each(['Active', 'Deactivate instead'])(
  'a deactivation through %s warns about open complaints',
  async controlName => {
    await writeComplaints(server, [{}, {}, { status: 'closed' }]);
    await launchApp('admin');

    await pressControls('Departments', /Roads/, controlName);

    expect(
      await screen.findByText(/^Roads has 2 open complaints\. Deactivating/),
    ).toBeOnTheScreen();
  },
);

test("the confirmation of a move of a department's last officer warns about its complaints", async () => {
  await writeComplaint(server, WATER);

  await submitMove('92000012');

  expect(
    await screen.findByText(/has 1 open complaint\. This is its last officer/),
  ).toBeOnTheScreen();
});

test('a move that leaves another officer has no warning', async () => {
  await writeComplaint(server);

  await submitMove('92000011');

  await screen.findByTestId('modal');
  await waitFor(() =>
    expect(getActiveScope().queryByText(/open complaint/)).toBeNull(),
  );
});
