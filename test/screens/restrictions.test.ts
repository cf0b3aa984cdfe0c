import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../domain/dateTime';
import { getUploadQuota } from '../../domain/media/uploadQuotas';
import {
  BOOKING_QUOTA,
  COMPLAINT_QUOTA,
  MESSAGE_QUOTA,
  POST_QUOTA,
  REPORT_QUOTA,
  TICKET_QUOTA,
} from '../../domain/quotas';
import { setUpCallableFaults } from '../fixtures/callableFaults';
import { seedComplaint } from '../fixtures/complaints';
import {
  fillFields,
  findControl,
  findField,
  openLink,
  pressControls,
} from '../fixtures/interactions';
import {
  buildPostInput,
  seedPost,
  seedPostWithThread,
} from '../fixtures/lostFound';
import { seedQuotaUsage } from '../fixtures/seedQuotaUsage';
import { setUpTestApp } from '../fixtures/testApp';

const { server, launchApp } = setUpTestApp();
const { dropNextResponse } = setUpCallableFaults();

const POST_TITLE = buildPostInput().title;
const TICKET_FORM_ROUTE = ['More', 'Technical support', 'New ticket'];
const TICKET_FIELDS = {
  Subject: 'No code arrives',
  Message: 'I have tried three times today.',
};
const SUSPENSION_TEXT = /^Your account is suspended/;

function seedUsage(quota, useCount = quota.maxCount, now = new Date()) {
  return seedQuotaUsage(
    server.createContext('citizen-a', { now }),
    quota,
    useCount,
  );
}

function suspendCitizen() {
  return server.firestore.doc('users/citizen-a').update({ suspended: true });
}

async function fillTicketForm() {
  await launchApp('citizen-a');
  await pressControls(...TICKET_FORM_ROUTE);
  await fillFields(TICKET_FIELDS);
}

const FORMS = [
  ['complaint', COMPLAINT_QUOTA, ['New complaint'], /up to 10 complaints/],
  ['ticket', TICKET_QUOTA, TICKET_FORM_ROUTE, /up to 5 tickets/],
  ['post', POST_QUOTA, ['More', 'My posts', 'New post'], /up to 5 posts/],
  ['booking', BOOKING_QUOTA, ['Appointments', /^Book /], /up to 20 times/],
  [
    'message',
    MESSAGE_QUOTA,
    ['Lost & found', POST_TITLE, /^Message /],
    /up to 200 messages/,
  ],
  [
    'report',
    REPORT_QUOTA,
    ['Lost & found', POST_TITLE, /^Report/],
    /up to 20 reports/,
  ],
];

describe('before any input', () => {
  beforeEach(() => seedPost(server, { owner: 'citizen-b' }));

  test.each(FORMS.filter(([name]) => name !== 'ticket'))(
    'the %s form shows a suspension',
    async (_name, _quota, route) => {
      await suspendCitizen();
      await launchApp('citizen-a');

      await pressControls(...route);

      expect(await screen.findByText(SUSPENSION_TEXT)).toBeOnTheScreen();
      expect(
        screen.queryByRole('button', {
          name: /^(Next|Send|Publish|Roads)/,
          disabled: false,
        }),
      ).toBeNull();
    },
  );

  test.each(FORMS)(
    'the %s form shows an exhausted quota',
    async (_, quota, route, expectedText) => {
      await seedUsage(quota);
      await launchApp('citizen-a');

      await pressControls(...route);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});

test("an exhausted quota replaces a conversation's text field", async () => {
  await seedPostWithThread(server, {
    owner: 'citizen-b',
    enquirer: 'citizen-a',
  });
  await seedUsage(MESSAGE_QUOTA);
  await launchApp('citizen-a');

  await pressControls('Lost & found', POST_TITLE, 'Open conversation');

  await screen.findByText(/up to 200 messages/);
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('uses before the window restrict nothing', async () => {
  await seedUsage(TICKET_QUOTA, 5, new Date(Date.now() - DAY_MS));
  await fillTicketForm();

  await pressControls('Send');

  expect(await findControl('Close ticket')).toBeOnTheScreen();
});

test('the retry of the last allowed ticket succeeds after a lost response', async () => {
  await seedUsage(TICKET_QUOTA, 4);
  await fillTicketForm();
  dropNextResponse('createSupportTicket');
  await pressControls('Send');
  await screen.findByText(/^Couldn't reach the server/);

  await pressControls('Send');

  expect(await findControl('Close ticket')).toBeOnTheScreen();
});

test('a suspension during typing keeps the text and disables Publish', async () => {
  await launchApp('citizen-a');
  await pressControls('More', 'My posts', 'New post');
  await fillFields({ Title: POST_TITLE });

  await suspendCitizen();

  await screen.findByText(SUSPENSION_TEXT);
  expect(await findControl('Publish')).toBeDisabled();
  expect(await findField('Title')).toHaveDisplayValue(POST_TITLE);
});

test('a suspension replaces a confirmation', async () => {
  const { complaintId } = await seedComplaint(server);
  await suspendCitizen();
  await openLink(
    await launchApp('citizen-a'),
    `jiwar://complaints/${complaintId}`,
  );

  await pressControls('More actions', /^Withdraw/);

  expect(screen.getByTestId('modal')).toHaveTextContent(
    /Your account is suspended.*Close$/,
  );
});

test('an exhausted upload quota replaces the camera and gallery', async () => {
  await seedUsage(getUploadQuota('photo'));
  await launchApp('citizen-a');

  await pressControls(...TICKET_FORM_ROUTE);

  expect(await screen.findByText(/upload/i)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
});

test("an exhausted recording quota replaces the wizard's Record button", async () => {
  await seedUsage(getUploadQuota('audio'));
  await launchApp('citizen-a');

  await pressControls('New complaint', 'Pothole');

  expect(await screen.findByText(/upload limit/)).toBeOnTheScreen();
  expect(screen.queryByText('Record instead of typing')).toBeNull();
});
