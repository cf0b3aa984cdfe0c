import { queueOutcomeSms } from '../../../functions/src/following/queueOutcomeSms';
import { sendQueuedSms } from '../../../functions/src/sms/sendQueuedSms';
import {
  changeStatusAs,
  seedComplaintWithStatus,
} from '../../fixtures/complaints';
import { parseMuscatTime } from '../../fixtures/following';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

function seedOutcome(status, localDateTime = '2027-01-10T10:00') {
  return seedComplaintWithStatus(server, status, {
    now: parseMuscatTime(localDateTime),
  });
}

function createContextAt(localDateTime) {
  return server.createContext(null, { now: parseMuscatTime(localDateTime) });
}

async function runJobsAt(localDateTime) {
  await queueOutcomeSms(createContextAt(localDateTime));
  await sendQueuedSms(createContextAt(localDateTime));
}

function updateOwner(fields) {
  return server.firestore.doc('users/citizen-a').update(fields);
}

async function markNotificationsRead() {
  const { docs } = await server.firestore.collection('notifications').get();
  await Promise.all(docs.map(({ ref }) => ref.update({ read: true })));
}

test.each([
  ['resolved', 'en', 'Jiwar: C-2027-000001 is now: Resolved.'],
  ['rejected', 'en', 'Jiwar: C-2027-000001 is now: Rejected.'],
  ['rejected', 'ar', 'جوار: حالة الشكوى \u2066C-2027-000001\u2069: مرفوضة'],
])(
  'texts only the reference and status of an unread %s complaint in %s',
  async (status, language, expectedText) => {
    await updateOwner({ language });
    await seedOutcome(status);

    await runJobsAt('2027-01-10T10:30');

    expect(server.smsMessages).toEqual([
      { phone: '+96892000001', text: expectedText },
    ]);
  },
);

test('overlapping and later runs text an outcome once', async () => {
  await seedOutcome('resolved');
  await Promise.all([
    runJobsAt('2027-01-10T10:30'),
    runJobsAt('2027-01-10T10:30'),
  ]);

  await runJobsAt('2027-01-11T10:30');

  expect(server.smsMessages).toHaveLength(1);
});

test('sends nothing after 29 minutes', async () => {
  await seedOutcome('resolved');

  await runJobsAt('2027-01-10T10:29');

  expect(server.smsMessages).toEqual([]);
});

test('sends nothing for another status', async () => {
  await seedOutcome('in_progress');

  await runJobsAt('2027-01-10T11:00');

  expect(server.smsMessages).toEqual([]);
});

test.each([
  ['the inbox item is read', markNotificationsRead],
  [
    'the owner has turned it off',
    () => updateOwner({ 'notificationPreferences.outcomeSms': false }),
  ],
  ['the account is deleted', () => updateOwner({ deleted: true })],
  [
    'the complaint is detached from the number',
    complaintId =>
      server.firestore
        .doc(`complaints/${complaintId}`)
        .update({ userId: null }),
  ],
  [
    'the complaint is reopened',
    complaintId =>
      changeStatusAs(
        server,
        'citizen-a',
        {
          complaintId,
          fromStatus: 'resolved',
          toStatus: 'in_progress',
          text: 'It is back.',
        },
        parseMuscatTime('2027-01-10T10:10'),
      ),
  ],
])('sends nothing if %s', async (_title, applyChange) => {
  const { complaintId } = await seedOutcome('resolved');
  await applyChange(complaintId);

  await runJobsAt('2027-01-10T11:00');

  expect(server.smsMessages).toEqual([]);
});

describe('an outcome of 20:00', () => {
  beforeEach(() => seedOutcome('rejected', '2027-01-10T20:00'));

  test.each([
    ['2027-01-10T20:59', 1],
    ['2027-01-10T21:00', 0],
    ['2027-01-11T07:59', 0],
    ['2027-01-11T08:00', 1],
  ])('at %s gives %i messages', async (localDateTime, expectedCount) => {
    await runJobsAt(localDateTime);

    expect(server.smsMessages).toHaveLength(expectedCount);
  });

  test('is not texted in the morning if it was read at night', async () => {
    await runJobsAt('2027-01-10T22:00');
    await markNotificationsRead();

    await runJobsAt('2027-01-11T08:00');

    expect(server.smsMessages).toEqual([]);
  });

  test.each([
    ['2027-01-11T07:59', 0],
    ['2027-01-11T08:00', 1],
  ])(
    'that is still queued at night gives, at %s, %i messages',
    async (localDateTime, expectedCount) => {
      await queueOutcomeSms(createContextAt('2027-01-10T20:59'));
      await runJobsAt('2027-01-10T21:00');

      await runJobsAt(localDateTime);

      expect(server.smsMessages).toHaveLength(expectedCount);
    },
  );
});
