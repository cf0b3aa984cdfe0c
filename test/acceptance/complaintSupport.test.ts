import { screen } from '@testing-library/react-native';
import { writeComplaint } from '../fixtures/complaintDocuments';
import { findControl, pressControls } from '../fixtures/interactions';
import { setUpTestApp } from '../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

test('acceptance 6: Support raises the count by 1, and a second tap lowers it', async () => {
  await writeComplaint(server, { supportCount: 4 });
  await launchApp('citizen-b');
  await pressControls('Complaints', 'Public complaints', 'Complaint 1');
  await screen.findByText('Status history');

  await pressControls('Support');
  expect(await screen.findByText('5 supporters')).toBeOnTheScreen();

  await pressControls('Remove support');
  expect(await screen.findByText('4 supporters')).toBeOnTheScreen();
});

test("acceptance 7: the Support toggle is disabled on the user's own complaint", async () => {
  await writeComplaint(server);
  await launchApp('citizen-a');

  await pressControls('Complaints', 'Public complaints', 'Complaint 1');
  await screen.findByText('Status history');

  expect(await screen.findByText('This is your complaint')).toBeOnTheScreen();
  expect(await findControl('Support')).toBeDisabled();
});
