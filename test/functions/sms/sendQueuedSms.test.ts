import { addDays, addHours, addMinutes, addSeconds } from 'date-fns';
import { addQueuedSms } from '../../../functions/src/sms/addQueuedSms';
import { sendQueuedSms } from '../../../functions/src/sms/sendQueuedSms';
import { findPathsContaining } from '../../fixtures/databaseScan';
import {
  createUnconfirmingGateway,
  rejectingGateway,
} from '../../fixtures/smsGateways';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
const NOW = new Date('2027-03-10T08:00:00Z');
const RECIPIENT = { id: 'recipient-uid', phone: '+96892123456' };
const TEXT = 'The office cancelled your appointment';

async function queueMessages(messages, recipient = RECIPIENT) {
  const context = server.createContext(null, { now: NOW });
  const batch = server.firestore.batch();
  messages.forEach(message =>
    addQueuedSms(context, batch, recipient, { text: TEXT, ...message }),
  );
  await batch.commit();
}

function buildMessages(messageCount) {
  return Array.from({ length: messageCount }, (_, index) => ({
    text: `Message ${index}`,
  }));
}

function runJob(overrides = {}) {
  return sendQueuedSms(server.createContext(null, { now: NOW, ...overrides }));
}

async function readStatuses() {
  return (await server.readCollection('queuedSms')).map(({ status }) => status);
}

function setBudget(queuedSmsDailyBudget) {
  return server.firestore.doc('settings/private').set({ queuedSmsDailyBudget });
}

test('sends a queued message once', async () => {
  await queueMessages([{}]);

  await runJob();
  await runJob({ now: addHours(NOW, 1) });

  expect(server.smsMessages).toEqual([{ phone: RECIPIENT.phone, text: TEXT }]);
});

test('queues nothing for a deleted account', async () => {
  await queueMessages([{}], null);

  expect(await readStatuses()).toEqual([]);
});

test('fails the commit that repeats a fixed id', async () => {
  await queueMessages([{ id: 'first' }]);

  await expect(queueMessages([{ id: 'first' }])).rejects.toThrow(
    'ALREADY_EXISTS',
  );
});

test('sends each of 120 messages once in three overlapping runs', async () => {
  const messages = buildMessages(120);
  await queueMessages(messages);

  await Promise.all([runJob(), runJob(), runJob()]);

  expect(server.smsMessages.map(({ text }) => text).sort()).toEqual(
    messages.map(({ text }) => text).sort(),
  );
});

test('keeps 10 sends in progress at most', async () => {
  await queueMessages(buildMessages(20));
  const leaseCounts = [];
  const resolvers = [];
  const smsGateway = {
    sendSms: () =>
      new Promise(async resolve => {
        if (resolvers.push(resolve) === 10) {
          const messages = await server.readCollection('queuedSms');
          leaseCounts.push(
            messages.filter(message => message.unconfirmedAttemptCount).length,
          );
          resolvers.splice(0).forEach(resolveSend => resolveSend());
        }
      }),
  };

  await runJob({ smsGateway });

  expect(leaseCounts).toEqual([10, 10]);
});

test.each([
  ['sent', NOW],
  ['failed', addDays(NOW, 2)],
])(
  'a %s message keeps neither its recipient nor its text',
  async (status, now) => {
    await queueMessages([{ causeId: 'closure' }]);

    await runJob({ now });

    expect(await server.readCollection('queuedSms')).toMatchObject([
      { status, causeId: 'closure' },
    ]);
    expect(
      await findPathsContaining(server, RECIPIENT.id, RECIPIENT.phone, TEXT),
    ).toEqual([]);
  },
);

test('does not send a message after sendBefore', async () => {
  await queueMessages([{ sendBefore: addMinutes(NOW, 1) }]);

  await runJob({ now: addMinutes(NOW, 1) });

  expect(server.smsMessages).toEqual([]);
});

describe('after a rejection', () => {
  beforeEach(async () => {
    await setBudget(1);
    await queueMessages([{}]);
    await runJob({ smsGateway: rejectingGateway });
  });

  test('does not retry after 59 seconds', async () => {
    await runJob({ now: addSeconds(NOW, 59) });

    expect(server.smsMessages).toEqual([]);
  });

  test('retries after a minute, with the budget unchanged', async () => {
    await runJob({ now: addMinutes(NOW, 1) });

    expect(await readStatuses()).toEqual(['sent']);
  });

  test.each([
    [7, 'pending'],
    [8, 'failed'],
  ])('%i more rejections leave the message %s', async (retryCount, status) => {
    for (let retryIndex = 1; retryIndex <= retryCount; retryIndex += 1) {
      await runJob({
        smsGateway: rejectingGateway,
        now: addMinutes(NOW, 2 ** retryIndex - 1),
      });
    }

    expect(await readStatuses()).toEqual([status]);
  });
});

test('fails a message after two attempts without a confirmation', async () => {
  await queueMessages([{}]);
  const smsGateway = createUnconfirmingGateway(server);

  for (const minute of [0, 10, 20]) {
    await runJob({ smsGateway, now: addMinutes(NOW, minute) });
  }

  expect(server.smsMessages).toHaveLength(2);
  expect(await readStatuses()).toEqual(['failed']);
});

test('fails only the expired message while the budget is exhausted', async () => {
  await setBudget(0);
  await queueMessages([
    { id: 'first', sendBefore: addMinutes(NOW, 1) },
    { id: 'second' },
  ]);

  await runJob({ now: addMinutes(NOW, 1) });

  expect(await readStatuses()).toEqual(['failed', 'pending']);
});

test('notifies the admin when a lowered budget delays a message', async () => {
  await queueMessages([{}]);
  await runJob();
  await setBudget(1);
  await queueMessages([{}]);

  await runJob();

  expect(await server.readCollection('notifications')).toMatchObject([
    { userId: 'admin', kind: 'sms_budget_exhausted' },
  ]);
});

describe('with more messages than the budget', () => {
  beforeEach(async () => {
    await setBudget(2);
    await queueMessages(buildMessages(3));
    await runJob();
  });

  test('stops at the budget', () => {
    expect(server.smsMessages).toHaveLength(2);
  });

  test('notifies the admin', async () => {
    expect(await server.readCollection('notifications')).toMatchObject([
      {
        userId: 'admin',
        kind: 'sms_budget_exhausted',
        parameters: { budgetKind: 'queued' },
      },
    ]);
  });

  test('sends the rest after local midnight', async () => {
    await runJob({ now: new Date('2027-03-10T20:00:00Z') });

    expect(server.smsMessages).toHaveLength(3);
  });

  test('still sends a sign-in code', async () => {
    await server.callFunction(null, 'requestCode', { phone: RECIPIENT.phone });

    expect(server.smsMessages.at(-1).text).toMatch(/\d{6}/);
  });
});
