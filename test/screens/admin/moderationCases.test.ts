import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Dimensions, FlatList } from 'react-native';
import {
  buildStoredPhoto,
  writeComplaint,
} from '../../fixtures/complaintDocuments';
import { openComplaint } from '../../fixtures/complaintScreens';
import { setFontScale } from '../../fixtures/fontScale';
import {
  fillFields,
  findControl,
  openLink,
  pressControls,
  waitForTextContent,
} from '../../fixtures/interactions';
import { hidePost, seedPostWithThread } from '../../fixtures/lostFound';
import {
  deletePost,
  editPost,
  reportComplaint,
  reportPost,
  seedReportedPost,
  setFirstPhotoHidden,
  suspendUser,
  SUSPENSION_REASON,
} from '../../fixtures/moderation';
import { seedTicket } from '../../fixtures/supportTickets';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const TITLE = 'Cheap phones';

async function openCase() {
  await launchApp('admin');
  await pressControls('Moderation', new RegExp(TITLE));
}

describe('a case', () => {
  test.each([
    [
      'edited',
      postId => editPost(server, postId, { title: 'Blue umbrella' }),
      /Changed, still public.*Blue umbrella/,
    ],
    ['deleted', postId => deletePost(server, postId), /Deleted/],
  ])(
    'shows the reported post beside the %s one',
    async (_, changePost, expectedText) => {
      await changePost(await seedReportedPost(server, { title: TITLE }));

      await openCase();

      await waitForTextContent('currentVersion', expectedText);
      expect(screen.getByTestId('reportedVersions')).toHaveTextContent(
        new RegExp(TITLE),
      );
    },
  );

  test('shows an unchanged post once', async () => {
    await seedReportedPost(server, { title: TITLE });

    await openCase();

    await screen.findByText(/^Unchanged since reported/);
    expect(screen.queryByTestId('reportedVersions')).toBeNull();
  });

  test('names the post before hiding it', async () => {
    await seedReportedPost(server, { title: TITLE });
    await openCase();

    await pressControls('Hide');

    await waitForTextContent('modal', new RegExp(TITLE));
  });

  test("shows a complaint that outlasts its author's account", async () => {
    await writeComplaint(server, { title: TITLE });
    await reportComplaint(server, 'complaint-1');
    await server.callFunction('citizen-a', 'deleteAccount');

    await openCase();

    await waitForTextContent('currentVersion', /Still public.*Cheap phones/);
  });

  test("opens its author's earlier case with what was done", async () => {
    await hidePost(
      server,
      await seedReportedPost(server, { title: 'Cheap watches' }),
    );
    await seedReportedPost(server, { title: TITLE });
    await openCase();

    await pressControls(/Cheap watches/);

    expect(
      await screen.findByText('The photo shows an identity card.'),
    ).toBeOnTheScreen();
  });

  test("names the author's current role before a suspension", async () => {
    await seedReportedPost(server, { title: TITLE });
    await server.firestore
      .doc('users/citizen-a')
      .update({ role: 'officer', departmentId: 'roads', displayName: 'Hamad' });
    await openCase();

    await pressControls('Suspend author');

    await waitForTextContent('modal', /Hamad.*Officer · Roads/s);
  });

  test.each([
    ['Hide', 'Confirm', 'Content hidden'],
    ['Suspend author', 'Suspend', "Author's account suspended"],
  ])('closes after %s', async (actionLabel, submitLabel, expectedText) => {
    await seedReportedPost(server, { title: TITLE });
    await openCase();

    await pressControls(actionLabel);
    await fillFields({ Reason: 'It is an advertisement.' });
    await pressControls(submitLabel);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Close without action')).toBeNull();
  });

  test('stays open for a report that arrives during a suspension', async () => {
    const postId = await seedReportedPost(server, { title: TITLE });
    const [reporter] = await server.seedCitizens(1);
    await openCase();
    await pressControls('Suspend author');
    await fillFields({ Reason: 'It is an advertisement.' });
    await reportPost(server, postId, reporter.id, 'fraud');
    await screen.findByText('Fraud (1)', { includeHiddenElements: true });

    await pressControls('Suspend');

    await screen.findByText("Author's account suspended");
    expect(screen.getByText('Close without action')).toBeOnTheScreen();
  });
});

