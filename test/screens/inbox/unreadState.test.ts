import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { addNotification } from '../../../functions/src/notifications/addNotification';
import { NEWEST_UNREAD_COUNT } from '../../../src/services/notificationService';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import { openComplaint } from '../../fixtures/complaintScreens';
import { findControl, pressControls } from '../../fixtures/interactions';
import {
  seedPost,
  seedPostWithThread,
  sendMessage,
} from '../../fixtures/lostFound';
import { seedOffice } from '../../fixtures/office';
import { POST_TITLE } from '../../fixtures/postForm';
import { waitForPushToken } from '../../fixtures/pushes';
import {
  buildTicketInput,
  seedTicket,
  sendTicketReply,
} from '../../fixtures/supportTickets';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

function seedNotifications(uid, notifications) {
  const batch = server.firestore.batch();
  for (const notification of notifications) {
    addNotification(
      server.createContext(),
      batch,
      getTestUser(uid),
      notification,
    );
  }
  return batch.commit();
}

function waitForUnreadTargetIds(uid, expectedIds) {
  return waitFor(async () =>
    expect(
      (await server.readCollection('notifications'))
        .filter(({ userId, read }) => userId === uid && !read)
        .map(({ targetId }) => targetId),
    ).toEqual(expectedIds),
  );
}

async function seedComplaintId() {
  await writeComplaint(server);
  return 'complaint-1';
}

function sendComplaintReply(uid) {
  return server.callFunction(uid, 'addComplaintReply', {
    requestId: randomUUID(),
    complaintId: 'complaint-1',
    text: 'Is there any news?',
  });
}

test.each([
  ['complaint', 'citizen-a', 'complaint_replied', seedComplaintId],
  ['complaint', 'officer-roads', 'complaint_replied', seedComplaintId],
  [
    'publicComplaint',
    'citizen-b',
    'supported_complaint_resolved',
    seedComplaintId,
  ],
  [
    'appointment',
    'citizen-a',
    'appointment_reminder',
    async () => (await (await seedOffice(server)).seedBooking()).appointmentId,
  ],
  [
    'lostFoundPost',
    'citizen-a',
    'lost_found_post_expired',
    async () => (await seedPost(server)).postId,
  ],
  [
    'supportTicket',
    'citizen-a',
    'support_ticket_closed',
    async () => (await seedTicket(server)).ticketId,
  ],
  ['settings', 'admin', 'sms_budget_low', () => 'settings'],
  ['staffAccount', 'admin', 'staff_signed_in', () => 'officer-roads'],
])(
  "opening a %s from its alert marks only that target's notifications of %s read",
  async (targetType, uid, kind, seedTarget) => {
    const targetId = await seedTarget();
    await seedNotifications(uid, [
      { kind, targetId },
      { kind, targetId },
      { kind, targetId: 'other' },
    ]);
    const { localNotifications } = await launchApp(uid);
    await findControl('Notifications, 3 unread');

    await act(async () =>
      localNotifications.pressAlert({ targetType, targetId }),
    );

    await waitForUnreadTargetIds(uid, ['other']);
  },
);

test('opening a ticket from the queue marks its notification read', async () => {
  await seedTicket(server);
  await launchApp('admin');
  await findControl('Notifications, 1 unread');

  await pressControls('Tickets', buildTicketInput().subject);

  await waitForUnreadTargetIds('admin', []);
});

test("a notification beyond the listener's limit is marked read", async () => {
  const kind = 'complaint_replied';
  const otherIds = Array(NEWEST_UNREAD_COUNT).fill('other');
  // The badge's query is in descending order of time, then of id.
  await seedNotifications('citizen-a', [
    { id: 'a', kind, targetId: await seedComplaintId() },
    ...otherIds.map((targetId, index) => ({
      id: `b-${index}`,
      kind,
      targetId,
    })),
  ]);

  await openComplaint(await launchApp('citizen-a'));

  await waitForUnreadTargetIds('citizen-a', otherIds);
});

