import { eraseAccountData } from '../../../functions/src/accountDeletion/eraseAccountData';
import { buildPhone, createSignInCalls } from '../../fixtures/signInCodes';
import {
  buildRefusal,
  countOutcomes,
  setUpTestServer,
} from '../../fixtures/testServer';

const server = setUpTestServer();
const { sendCode, signIn } = createSignInCalls(server);
const sourceAddress = '203.0.113.7';

function setLimits(privateSettings) {
  return server.firestore.doc('settings/private').set(privateSettings);
}

/** Sends one request a minute, from the second minute. */
async function sendCodes(installationIds) {
  for (const [index, installationId] of installationIds.entries()) {
    await sendCode({ installationId, second: (index + 1) * 60 });
  }
}

function buildUnknownIds(idCount) {
  return Array.from({ length: idCount }, (_, index) => `unknown-${index}`);
}

describe('an unknown installation', () => {
  test.each([
    ['first', 'second'],
    ['first', undefined],
    [undefined, 'second'],
  ])(
    'installationId=%s starts the cooldown of %s',
    async (firstId, secondId) => {
      await sendCode({ installationId: firstId });

      await expect(
        sendCode({ installationId: secondId, second: 59 }),
      ).rejects.toMatchObject(
        buildRefusal('rate-limited', { retryAt: '2027-03-10T08:01:00.000Z' }),
      );
    },
  );

  test("signs in after another installation's five requests", async () => {
    await sendCodes(Array(5).fill('other'));

    expect(
      await signIn({ installationId: 'first', second: 360 }),
    ).toHaveProperty('token');
  });

  test("is refused after the number's ten requests in an hour", async () => {
    await sendCodes(buildUnknownIds(10));

    await expect(
      sendCode({ installationId: 'first', second: 660 }),
    ).rejects.toMatchObject(
      buildRefusal('rate-limited', { retryAt: '2027-03-10T09:01:00.000Z' }),
    );
  });
});

describe('a known installation', () => {
  const installationId = 'known';

  beforeEach(() => signIn({ installationId, sourceAddress }));

  test("signs in while others hold the number's cooldown and total", async () => {
    await sendCodes(buildUnknownIds(9));

    expect(await signIn({ installationId, second: 541 })).toHaveProperty(
      'token',
    );
  });

  test('signs in again without a cooldown', async () => {
    expect(await signIn({ installationId, second: 1 })).toHaveProperty('token');
  });

  test('has a cooldown after an unverified code', async () => {
    await sendCode({ installationId, second: 60 });

    await expect(
      sendCode({ installationId, second: 119 }),
    ).rejects.toMatchObject(buildRefusal('rate-limited'));
  });

  test('is refused its sixth code in an hour', async () => {
    await sendCodes(Array(4).fill(installationId));

    await expect(
      sendCode({ installationId, second: 300 }),
    ).rejects.toMatchObject(
      buildRefusal('rate-limited', { retryAt: '2027-03-10T09:00:00.000Z' }),
    );
  });

  test('is exempt from the limit of its source address', async () => {
    await setLimits({ hourlyCodesPerAddress: 1 });

    expect(
      await signIn({ installationId, sourceAddress, second: 60 }),
    ).toHaveProperty('token');
  });

  test("is deleted by its account's erasure", async () => {
    const [{ userId }] = await server.readCollection('knownInstallations');
    await server.callFunction(userId, 'deleteAccount', {});

    await eraseAccountData(server.createContext(), { id: userId });

    expect(await server.readCollection('knownInstallations')).toEqual([]);
  });

  describe('with the budget exhausted', () => {
    beforeEach(() => setLimits({ domesticSmsDailyBudget: 1 }));

    test('signs in from the reserved budget', async () => {
      expect(await signIn({ installationId, second: 60 })).toHaveProperty(
        'token',
      );
    });

    test('is refused for another number', async () => {
      await expect(
        sendCode({ installationId, phone: buildPhone(0) }),
      ).rejects.toMatchObject(buildRefusal('rate-limited'));
    });

    test("is refused the number's sixth reserved code in a day", async () => {
      for (const hour of [1, 2, 3, 4, 5]) {
        await sendCode({ installationId, second: hour * 3600 });
      }

      await expect(
        sendCode({ installationId, second: 6 * 3600 }),
      ).rejects.toMatchObject(buildRefusal('rate-limited'));
    });

    test('is refused when the reserved budget is exhausted too', async () => {
      await setLimits({ domesticSmsDailyBudget: 1, reservedSmsDailyBudget: 1 });
      await sendCode({ installationId, second: 60 });

      await expect(
        sendCode({ installationId, second: 120 }),
      ).rejects.toMatchObject(
        buildRefusal('rate-limited', { retryAt: '2027-03-10T20:00:00.000Z' }),
      );
    });
  });
});

test('a sign-in without an installationId gives no access to the reserved budget', async () => {
  await setLimits({ domesticSmsDailyBudget: 1 });
  await signIn();

  await expect(sendCode({ second: 60 })).rejects.toMatchObject(
    buildRefusal('rate-limited'),
  );
});

describe('a source address at its limit', () => {
  beforeEach(async () => {
    await setLimits({ hourlyCodesPerAddress: 1 });
    await sendCode({ sourceAddress, phone: buildPhone(0) });
  });

  test('is refused until the next hour', async () => {
    await expect(sendCode({ sourceAddress })).rejects.toMatchObject(
      buildRefusal('rate-limited', { retryAt: '2027-03-10T09:00:00.000Z' }),
    );
  });

  test.each([
    ['another address', { sourceAddress: '203.0.113.8' }],
    ['the next hour', { sourceAddress, second: 3600 }],
  ])('does not affect %s', async (_description, options) => {
    await sendCode(options);

    expect(server.smsMessages).toHaveLength(2);
  });
});

test('a burst from one source address does not exceed its limit', async () => {
  await setLimits({ hourlyCodesPerAddress: 5 });

  const outcomes = await countOutcomes(
    Array.from({ length: 20 }, (_, index) =>
      sendCode({ sourceAddress, phone: buildPhone(index) }),
    ),
  );

  expect(server.smsMessages.length).toBeLessThanOrEqual(5);
  expect(outcomes['rate-limited']).toBe(20 - server.smsMessages.length);
});

test("the caller's own X-Forwarded-For entries do not lift the address limit", async () => {
  await setLimits({ hourlyCodesPerAddress: 1 });
  const callFunction = index =>
    server.callFunction(
      null,
      'requestCode',
      { phone: buildPhone(index) },
      {
        headers: { 'x-forwarded-for': `198.51.100.${index},${sourceAddress}` },
      },
    );
  await callFunction(1);

  await expect(callFunction(2)).rejects.toMatchObject(
    buildRefusal('rate-limited'),
  );
});
