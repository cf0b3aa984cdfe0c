import { screen, waitFor } from '@testing-library/react-native';
import { MESSAGE_QUOTA } from '../../../domain/quotas';
import { getUsageReference } from '../../../functions/src/rateLimits/rateLimit';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import {
  fillFields,
  findControl,
  openLink,
  pressControls,
  setOnline,
} from '../../fixtures/interactions';
import { seedPostWithThread } from '../../fixtures/lostFound';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();
const { dropNextResponse, holdRequests } = setUpCallableFaults();

const REPLY = 'Where was it?';

let threadId;
let device;

const typeMessage = text => fillFields({ 'Write a message': text });

async function countReplies() {
  const messages = await server.readCollection(`threads/${threadId}/messages`);
  return messages.filter(({ text }) => text === REPLY).length;
}

async function waitForDelivery() {
  await screen.findByDisplayValue('');
  await findControl('Send');
  expect(screen.queryByText('Retry')).toBeNull();
}

async function sendWithLostResponse() {
  dropNextResponse('sendLostFoundMessage');
  await pressControls('Send');
  await screen.findByText(/Couldn't reach the server/);
}

beforeEach(async () => {
  ({ threadId } = await seedPostWithThread(server));
  device = await launchApp('citizen-a');
  await openLink(device, `jiwar://threads/${threadId}`);
  await typeMessage(REPLY);
});

test('a message that fails offline keeps its text and offers a retry', async () => {
  await setOnline(device, false);

  await pressControls('Send');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(screen.getByDisplayValue(REPLY)).toBeOnTheScreen();
});

test('a retry after a lost response does not duplicate the message', async () => {
  await sendWithLostResponse();

  await pressControls('Retry');

  await waitForDelivery();
  expect(await countReplies()).toBe(1);
});

describe('the text of a failed message, cleared and typed again', () => {
  beforeEach(async () => {
    await sendWithLostResponse();
    await typeMessage('');
    await typeMessage(REPLY);
  });

  test('offers no retry', () => {
    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('is sent as a new message', async () => {
    await pressControls('Send');

    await waitForDelivery();
    expect(await countReplies()).toBe(2);
  });
});

test.each(['عند مسجد النعمان', 'نعم، غدًا'])(
  'the text "%s", typed while a part of it is pending, is unchanged',
  async nextText => {
    const releaseRequests = holdRequests('sendLostFoundMessage');
    await typeMessage('نعم');
    await pressControls('Send');
    await screen.findByLabelText('Sending');
    await typeMessage(nextText);

    await releaseRequests();

    await findControl('Send');
    expect(screen.getByDisplayValue(nextText)).toBeOnTheScreen();
  },
);

describe('when a message fails while the next one is typed', () => {
  const setBlocked = isBlocked =>
    server.callFunction('citizen-b', 'setUserBlocked', { threadId, isBlocked });

  beforeEach(async () => {
    const releaseRequests = holdRequests('sendLostFoundMessage');
    await setBlocked(true);
    await pressControls('Send');
    await screen.findByLabelText('Sending');
    await typeMessage('And when?');
    await releaseRequests();
    await findControl('Retry');
  });

  test('both texts stay', () => {
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('And when?')).toBeOnTheScreen();
  });

  test('a retry sends only the failed one', async () => {
    await setBlocked(false);

    await pressControls('Retry');

    await waitFor(async () => expect(await countReplies()).toBe(1));
    await findControl('Send');
    expect(screen.getByDisplayValue('And when?')).toBeOnTheScreen();
  });
});

test('a message of more than 2,000 characters is refused', async () => {
  await typeMessage('x'.repeat(2001));

  await pressControls('Send');

  expect(
    await screen.findByText('Use at most 2000 characters'),
  ).toBeOnTheScreen();
});

test('the daily limit is explained, and the text stays', async () => {
  const context = server.createContext('citizen-a');
  await getUsageReference(context, MESSAGE_QUOTA).set({
    usedAt: Array(200).fill(context.now),
    expiresAt: context.now,
  });

  await pressControls('Send');

  expect(
    await screen.findByText(/You can send up to 200 messages a day/),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue(REPLY)).toBeOnTheScreen();
});

test('going back asks before it discards a typed message', async () => {
  await pressControls('Go back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
