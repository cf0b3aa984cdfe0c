import { screen } from '@testing-library/react-native';
import { writeComplaint } from '../fixtures/complaintDocuments';
import { findControl, pressControls } from '../fixtures/interactions';
import { setUpTestApp } from '../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

describe('acceptance 6: Support', () => {
  beforeEach(async () => {
    await writeComplaint(server, { supportCount: 4 });
    await launchApp('citizen-b');
    await pressControls('Complaints', 'Public complaints', 'Complaint 1');
    await screen.findByText('Status history');
  });

  test('raises the count by 1', async () => {
    await pressControls('Support');

    expect(await screen.findByText('5 supporters')).toBeOnTheScreen();
  });

  test('lowers the count at a second tap', async () => {
    await pressControls('Support');
    await screen.findByText('5 supporters');

    await pressControls('Remove support');

    expect(await screen.findByText('4 supporters')).toBeOnTheScreen();
  });
});

test("acceptance 7: the Support toggle is disabled on the user's own complaint", async () => {
  await writeComplaint(server);
  await launchApp('citizen-a');

  await pressControls('Complaints', 'Public complaints', 'Complaint 1');
  await screen.findByText('Status history');

  expect(await screen.findByText('This is your complaint')).toBeOnTheScreen();
  expect(await findControl('Support')).toBeDisabled();
});
