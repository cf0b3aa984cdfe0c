import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { changeAppState } from '../../fixtures/changeAppState';
import {
  fillFields,
  findControl,
  findField,
  openLink,
  pressControls,
  signInWithCode,
} from '../../fixtures/interactions';
import {
  buildMessageInput,
  seedPost,
  seedPostWithThread,
  sendMessage,
} from '../../fixtures/lostFound';
import { POST_TITLE } from '../../fixtures/postForm';
import { waitForPushToken } from '../../fixtures/pushes';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const ENQUIRER_NAME = 'Maryam Al Harthy';
const FIRST_MESSAGE = buildMessageInput().text;

async function openThreadAs(uid, threadId) {
  const device = await launchApp(uid);
  await openLink(device, `jiwar://threads/${threadId}`);
  return device;
}

describe('enquiries', () => {
  test("the first message opens a thread that shows the owner's reply live", async () => {
    await seedPost(server);
    await launchApp('citizen-b');
    await pressControls('Lost & found', POST_TITLE, 'Message owner');
    await fillFields({ 'Write a message': FIRST_MESSAGE });

    await pressControls('Send');

    await screen.findByText(FIRST_MESSAGE);
    const [thread] = await server.readCollection('threads');
    await sendMessage(server, 'citizen-a', thread.id, {
      text: 'Where was it?',
    });
    expect(await screen.findByText('Where was it?')).toBeOnTheScreen();
    expect(screen.queryByText(/9200/)).toBeNull();
  });

  test("the owner's name replaces a general title after their first reply", async () => {
    const { threadId } = await seedPostWithThread(server);
    await launchApp('citizen-b');
    await pressControls('Lost & found', 'Messages', 'Post owner');
    await screen.findByRole('heading', { name: 'Post owner' });

    await sendMessage(server, 'citizen-a', threadId);

    expect(
      await screen.findByRole('heading', { name: 'سالم البلوشي' }),
    ).toBeOnTheScreen();
  });

  test("a guest's enquiry continues after sign-in", async () => {
    await seedPost(server);
    await launchApp();
    await pressControls('Lost & found', POST_TITLE, 'Message owner', 'Sign in');

    await signInWithCode('+96892000002');

    expect(await findField('Write a message')).toBeOnTheScreen();
  });

  test("Android's back button asks before it discards a typed enquiry", async () => {
    await seedPost(server);
    await launchApp('citizen-b');
    await pressControls('Lost & found', POST_TITLE, 'Message owner');
    await fillFields({ 'Write a message': FIRST_MESSAGE });

    fireEvent(screen.getByTestId('modal'), 'requestClose');

    await pressControls('Keep editing');
    expect(await findField('Write a message')).toHaveDisplayValue(
      FIRST_MESSAGE,
    );
  });

  test('the link from a thread returns to the post that opened it', async () => {
    await seedPostWithThread(server);
    await launchApp('citizen-b');
    await pressControls('Lost & found', POST_TITLE, 'Open conversation');

    await pressControls(POST_TITLE, 'Go back');

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });

  describe('with two enquirers', () => {
    let enquirer;
    let postId;
    let threadId;

    beforeEach(async () => {
      [enquirer] = await server.seedCitizens(1);
      ({ postId, threadId } = await seedPostWithThread(server, { enquirer }));
      await server.callFunction(
        'citizen-b',
        'startLostFoundThread',
        buildMessageInput({ postId }),
      );
    });

    test("the owner sees each enquirer's thread", async () => {
      await launchApp('citizen-a');
      await pressControls('Lost & found', POST_TITLE, 'Messages');

      expect(await findControl(ENQUIRER_NAME)).toBeOnTheScreen();
      expect(await findControl(enquirer.displayName)).toBeOnTheScreen();
    });

    test("an enquirer cannot open the other's thread", async () => {
      await openThreadAs('citizen-b', threadId);

      expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    });
  });
});

describe('unread messages', () => {
  test('a thread is unread in Messages until it is opened', async () => {
    await seedPostWithThread(server);
    await launchApp('citizen-a');
    await pressControls('Lost & found', 'Messages');
    await screen.findByLabelText('Unread');

    await pressControls(ENQUIRER_NAME);

    await screen.findByText(FIRST_MESSAGE);
    await pressControls('Go back');
    await findControl(ENQUIRER_NAME);
    await waitFor(() =>
      expect(screen.queryAllByLabelText('Unread').length).toBe(0),
    );
  });

  test('a message to an open thread stays unread while the app is in the background', async () => {
    const { threadId } = await seedPostWithThread(server);
    AppState.addEventListener.mockClear();
    const { localNotifications } = await openThreadAs('citizen-b', threadId);
    await screen.findByText(FIRST_MESSAGE);
    await waitForPushToken(server, 'citizen-b');
    await changeAppState('background');

    await sendMessage(server, 'citizen-a', threadId);

    await waitFor(() => expect(localNotifications.shownAlerts).toHaveLength(1));
    expect(await server.readDocument(`threads/${threadId}`)).toMatchObject({
      unreadUserIds: ['citizen-b'],
    });
  });

  test("a message's alert opens its thread", async () => {
    const { localNotifications } = await launchApp('citizen-a');
    await waitForPushToken(server, 'citizen-a');
    await seedPostWithThread(server);
    await waitFor(() => expect(localNotifications.shownAlerts).toHaveLength(1));

    await act(async () =>
      localNotifications.pressAlert(localNotifications.shownAlerts[0]),
    );

    expect(await screen.findByText(FIRST_MESSAGE)).toBeOnTheScreen();
  });
});

describe('abuse', () => {
  describe('after a block', () => {
    beforeEach(async () => {
      await openThreadAs(
        'citizen-a',
        (await seedPostWithThread(server)).threadId,
      );
      await pressControls('Block user', 'Block user');
    });

    test('a notice replaces the composer', async () => {
      await screen.findByText('You have blocked this person.');
      expect(screen.queryByLabelText('Write a message')).toBeNull();
    });

    test('Unblock restores the composer', async () => {
      await pressControls('Unblock');

      expect(await findField('Write a message')).toBeOnTheScreen();
    });
  });

  test("a blocked user's message is refused", async () => {
    const { threadId } = await seedPostWithThread(server);
    await server.callFunction('citizen-a', 'setUserBlocked', {
      threadId,
      isBlocked: true,
    });
    await openThreadAs('citizen-b', threadId);
    await fillFields({ 'Write a message': 'Hello again' });

    await pressControls('Send');

    expect(
      await screen.findByText('This person cannot receive your messages.'),
    ).toBeOnTheScreen();
  });

  test('an owner who has deleted the post can still be blocked', async () => {
    const { postId, threadId } = await seedPostWithThread(server);
    await server.callFunction('citizen-a', 'deleteLostFoundPost', { postId });
    await openThreadAs('citizen-b', threadId);
    await screen.findByText('This conversation has ended.');

    await pressControls('Block user', 'Block user');

    expect(
      await screen.findByText('You have blocked this person.'),
    ).toBeOnTheScreen();
  });

  test('a report holds the one received message', async () => {
    const { threadId } = await seedPostWithThread(server);
    await sendMessage(server, 'citizen-a', threadId, { text: 'Pay me first.' });
    await openThreadAs('citizen-b', threadId);

    await pressControls('Report', 'Fraud', 'Send report');

    await screen.findByText('Thank you. Your report was sent.');
    const reportsJson = JSON.stringify(
      await server.readCollection('moderationCases'),
    );
    expect(reportsJson).toContain('Pay me first.');
    expect(reportsJson).not.toContain(FIRST_MESSAGE);
  });
});
