import { screen, waitFor } from '@testing-library/react-native';
import {
  buildStoredPhoto,
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import {
  openComplaint,
  openPublicComplaint,
  waitForComplaints,
} from '../../fixtures/complaintScreens';
import {
  fillFields,
  findControl,
  pressControls,
} from '../../fixtures/interactions';
import {
  hidePost,
  seedPost,
  seedPostWithThread,
  sendMessage,
} from '../../fixtures/lostFound';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

test('the visible queue lists only what the public can see', async () => {
  await writeComplaints(server, [
    {},
    { isPublic: false },
    { hidden: true },
    { status: 'withdrawn' },
  ]);
  await launchApp('admin');

  await pressControls('Moderation', 'Public complaints');

  await waitForComplaints([1]);
});

test('the owner of a hidden complaint sees the reason', async () => {
  await writeComplaint(server);
  await launchApp('admin');

  await pressControls('Moderation', 'Public complaints', 'Hide');
  await fillFields({ Reason: 'It names a neighbour.' });
  await pressControls('Confirm');

  await screen.findByText('Nothing here');
  await openComplaint(await launchApp('citizen-a'));
  expect(
    screen.getByText(/hidden this from the public.*It names a neighbour/),
  ).toBeOnTheScreen();
});

test('a reason typed while another admin hides the complaint is stored', async () => {
  await writeComplaint(server);
  await launchApp('admin');
  await pressControls('Moderation', 'Public complaints', 'Hide');
  await fillFields({ Reason: 'It names a neighbour.' });
  await server.callFunction('admin', 'setComplaintHidden', {
    complaintId: 'complaint-1',
    hidden: true,
    moderationReason: 'It is offensive.',
  });
  await screen.findByText('Nothing here', { includeHiddenElements: true });

  await pressControls('Confirm');

  await waitFor(async () =>
    expect(await server.readDocument('complaints/complaint-1')).toMatchObject({
      moderationReason: 'It names a neighbour.',
    }),
  );
});

test('a restored complaint keeps its support count', async () => {
  await writeComplaint(server, { hidden: true, supportCount: 7 });
  await launchApp('admin');

  await pressControls('Moderation', 'Public complaints', 'Hidden', 'Restore');

  await screen.findByText('Visible to the public again');
  expect(await server.readCollection('publicComplaints')).toMatchObject([
    { supportCount: 7 },
  ]);
});

test('one photo is removed from the public view', async () => {
  await writeComplaint(server, {
    attachments: ['photo-1', 'photo-2'].map(buildStoredPhoto),
  });
  await openComplaint(await launchApp('admin'));

  await pressControls('Hide photo');

  expect(await findControl('Restore photo')).toBeOnTheScreen();
  expect(await server.readCollection('publicComplaints')).toMatchObject([
    { photos: [{ id: 'photo-1' }] },
  ]);
});

test("the queue opens on a citizen's report until it is closed", async () => {
  await writeComplaints(server, [{}, {}]);
  await openPublicComplaint(await launchApp('citizen-b'));
  await pressControls('Report', 'Spam', 'Send report');
  await screen.findByText('Thank you. Your report was sent.');
  await launchApp('admin');
  await pressControls('Moderation');
  await waitForComplaints([1]);

  await pressControls(/1 report/, 'Close without action', 'Go back');

  expect(await screen.findByText('No reports')).toBeOnTheScreen();
});

test('an admin sees a reported message without the rest of its thread', async () => {
  const { threadId } = await seedPostWithThread(server);
  const [{ id }] = await server.readCollection(`threads/${threadId}/messages`);
  await sendMessage(server, 'citizen-a', threadId, { text: 'Where is it?' });
  await server.callFunction('citizen-a', 'reportAbuse', {
    target: { type: 'message', id, threadId },
    category: 'fraud',
  });
  await launchApp('admin');

  await pressControls('Moderation');

  expect(await screen.findByText('I think I found it.')).toBeOnTheScreen();
  expect(screen.queryByText('Where is it?')).toBeNull();
});

test('a suspended author reads but cannot write', async () => {
  await writeComplaint(server);
  await openComplaint(await launchApp('admin'));
  await pressControls('Suspend author');
  await fillFields({ Reason: 'Repeated spam.' });
  await pressControls('Suspend');
  await screen.findByText('Account suspended');

  await openComplaint(await launchApp('citizen-a'));

  expect(
    await screen.findByText(/^Your account is suspended/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a reply')).toBeNull();
});

test('a suspension is lifted', async () => {
  await server.firestore.doc('users/citizen-b').update({ suspended: true });
  await launchApp('admin');

  await pressControls(
    'Staff and accounts',
    'Suspended',
    'Lift suspension',
    'Confirm',
  );

  expect(await screen.findByText('Nobody here')).toBeOnTheScreen();
});

test('an admin hides a post with a reason', async () => {
  await seedPost(server);
  await launchApp('admin');

  await pressControls('Moderation', 'Lost & found', 'Hide');
  await fillFields({ Reason: 'It shows a passport.' });
  await pressControls('Confirm');

  await screen.findByText('Nothing here');
  expect(await server.readCollection('lostFoundPosts')).toMatchObject([
    { hidden: true, moderationReason: 'It shows a passport.' },
  ]);
});

test('an admin restores a hidden post', async () => {
  await hidePost(server, (await seedPost(server)).postId);
  await launchApp('admin');

  await pressControls('Moderation', 'Lost & found', 'Hidden', 'Restore');

  await screen.findByText('Nothing here');
  expect(await server.readCollection('lostFoundPosts')).toMatchObject([
    { hidden: false },
  ]);
});

test("an open case shows the reported title after its author's account is deleted", async () => {
  const { postId } = await seedPost(server, { title: 'An offensive title' });
  await server.callFunction('citizen-b', 'reportAbuse', {
    target: { type: 'lostFoundPost', id: postId },
    category: 'offensive',
  });
  await server.callFunction('citizen-a', 'deleteAccount');
  await launchApp('admin');

  await pressControls('Moderation', /An offensive title/);

  expect(await screen.findByText(/^No account is linked/)).toBeOnTheScreen();
  expect(screen.getByText('An offensive title')).toBeOnTheScreen();
});
