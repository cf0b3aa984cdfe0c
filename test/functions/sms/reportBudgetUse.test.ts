import { buildPhone, createSignInCalls } from '../../fixtures/signInCodes';
import { countOutcomes, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
const { sendCode, signIn } = createSignInCalls(server);

function setBudget(domesticSmsDailyBudget) {
  return server.firestore
    .doc('settings/private')
    .set({ domesticSmsDailyBudget });
}

async function sendCodesSerially(codeCount) {
  for (let index = 0; index < codeCount; index += 1) {
    await countOutcomes([sendCode({ phone: buildPhone(index) })]);
  }
}

async function listNotifications() {
  const notifications = await server.readCollection('notifications');
  return notifications.map(({ userId, kind }) => `${userId} ${kind}`).sort();
}

test.each([
  [7, []],
  [8, ['admin sms_budget_low']],
  [9, ['admin sms_budget_low']],
  [12, ['admin sms_budget_exhausted', 'admin sms_budget_low']],
])(
  '%i requests against a budget of 10 notify %j',
  async (requestCount, expected) => {
    await setBudget(10);

    await sendCodesSerially(requestCount);

    expect(await listNotifications()).toEqual(expected);
  },
);

test('logs an error at 80% and at 100%', async () => {
  await setBudget(5);

  await sendCodesSerially(5);

  expect(server.logEntries.filter(({ error }) => error)).toMatchObject([
    { budgetKind: 'domestic', percent: 80 },
    { budgetKind: 'domestic', percent: 100 },
  ]);
});

test('concurrent requests report a lowered budget once', async () => {
  await sendCode();
  await setBudget(1);

  await countOutcomes(
    [0, 1, 2].map(index => sendCode({ phone: buildPhone(index) })),
  );

  expect(await listNotifications()).toEqual(['admin sms_budget_exhausted']);
});

test('a request from the reserved budget reports the exhausted one', async () => {
  await signIn({ installationId: 'known' });
  await setBudget(1);

  await sendCode({ installationId: 'known', second: 60 });

  expect(await server.readCollection('notifications')).toMatchObject([
    { kind: 'sms_budget_exhausted', parameters: { budgetKind: 'domestic' } },
  ]);
});

test('reports a raised budget again', async () => {
  await setBudget(1);
  await sendCode();
  await setBudget(2);

  await sendCode({ second: 60 });

  expect(await listNotifications()).toEqual(
    Array(2).fill('admin sms_budget_exhausted'),
  );
});

test('does not report a budget of 0', async () => {
  await server.firestore
    .doc('settings/private')
    .set({ foreignSmsDailyBudget: 0 });

  await countOutcomes([sendCode({ phone: '+447400123456' })]);

  expect(await listNotifications()).toEqual([]);
});
