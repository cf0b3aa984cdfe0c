import { addMinutes } from 'date-fns';
import {
  DEMO_DISTRICT_PINS,
  seedDistricts,
} from '../../../dev/seed/seedDistricts';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { inboxNotificationSchema } from '../../../domain/notifications/notification';
import { deliverNotification } from '../../../functions/src/notifications/deliverNotification';
import { addQueuedSms } from '../../../functions/src/sms/addQueuedSms';
import { SmsRejectedError } from '../../../functions/src/sms/attemptSms';
import { sendQueuedSms } from '../../../functions/src/sms/sendQueuedSms';
import { queueUrgentSms } from '../../../functions/src/urgency/queueUrgentSms';
import { seedOfficer } from '../../fixtures/assignments';
import {
  changeStatusAs,
  seedComplaint,
  seedComplaintWithStatus,
} from '../../fixtures/complaints';
import { listRecipientIds } from '../../fixtures/notificationRecipients';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const FLOOD = { categoryId: 'roads-flooding', ...DEMO_DISTRICT_PINS.seeb };
const BURST_PIPE = { departmentId: 'water', categoryId: 'water-burst' };

function listAlertedIds() {
  return listRecipientIds(server, 'complaint_urgent');
}

/** Delivers the trigger of every notification about `complaintIds`, concurrently. */
async function runSmsTriggers(complaintIds, now = new Date()) {
  const notifications = await server.readCollection('notifications');
  await Promise.all(
    notifications
      .filter(({ targetId }) => complaintIds.includes(targetId))
      .map(notification =>
        queueUrgentSms(server.createContext(null, { now }), notification),
      ),
  );
}

function deleteNotifications() {
  return server.firestore.recursiveDelete(
    server.firestore.collection('notifications'),
  );
}

test.each([
  [['seeb'], ['muttrah'], ['officer-roads']],
  [[], ['muttrah'], ['officer-roads']],
  [['seeb'], ['deleted'], ['officer-1', 'officer-roads']],
  [['amerat'], ['muttrah'], ['officer-1', 'officer-roads']],
])(
  'with officers for %j and %j, an urgent complaint in seeb alerts %j and the supervisor',
  async (firstIds, secondIds, expected) => {
    await seedDistricts(server);
    await server.firestore
      .doc('users/officer-roads')
      .update({ districtIds: firstIds });
    await seedOfficer(server, 1, { districtIds: secondIds });

    await seedComplaint(server, FLOOD);

    expect(await listAlertedIds()).toEqual([...expected, 'supervisor-roads']);
  },
);

test('a non-urgent complaint creates no alert', async () => {
  await seedComplaint(server);

  expect(await listAlertedIds()).toEqual([]);
});

test('setting urgency alerts the colleagues of its author', async () => {
  const { complaintId } = await seedComplaint(server);

  await server.callFunction('officer-roads', 'updateComplaintDetails', {
    complaintId,
    isUrgent: true,
  });

  expect(await listAlertedIds()).toEqual(['supervisor-roads']);
});

test("an urgent complaint's transfer sends each new recipient one notification", async () => {
  const { complaintId } = await seedComplaint(server, FLOOD);
  await deleteNotifications();

  await server.callFunction('officer-roads', 'transferComplaint', {
    ...BURST_PIPE,
    complaintId,
    text: 'A pipe caused it.',
  });

  expect(await listAlertedIds()).toEqual(['admin', 'officer-water']);
  expect(await listRecipientIds(server, 'complaint_assigned')).toEqual([]);
});

test('a transfer to an urgent category alerts the new department', async () => {
  const { complaintId } = await seedComplaint(server);

  await server.callFunction('officer-roads', 'transferComplaint', {
    ...BURST_PIPE,
    complaintId,
    text: 'A pipe caused it.',
  });

  expect(await listAlertedIds()).toEqual(['admin', 'officer-water']);
});

test('reopening an urgent complaint alerts again', async () => {
  const { complaintId } = await seedComplaintWithStatus(
    server,
    'resolved',
    FLOOD,
  );
  await deleteNotifications();

  await changeStatusAs(server, 'citizen-a', {
    complaintId,
    fromStatus: 'resolved',
    toStatus: 'in_progress',
    text: 'It is flooded again.',
  });

  expect(await listAlertedIds()).toEqual(['officer-roads', 'supervisor-roads']);
});

