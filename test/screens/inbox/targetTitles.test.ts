import { screen, waitFor } from '@testing-library/react-native';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { addNotification } from '../../../functions/src/notifications/addNotification';
import { buildOfficeClosure } from '../../fixtures/appointments';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import {
  buildSubmission,
  seedComplaintWithStatus,
} from '../../fixtures/complaints';
import {
  pressControls,
  setOnline,
  findControl,
} from '../../fixtures/interactions';
import {
  hidePost,
  seedPost,
  seedPostWithThread,
} from '../../fixtures/lostFound';
import { seedOffice, SERVICE_NAME } from '../../fixtures/office';
import { POST_TITLE } from '../../fixtures/postForm';
import { waitForPushToken } from '../../fixtures/pushes';
import {
  buildTicketInput,
  seedTicket,
  sendTicketReply,
} from '../../fixtures/supportTickets';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

async function cancelBookingByClosure() {
  const { firstDate, seedBooking } = await seedOffice(server);
  await seedBooking();
  await server.callFunction('admin', 'saveOfficeClosure', {
    ...buildOfficeClosure({ startDate: firstDate, endDate: firstDate }),
    closureId: 'storm',
    isConfirmed: true,
  });
}

test.each([
  [
    'a status change',
    'citizen-a',
    buildSubmission().title,
    () => seedComplaintWithStatus(server, 'received'),
  ],
  ['a message', 'citizen-a', POST_TITLE, () => seedPostWithThread(server)],
  [
    'a hidden post',
    'citizen-a',
    POST_TITLE,
    async () => hidePost(server, (await seedPost(server)).postId),
  ],
  [
    'a new ticket',
    'admin',
    buildTicketInput().subject,
    () => seedTicket(server),
  ],
  [
    "a ticket's reply",
    'citizen-a',
    buildTicketInput().subject,
    async () =>
      sendTicketReply(server, 'admin', (await seedTicket(server)).ticketId),
  ],
])(
  'the row of %s names its target, and the alert does not',
  async (_title, uid, expectedTitle, causeNotification) => {
    const { localNotifications } = await launchApp(uid);
    await waitForPushToken(server, uid);
    await pressControls('Notifications');

    await causeNotification();

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    await waitFor(() => expect(localNotifications.shownAlerts).toHaveLength(1));
    expect(JSON.stringify(localNotifications.shownAlerts)).not.toContain(
      expectedTitle,
    );
  },
);

test('the row of a cancellation names its service once', async () => {
  await launchApp('citizen-a');
  await pressControls('Notifications');

  await cancelBookingByClosure();

  expect(await screen.findAllByText(new RegExp(SERVICE_NAME))).toHaveLength(1);
});

test("a supporter's row names the complaint only while it is public", async () => {
  await writeComplaint(server);
  const batch = server.firestore.batch();
  addNotification(server.createContext(), batch, getTestUser('citizen-b'), {
    kind: 'supported_complaint_resolved',
    targetId: 'complaint-1',
  });
  await batch.commit();
  await launchApp('citizen-b');
  await pressControls('Notifications, 1 unread');
  await screen.findByText('Complaint 1');

  await server.callFunction('admin', 'setComplaintHidden', {
    complaintId: 'complaint-1',
    hidden: true,
  });

  await waitFor(() =>
    expect(screen.queryAllByText('Complaint 1').length).toBe(0),
  );
});

test('offline, an inbox that was never opened lists what its badge counts', async () => {
  await seedComplaintWithStatus(server, 'received');
  const device = await launchApp('citizen-a');
  await findControl('Notifications, 1 unread');
  await setOnline(device, false);

  await pressControls('Notifications, 1 unread');

  expect(screen.getByText(buildSubmission().title)).toBeOnTheScreen();
});