describe("the suspension of a department's last officer", () => {
  beforeEach(async () => {
    await writeComplaint(server, {
      departmentId: 'health',
      categoryId: 'health-food',
    });
    await seedReportedPost(server, { title: TITLE });
    await server.firestore
      .doc('users/citizen-a')
      .update({ role: 'officer', departmentId: 'health' });
    await openCase();
  });

  test('warns about its open complaints', async () => {
    await pressControls('Suspend author');

    await waitForTextContent(
      'modal',
      /has 1 open complaint\. This is its last officer/,
    );
  });

  test('is disabled while the warning loads', async () => {
    fireEvent.press(await findControl('Suspend author'));

    expect(screen.getByRole('button', { name: 'Suspend' })).toBeDisabled();
  });
});

describe('a suspended user', () => {
  test('sees the reason on Home', async () => {
    await suspendUser(server, 'citizen-a');

    await launchApp('citizen-a');

    expect(
      await screen.findByText(SUSPENSION_REASON, { exact: false }),
    ).toBeOnTheScreen();
  });

  test('appeals by ticket', async () => {
    await suspendUser(server, 'citizen-a');
    await launchApp('citizen-a');

    await pressControls('Appeal');
    await fillFields({ Message: 'I never asked for money.' });
    await pressControls('Send');

    await screen.findByText('Close ticket');
    expect(await server.readCollection('supportTickets')).toMatchObject([
      { subject: 'Appeal against my suspension' },
    ]);
  });

  test('has the suspension lifted from their ticket', async () => {
    const { ticketId } = await seedTicket(server);
    await suspendUser(server, 'citizen-a');
    await openLink(await launchApp('admin'), `jiwar://tickets/${ticketId}`);

    await pressControls('Lift suspension', 'Confirm');

    await waitFor(async () =>
      expect(await server.readDocument('users/citizen-a')).toMatchObject({
        suspended: false,
        suspensionReason: null,
      }),
    );
  });

  test('blocks another user', async () => {
    const { threadId } = await seedPostWithThread(server);
    await suspendUser(server, 'citizen-a');
    await openLink(await launchApp('citizen-a'), `jiwar://threads/${threadId}`);

    await pressControls('Block user', 'Block user');

    await waitFor(async () =>
      expect(await server.readCollection('userBlocks')).toMatchObject([
        { blockedUserId: 'citizen-b' },
      ]),
    );
  });
});

test('an owner sees that a photo is hidden', async () => {
  await writeComplaint(server, { attachments: [buildStoredPhoto('photo-1')] });
  await setFirstPhotoHidden(server, 'complaint-1');

  await openComplaint(await launchApp('citizen-a'));

  expect(
    await screen.findByText(/hidden this photo from the public/),
  ).toBeOnTheScreen();
});

test("an enquirer's thread omits a hidden post's title", async () => {
  const { postId, threadId } = await seedPostWithThread(server, {
    title: TITLE,
  });
  await hidePost(server, postId);

  await openLink(await launchApp('citizen-b'), `jiwar://threads/${threadId}`);

  expect(await screen.findByText('Title hidden')).toBeOnTheScreen();
  expect(screen.queryByText(TITLE)).toBeNull();
});

describe('with large text', () => {
  const { fontScale: defaultFontScale } = Dimensions.get('window');

  beforeAll(() => setFontScale(3));
  afterAll(() => setFontScale(defaultFontScale));

  test("an appeal's suspension notice scrolls with its messages", async () => {
    const { ticketId } = await seedTicket(server);
    await suspendUser(server, 'citizen-a');

    await openLink(await launchApp('admin'), `jiwar://tickets/${ticketId}`);

    await findControl('Lift suspension');
    const messageList = screen
      .UNSAFE_getAllByType(FlatList)
      .find(({ props }) => props.inverted);
    expect(within(messageList).getByText('Lift suspension')).toBeOnTheScreen();
  });
});