test.each([
  ['supervisor-roads', FLOOD],
  ['admin', BURST_PIPE],
])(
  'the only SMS goes to %s, with the reference and no title',
  async (userId, fields) => {
    await server.firestore.doc(`users/${userId}`).update({ language: 'en' });
    const { complaintId, refNo } = await seedComplaint(server, fields);

    await runSmsTriggers([complaintId]);

    expect(await server.readCollection('queuedSms')).toMatchObject([
      { userId, text: `Jiwar: ${refNo} is urgent and needs action now.` },
    ]);
  },
);

test.each([
  [29, 1],
  [30, 2],
])(
  'a second urgent complaint after %i minutes makes %i SMS',
  async (minuteCount, expectedCount) => {
    const now = new Date();
    const first = await seedComplaint(server, FLOOD);
    const second = await seedComplaint(server, FLOOD);
    await runSmsTriggers([first.complaintId], now);

    await runSmsTriggers([second.complaintId], addMinutes(now, minuteCount));

    expect(await server.readCollection('queuedSms')).toHaveLength(
      expectedCount,
    );
  },
);

test('20 concurrent urgent complaints make one SMS', async () => {
  const citizens = await server.seedCitizens(20);
  const submissions = await Promise.all(
    citizens.map(owner => seedComplaint(server, { ...FLOOD, owner })),
  );

  await runSmsTriggers(submissions.map(({ complaintId }) => complaintId));

  expect(await server.readCollection('queuedSms')).toHaveLength(1);
});

test('a trigger that is delivered again an hour later makes no second SMS', async () => {
  const { complaintId } = await seedComplaint(server, FLOOD);
  await runSmsTriggers([complaintId]);

  await runSmsTriggers([complaintId], addMinutes(new Date(), 60));

  expect(await server.readCollection('queuedSms')).toHaveLength(1);
});

describe("with the day's SMS budget exhausted", () => {
  const EXPECTED_PHONES = ['citizen-b', 'supervisor-roads'].map(
    uid => getTestUser(uid).phone,
  );

  async function deliverUrgentAlert() {
    await seedComplaint(server, FLOOD);
    const notifications = await server.readCollection('notifications');
    await deliverNotification(
      server.createContext(),
      inboxNotificationSchema.parse(
        notifications.find(({ userId }) => userId === 'supervisor-roads'),
      ),
    );
  }

  beforeEach(async () => {
    await server.firestore
      .doc('settings/private')
      .set({ queuedSmsDailyBudget: 1 });
    const batch = server.firestore.batch();
    for (const text of ['First', 'Second']) {
      addQueuedSms(server.createContext(), batch, getTestUser('citizen-b'), {
        text,
      });
    }
    await batch.commit();
    await sendQueuedSms(server.createContext());
  });

  test('the trigger sends the urgent SMS without the job', async () => {
    await deliverUrgentAlert();

    expect(server.smsMessages.map(({ phone }) => phone)).toEqual(
      EXPECTED_PHONES,
    );
  });

  test('the trigger sends the urgent SMS although its push fails', async () => {
    await server.firestore
      .doc('users/supervisor-roads')
      .update({ pushToken: 'first' });
    jest
      .spyOn(server.dependencies.pushSender, 'sendPush')
      .mockRejectedValue(new Error('sender is unavailable'));

    await expect(deliverUrgentAlert()).rejects.toThrow('sender is unavailable');

    expect(server.smsMessages.map(({ phone }) => phone)).toEqual(
      EXPECTED_PHONES,
    );
  });

  test('the job retries an urgent SMS that the gateway rejected', async () => {
    jest
      .spyOn(server.dependencies.smsGateway, 'sendSms')
      .mockRejectedValueOnce(new SmsRejectedError('status=503'));
    await deliverUrgentAlert();

    await sendQueuedSms(
      server.createContext(null, { now: addMinutes(new Date(), 1) }),
    );

    expect(server.smsMessages.map(({ phone }) => phone)).toEqual(
      EXPECTED_PHONES,
    );
  });
});

test.each([
  ['muttrah', DEMO_DISTRICT_PINS.muttrah, ['officer-1']],
  ['seeb', { lat: 23.64, lng: 58.19 }, []],
])(
  'moving an urgent pin from seeb to %s alerts only its new officers',
  async (_, pin, expected) => {
    await seedDistricts(server);
    await seedOfficer(server, 1, { districtIds: ['muttrah'] });
    await seedOfficer(server, 2, { districtIds: ['muttrah', 'seeb'] });
    const { complaintId } = await seedComplaint(server, FLOOD);
    await deleteNotifications();

    await server.callFunction('officer-roads', 'updateComplaintDetails', {
      complaintId,
      ...pin,
    });

    expect(await listAlertedIds()).toEqual(expected);
  },
);
