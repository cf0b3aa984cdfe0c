import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import {
  fillFields,
  findControl,
  findField,
  openLink,
  pressControls,
  signInWithCode,
} from '../../fixtures/interactions';
import {
  buildTicketInput,
  seedTicket,
  sendTicketReply,
} from '../../fixtures/supportTickets';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();
const { dropNextResponse } = setUpCallableFaults();

const { subject, text } = buildTicketInput();

async function fillTicketForm() {
  await launchApp('citizen-a');
  await pressControls('Support', 'New ticket');
  await fillFields({ Subject: subject, Message: text });
}

async function sendReply(replyText) {
  await fillFields({ 'Write a message': replyText });
  await pressControls('Send');
  await screen.findByDisplayValue('');
  await findControl('Send');
  await screen.findByText(replyText);
}

describe('a guest', () => {
  test("sees the governorate's contact details", async () => {
    await launchApp();

    await pressControls('Support');

    expect(await findControl('Call us')).toHaveTextContent(/\+968\s24\s000000/);
    expect(await findControl('Email us')).toHaveTextContent(
      /help@governorate\.example/,
    );
  });

  test('continues to the ticket form after signing in', async () => {
    await launchApp();
    await pressControls('Support', 'New ticket', 'Sign in');

    await signInWithCode('+96892000001');

    expect(await findField('Subject')).toBeOnTheScreen();
  });
});

describe('a user', () => {
  describe('after sending a ticket with a screenshot', () => {
    beforeEach(async () => {
      await fillTicketForm();
      await pressControls('Gallery');
      await findControl('Photo 1');
      await pressControls('Send');
    });

    test('sees the ticket', async () => {
      expect(await screen.findByText(text)).toBeOnTheScreen();
      expect(await findControl('Screenshot')).toBeOnTheScreen();
    });

    test('finds it in their list', async () => {
      await findControl('Screenshot');

      await pressControls('Go back');

      expect(await findControl(subject)).toHaveTextContent(/Open/);
    });
  });

  test('opens one ticket when a lost response is retried', async () => {
    await fillTicketForm();
    dropNextResponse('createSupportTicket');
    await pressControls('Send');
    await screen.findByText(/Couldn't reach the server/);

    await pressControls('Send');

    await screen.findByText(text);
    expect(await server.readCollection('supportTickets')).toHaveLength(1);
  });

  test('sees the daily limit', async () => {
    await fillTicketForm();

    for (let ticketIndex = 0; ticketIndex < 5; ticketIndex += 1) {
      await seedTicket(server);
    }

    expect(
      await screen.findByText(/You can open up to 5 tickets a day/),
    ).toBeOnTheScreen();
    expect(await findControl('Send')).toBeDisabled();
  });

  describe('who opens a ticket from the notification of its reply', () => {
    beforeEach(async () => {
      const { ticketId } = await seedTicket(server);
      await sendTicketReply(server, 'admin', ticketId, {
        text: 'Please update.',
      });
      await launchApp('citizen-a');
      await pressControls(/^Notifications, /, 'The ticket has a new reply');
    });

    test('gets the Answered status', async () => {
      expect(await screen.findByText('Answered')).toBeOnTheScreen();
    });

    test('sets it to Open with a reply', async () => {
      await screen.findByText('Answered');

      await sendReply('It still fails.');

      expect(await screen.findByText('Open')).toBeOnTheScreen();
    });
  });
});

describe("the admin's queue", () => {
  test('lists the ticket that has waited longest first', async () => {
    await seedTicket(server, { subject: 'Newer ticket' });
    await seedTicket(server, {
      owner: 'citizen-b',
      subject: 'Older ticket',
      now: subHours(new Date(), 5),
    });
    await launchApp('admin');

    await pressControls('Tickets');

    const cards = await screen.findAllByRole('button', {
      name: /(Newer|Older) ticket/,
    });
    expect(cards).toHaveLength(2);
    expect(cards[0]).toHaveTextContent(/Older ticket.*Maryam Al Harthy/);
  });

  test('a reply moves the ticket from Open to Answered', async () => {
    await seedTicket(server);
    await launchApp('admin');
    await pressControls('Tickets', subject);

    await sendReply('Please update.');

    await pressControls('Go back');
    await screen.findByText('No ticket has this status.');
    await pressControls('Answered');
    expect(await findControl(subject)).toBeOnTheScreen();
  });
});

test.each(['citizen-a', 'admin'])(
  '%s closes a ticket, which then takes no message',
  async uid => {
    const { ticketId } = await seedTicket(server);
    await openLink(await launchApp(uid), `jiwar://tickets/${ticketId}`);

    await pressControls('Close ticket', 'Close ticket');

    expect(await screen.findByText('This ticket is closed.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write a message')).toBeNull();
  },
);
