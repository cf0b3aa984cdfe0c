import { screen } from '@testing-library/react-native';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import { openComplaint } from '../../fixtures/complaintScreens';
import {
  fillFields,
  findControl,
  findField,
  openLink,
  pressControls,
} from '../../fixtures/interactions';
import { seedPostWithThread } from '../../fixtures/lostFound';
import { seedTicket } from '../../fixtures/supportTickets';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const TEXT = 'A crew comes on Monday.';

function closeComplaint() {
  return server.firestore
    .doc('complaints/complaint-1')
    .update({ status: 'closed' });
}

async function transferComplaint() {
  await server.callFunction('admin', 'transferComplaint', {
    complaintId: 'complaint-1',
    departmentId: 'water',
    categoryId: 'water-leak',
    text: 'A burst pipe caused it.',
  });
}

function findCoveredText(text) {
  return screen.findAllByText(text, { includeHiddenElements: true });
}

describe("an officer's text", () => {
  beforeEach(async () => {
    await writeComplaint(server);
    await openComplaint(await launchApp('officer-roads'));
  });

  describe.each([
    ['closure', closeComplaint, 'Closed'],
    ['transfer', transferComplaint, 'No longer available'],
  ])('survives a %s', (_, changeComplaint, changedText) => {
    test.each([
      ['Add a note', []],
      ['Write a reply', ['Reply']],
      ['Reason for rejection', ['More actions', 'Reject']],
      ['Reason', ['More actions', 'Transfer']],
    ])('in the field "%s"', async (label, controlNames) => {
      await pressControls(...controlNames);
      await fillFields({ [label]: TEXT });

      await changeComplaint();

      await findCoveredText(changedText);
      expect(await findField(label)).toHaveDisplayValue(TEXT);
    });
  });

  test.each([
    [['Reply'], 'Send'],
    [['More actions', 'Reject'], 'Confirm'],
    [['More actions', 'Transfer'], 'Confirm'],
  ])(
    'cannot be sent from the sheet of %j after a transfer',
    async (controlNames, submitLabel) => {
      await pressControls(...controlNames);

      await transferComplaint();

      await screen.findByText(
        /^This complaint is no longer with your department/,
      );
      expect(await findControl(submitLabel)).toBeDisabled();
    },
  );
});

test("an owner's reply stays, and cannot be sent, when the complaint closes", async () => {
  await writeComplaint(server);
  await openComplaint(await launchApp('citizen-a'));
  await fillFields({ 'Write a reply': TEXT });

  await closeComplaint();

  await screen.findByText(/^This complaint is closed/);
  expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();
  expect(await findControl('Send')).toBeDisabled();
});

test("an owner's reason for reopening stays when the complaint closes", async () => {
  await writeComplaint(server, { status: 'resolved', resolvedAt: new Date() });
  await openComplaint(await launchApp('citizen-a'));
  await pressControls('Reopen complaint');
  await fillFields({ Reason: TEXT });

  await closeComplaint();

  await findCoveredText('Closed');
  expect(await findField('Reason')).toHaveDisplayValue(TEXT);
});

test('a message stays when an admin closes the ticket', async () => {
  const { ticketId } = await seedTicket(server);
  await launchApp('citizen-a');
  await pressControls('Support', 'The map does not load');
  await fillFields({ 'Write a message': TEXT });

  await server.callFunction('admin', 'closeSupportTicket', { ticketId });

  await screen.findByText('This ticket is closed.');
  expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();
});

describe("an enquirer's message", () => {
  let postId;
  let threadId;

  beforeEach(async () => {
    ({ postId, threadId } = await seedPostWithThread(server));
    await openLink(await launchApp('citizen-b'), `jiwar://threads/${threadId}`);
    await fillFields({ 'Write a message': TEXT });
  });

  test('stays when the owner deletes the post', async () => {
    await server.callFunction('citizen-a', 'deleteLostFoundPost', { postId });

    await screen.findByText('This conversation has ended.');
    expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();
  });

  test('stays when the owner has blocked them', async () => {
    await server.callFunction('citizen-a', 'setUserBlocked', {
      threadId,
      isBlocked: true,
    });

    await pressControls('Send');

    await screen.findByText('This person cannot receive your messages.');
    expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();
  });
});
