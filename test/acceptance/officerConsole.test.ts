import { screen, waitFor } from '@testing-library/react-native';
import { writeComplaint } from '../fixtures/complaintDocuments';
import { fillFields, pressControls } from '../fixtures/interactions';
import { waitForPushToken } from '../fixtures/pushes';
import { setUpTestApp } from '../fixtures/testApp';

const { server, launchApp, restartApp } = setUpTestApp();

test('acceptance 4: the owner gets a push and a timeline entry when an officer starts work', async () => {
  await writeComplaint(server, { status: 'received' });
  const ownerDevice = await launchApp('citizen-a');
  await waitForPushToken(server, 'citizen-a');
  const ownerApp = await restartApp(ownerDevice);
  await pressControls('Complaints', 'Complaint 1');
  await launchApp('officer-roads');

  await pressControls('Complaint 1', 'Start work');

  await waitFor(() =>
    expect(ownerDevice.localNotifications.shownAlerts).toMatchObject([
      { targetId: 'complaint-1', body: expect.stringContaining('In progress') },
    ]),
  );
  expect(await ownerApp.findByTestId('timeline')).toHaveTextContent(
    /In progress/,
  );
});

test.each([
  ['an empty', ''],
  ['a blank', '   \u200F\u200B'],
])('acceptance 5: a rejection with %s reply is blocked', async (_, text) => {
  await writeComplaint(server);
  await launchApp('officer-roads');
  await pressControls('Complaint 1', 'More actions', 'Reject');

  await fillFields({ 'Reason for rejection': text });
  await pressControls('Confirm');

  expect(
    await screen.findByText('Enter the reason for rejection'),
  ).toBeOnTheScreen();
  expect(await server.readDocument('complaints/complaint-1')).toMatchObject({
    status: 'submitted',
  });
});
