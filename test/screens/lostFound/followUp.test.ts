import { screen } from '@testing-library/react-native';
import {
  DEMO_DISTRICT_PINS,
  seedDistricts,
} from '../../../dev/seed/seedDistricts';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import {
  findControl,
  openLink,
  pressControls,
} from '../../fixtures/interactions';
import {
  hidePost,
  seedExpiredPost,
  seedPost,
  seedPostWithThread,
} from '../../fixtures/lostFound';
import {
  fillPostForm,
  matchPhoneTimeZone,
  POST_TITLE,
} from '../../fixtures/postForm';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

test('a renewed post returns to the open list', async () => {
  await seedExpiredPost(server);
  await launchApp('citizen-a');
  await pressControls('More', 'My posts', POST_TITLE);

  await pressControls('Renew for 60 days');

  await findControl('Mark resolved');
  await pressControls('Go back', 'Go back', 'Lost & found');
  expect(await findControl(POST_TITLE)).toBeOnTheScreen();
});

test('a post shows its kind of item', async () => {
  await seedPost(server, { category: 'documents' });
  await launchApp();

  await pressControls('Lost & found', POST_TITLE);

  expect(await screen.findByText('Documents and cards')).toBeOnTheScreen();
});

test('the list filters by district', async () => {
  await seedDistricts(server);
  await seedPost(server, DEMO_DISTRICT_PINS.seeb);
  await seedPost(server, {
    ...DEMO_DISTRICT_PINS.muttrah,
    title: 'House keys',
  });
  await launchApp();

  await pressControls('Lost & found', 'Wilayat', 'Seeb');

  expect(await findControl(POST_TITLE)).toHaveTextContent(/Seeb/);
  expect(screen.queryByText('House keys')).toBeNull();
});

describe('after publishing', () => {
  const FOUND = {
    owner: 'citizen-b',
    type: 'found',
    description: 'Handed in this morning.',
  };

  beforeEach(async () => {
    await matchPhoneTimeZone(server);
    await seedPost(server, { ...FOUND, title: 'Wallet at the souq' });
    await seedPost(server, { ...FOUND, title: 'Brown cat' });
    await seedPost(server, { ...FOUND, type: 'lost', title: 'Second wallet' });
    await seedExpiredPost(server, { ...FOUND, title: 'Expired wallet' });
    await launchApp('citizen-a');
    await fillPostForm();
    await pressControls('Publish');
  });

  test('offers only the open posts of the opposite type that match the title', async () => {
    expect(await findControl('Wallet at the souq')).toBeOnTheScreen();
    expect(
      screen.queryByText(/Brown cat|Second wallet|Expired wallet/),
    ).toBeNull();
  });

  test('a match opens its post', async () => {
    await pressControls('Wallet at the souq');

    expect(await findControl('Message owner')).toBeOnTheScreen();
  });
});

describe('an open thread', () => {
  let postId;

  beforeEach(async () => {
    const ids = await seedPostWithThread(server);
    postId = ids.postId;
    await openLink(
      await launchApp('citizen-b'),
      `jiwar://threads/${ids.threadId}`,
    );
    await findControl(POST_TITLE);
  });

  test.each([
    ['resolveLostFoundPost', 'This post was resolved'],
    ['deleteLostFoundPost', 'This post was deleted'],
  ])('shows the result of %s', async (name, expectedText) => {
    await server.callFunction('citizen-a', name, { postId });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('does not describe a hidden post as deleted', async () => {
    await hidePost(server, postId);

    expect(
      await screen.findByText('This post is no longer public'),
    ).toBeOnTheScreen();
  });
});

describe('the thread list', () => {
  test('shows that a post was resolved', async () => {
    const { postId } = await seedPostWithThread(server);
    await server.callFunction('citizen-a', 'resolveLostFoundPost', { postId });
    await launchApp('citizen-b');

    await pressControls('More', 'Messages');

    expect(await screen.findByText('This post was resolved')).toBeOnTheScreen();
  });

  test('does not describe the hidden post of a closed thread as deleted', async () => {
    const { postId, threadId } = await seedPostWithThread(server);
    await hidePost(server, postId);
    await server.firestore
      .doc(`threads/${threadId}`)
      .update({ isClosed: true });
    await launchApp('citizen-a');

    await pressControls('More', 'Messages');

    expect(
      await screen.findByText('This post is no longer public'),
    ).toBeOnTheScreen();
  });
});

describe('blocked people', () => {
  beforeEach(async () => {
    const { threadId } = await seedPostWithThread(server);
    await server.callFunction('citizen-a', 'setUserBlocked', {
      threadId,
      isBlocked: true,
    });
    await launchApp('citizen-a');
  });

  test('are listed by their name at the time of blocking', async () => {
    await server.firestore
      .doc('users/citizen-b')
      .update({ displayName: 'Another name' });

    await pressControls('More', 'Blocked people');

    expect(
      await screen.findByText(getTestUser('citizen-b').displayName),
    ).toBeOnTheScreen();
  });

  test('can be unblocked from the list', async () => {
    await pressControls('More', 'Blocked people');

    await pressControls('Unblock', 'Unblock');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  });
});