describe('a reply to a complaint', () => {
  beforeEach(async () => {
    await writeComplaint(server);
    await openComplaint(await launchApp('citizen-a'));
  });

  test('is marked read while the complaint is open', async () => {
    await sendComplaintReply('officer-roads');

    await waitForUnreadTargetIds('citizen-a', []);
  });

  test('raises the count after the user has left the complaint', async () => {
    await pressControls('Go back');

    await sendComplaintReply('officer-roads');

    expect(await findControl('Notifications, 1 unread')).toBeOnTheScreen();
  });
});

// Each seed function leaves one unread notification, and resolves to a function that sends the next message.
describe.each([
  [
    "a post's owner",
    'citizen-a',
    async () => {
      const { threadId } = await seedPostWithThread(server);
      return () => sendMessage(server, 'citizen-b', threadId);
    },
  ],
  [
    "a ticket's owner",
    'citizen-a',
    async () => {
      const { ticketId } = await seedTicket(server);
      await sendTicketReply(server, 'admin', ticketId);
      return () => sendTicketReply(server, 'admin', ticketId);
    },
  ],
  [
    'an admin',
    'admin',
    async () => {
      const { ticketId } = await seedTicket(server);
      return () => sendTicketReply(server, 'citizen-a', ticketId);
    },
  ],
  [
    'an officer',
    'officer-roads',
    async () => {
      await writeComplaint(server);
      await sendComplaintReply('citizen-a');
      return () => sendComplaintReply('citizen-a');
    },
  ],
])('after "Mark all as read" by %s', (_title, uid, seedConversation) => {
  let localNotifications;
  let sendNextMessage;

  function waitForAlertCount(expectedCount) {
    return waitFor(() =>
      expect(localNotifications.shownAlerts).toHaveLength(expectedCount),
    );
  }

  beforeEach(async () => {
    ({ localNotifications } = await launchApp(uid));
    await waitForPushToken(server, uid);
    sendNextMessage = await seedConversation();
    await waitForAlertCount(1);
    await pressControls('Notifications, 1 unread', 'Mark all as read');
    await waitForUnreadTargetIds(uid, []);
    await waitForAlertCount(0);
  });

  test('a further message raises an alert', async () => {
    await sendNextMessage();

    await waitForAlertCount(1);
  });

  test('a further message adds an unread row', async () => {
    await sendNextMessage();

    expect(await screen.findAllByLabelText('Unread')).toHaveLength(1);
  });

  test('a further message raises the count', async () => {
    await pressControls('Go back');

    await sendNextMessage();

    expect(await findControl('Notifications, 1 unread')).toBeOnTheScreen();
  });
});

describe('an unread lost-and-found message', () => {
  const TAB_LABEL = 'Lost & found, unread messages';

  beforeEach(async () => {
    await seedPostWithThread(server);
    await launchApp('citizen-a');
  });

  test('marks the tab and its messages button', async () => {
    await pressControls(TAB_LABEL);

    expect(await screen.findByLabelText('Unread messages')).toBeOnTheScreen();
  });

  test('no longer marks them after its thread is opened', async () => {
    await pressControls(TAB_LABEL, 'Messages', POST_TITLE);
    await screen.findByText('I think I found it.');
    await pressControls('Go back', 'Go back');

    await waitFor(() =>
      expect(screen.queryAllByLabelText(/unread messages/i).length).toBe(0),
    );
  });
});

test("opening a complaint dismisses only that complaint's alert", async () => {
  await writeComplaint(server);
  const device = await launchApp('citizen-a');
  for (const targetId of ['complaint-1', 'complaint-2']) {
    await device.localNotifications.showAlert({
      notificationId: targetId,
      targetType: 'complaint',
      targetId,
    });
  }

  await openComplaint(device);

  await waitFor(() =>
    expect(device.localNotifications.shownAlerts).toMatchObject([
      { targetId: 'complaint-2' },
    ]),
  );
});
