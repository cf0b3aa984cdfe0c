import { screen } from '@testing-library/react-native';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import {
  findControl,
  pressControls,
  setOnline,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';
import {
  advanceToAttachmentsStep,
  submitFromAttachmentsStep,
} from '../../fixtures/wizard';

const { server, launchApp } = setUpTestApp();
const { replaceResponses } = setUpCallableFaults();

const HANDLER_FAULT_BODY = JSON.stringify({
  error: {
    status: 'INTERNAL',
    message: 'callableName=submitComplaint failed',
    details: { reason: 'server-error' },
  },
});

/** Resolves to the errors that the crash reporter received. */
async function submitWithResponse(status, body) {
  const device = await launchApp('citizen-a');
  await advanceToAttachmentsStep();
  replaceResponses('submitComplaint', status, body);
  await submitFromAttachmentsStep();
  await screen.findByText(/^Something went wrong on our side/);
  return device.crashReporter.errors.splice(0);
}

test.each([
  [500, HANDLER_FAULT_BODY],
  [503, 'Service Unavailable'],
  [429, 'Rate exceeded.'],
])('status %i is reported as a server error', async (status, body) => {
  expect(await submitWithResponse(status, body)).toMatchObject([
    { name: 'ServerError' },
  ]);
});

test('a draft can be edited after a server error', async () => {
  await submitWithResponse(500, HANDLER_FAULT_BODY);

  await pressControls('Edit');

  expect(await findControl('Submit')).toBeEnabled();
});

test('a queued draft that is refused while its wizard is closed shows a message', async () => {
  const device = await launchApp('citizen-a');
  await advanceToAttachmentsStep();
  await setOnline(device, false);
  await submitFromAttachmentsStep();
  await pressControls('Done');
  await server.firestore
    .doc('categories/roads-pothole')
    .update({ active: false });

  await setOnline(device, true);

  expect(
    await screen.findByText(/^Your complaint was not sent/),
  ).toBeOnTheScreen();
});
