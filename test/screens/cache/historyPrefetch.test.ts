import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { buildSubmission, seedComplaint } from '../../fixtures/complaints';
import { pressControls, setOnline } from '../../fixtures/interactions';
import {
  buildTicketInput,
  seedTicket,
  sendTicketReply,
} from '../../fixtures/supportTickets';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

function waitForCachedText({ storage }, cacheKey, text) {
  return waitFor(async () =>
    expect(
      await storage.getItem(`jiwar/v1/cache/citizen-a/${cacheKey}`),
    ).toContain(text),
  );
}

test('a complaint that was never opened shows its latest reply offline', async () => {
  const replyText = 'A crew is on its way.';
  const { complaintId } = await seedComplaint(server);
  const device = await launchApp('citizen-a');
  await pressControls('Complaints');
  await server.callFunction('officer-roads', 'addComplaintReply', {
    requestId: randomUUID(),
    complaintId,
    text: replyText,
  });
  await waitForCachedText(
    device,
    `complaints/${complaintId}/events`,
    replyText,
  );
  await setOnline(device, false);

  await pressControls(new RegExp(buildSubmission().title));

  expect((await screen.findAllByText(replyText))[0]).toBeOnTheScreen();
});

test('a ticket that was never opened shows its messages offline', async () => {
  const { subject, text } = buildTicketInput();
  const { ticketId } = await seedTicket(server);
  const device = await launchApp('citizen-a');
  await pressControls('More', 'Technical support');
  await waitForCachedText(device, `messages/${ticketId}`, text);
  await setOnline(device, false);

  await pressControls(new RegExp(subject));

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("a ticket's unread reply opens offline from the inbox", async () => {
  const replyText = 'Please update the app.';
  const { ticketId } = await seedTicket(server);
  const device = await launchApp('citizen-a');
  await server.callFunction('admin', 'addSupportTicketReply', {
    requestId: randomUUID(),
    ticketId,
    text: replyText,
  });
  await waitForCachedText(device, `messages/${ticketId}`, replyText);
  await setOnline(device, false);

  await pressControls(/^Notifications/, new RegExp(buildTicketInput().subject));

  expect(await screen.findByText(replyText)).toBeOnTheScreen();
});

test('the unread replies to several tickets are cached, also a later reply', async () => {
  const sendReply = ({ ticketId }, text) =>
    sendTicketReply(server, 'admin', ticketId, { text });
  const tickets = [await seedTicket(server), await seedTicket(server)];
  await Promise.all(tickets.map(ticket => sendReply(ticket, 'First reply')));
  const device = await launchApp('citizen-a');
  for (const { ticketId } of tickets) {
    await waitForCachedText(device, `messages/${ticketId}`, 'First reply');
  }

  await sendReply(tickets[0], 'Second reply');

  await waitForCachedText(
    device,
    `messages/${tickets[0].ticketId}`,
    'Second reply',
  );
});
