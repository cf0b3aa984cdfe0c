import { findPathsContaining } from '../../fixtures/databaseScan';
import { createSignInCalls, PHONE } from '../../fixtures/signInCodes';
import {
  createUnconfirmingGateway,
  rejectingGateway,
} from '../../fixtures/smsGateways';
import {
  buildRefusal,
  countOutcomes,
  setUpTestServer,
} from '../../fixtures/testServer';

const server = setUpTestServer();
const { sendCode, receiveCode, enterCode, enterIncorrectCodes, signIn } =
  createSignInCalls(server);

test('sends a 6-digit code to the number in E.164 format', async () => {
  await sendCode({ phone: '٩٢١٢ ٣٤٥٦' });

  expect(server.smsMessages).toEqual([
    { phone: PHONE, text: expect.stringMatching(/\b\d{6}\b/) },
  ]);
});

test.each([PHONE, '+96892000001'])(
  'returns nothing for %s, with or without an account',
  async phone => {
    expect(
      await server.callFunction(null, 'requestCode', { phone }),
    ).toBeUndefined();
  },
);

test('stores neither the code nor the phone number', async () => {
  await sendCode();

  const [snapshot] = (await server.firestore.collection('signInCodes').get())
    .docs;
  const [code] = server.smsMessages[0].text.match(/\d{6}/);
  expect(snapshot.id + JSON.stringify(snapshot.data())).not.toMatch(
    new RegExp(`\\b${code}\\b|92123456`),
  );
});

test('fits the Arabic message in one 70-character segment', async () => {
  await sendCode({ language: 'ar' });

  expect(server.smsMessages[0].text.length).toBeLessThanOrEqual(70);
});

test.each(['24123456', '9212345', ''])(
  'refuses "%s" and sends no SMS',
  async phone => {
    await expect(sendCode({ phone })).rejects.toMatchObject(
      buildRefusal('invalid-phone'),
    );
    expect(server.smsMessages).toEqual([]);
  },
);

test('refuses a second send after 59 seconds, however the number is typed', async () => {
  await sendCode();

  await expect(
    sendCode({ phone: '۹۲۱۲۳۴۵۶', second: 59 }),
  ).rejects.toMatchObject(
    buildRefusal('rate-limited', { retryAt: '2027-03-10T08:01:00.000Z' }),
  );
});

test('allows a second send after 60 seconds', async () => {
  await sendCode();

  await sendCode({ second: 60 });

  expect(server.smsMessages).toHaveLength(2);
});

test('refuses the sixth send in an hour', async () => {
  for (const minute of [0, 2, 4, 6, 8]) {
    await sendCode({ second: minute * 60 });
  }

  await expect(sendCode({ second: 59 * 60 })).rejects.toMatchObject(
    buildRefusal('rate-limited', { retryAt: '2027-03-10T09:00:00.000Z' }),
  );
});

test('accepts one of three concurrent requests', async () => {
  expect(await countOutcomes([sendCode(), sendCode(), sendCode()])).toEqual({
    fulfilled: 1,
    'rate-limited': 2,
  });
});

test('stores neither the installationId nor the source address', async () => {
  await signIn({ installationId: 'secret-id', sourceAddress: '203.0.113.7' });

  expect(await findPathsContaining(server, 'secret-id', '203.0.113.7')).toEqual(
    [],
  );
});

describe('within the cooldown', () => {
  let code;

  beforeEach(async () => {
    code = await receiveCode({ installationId: 'first' });
  });

  async function getCodeAgeMs(installationId) {
    const { details } = await sendCode({ installationId, second: 20 }).catch(
      error => error,
    );
    return details.codeAgeMs;
  }

  test('gives the installation the age of its valid code', async () => {
    expect(await getCodeAgeMs('first')).toBe(20_000);
  });

  test('gives another installation no age', async () => {
    expect(await getCodeAgeMs('second')).toBeUndefined();
  });

  test('gives no age after the attempts are exhausted', async () => {
    await enterIncorrectCodes(code, 5, { installationId: 'first' });

    expect(await getCodeAgeMs('first')).toBeUndefined();
  });
});

describe('when the gateway rejects the message', () => {
  test('refuses with sms-unavailable', async () => {
    await expect(
      sendCode({ smsGateway: rejectingGateway }),
    ).rejects.toMatchObject(buildRefusal('sms-unavailable'));
  });

  test('counts the send against no limit', async () => {
    const sourceAddress = '203.0.113.7';
    await server.firestore
      .doc('settings/private')
      .set({ domesticSmsDailyBudget: 1, hourlyCodesPerAddress: 1 });
    await countOutcomes([
      sendCode({ smsGateway: rejectingGateway, sourceAddress }),
    ]);

    await sendCode({ sourceAddress });

    expect(server.smsMessages).toHaveLength(1);
  });

  test('keeps the previous code valid', async () => {
    const code = await receiveCode();

    await countOutcomes([
      sendCode({ smsGateway: rejectingGateway, second: 60 }),
    ]);

    expect(await enterCode(code, { second: 61 })).toHaveProperty('token');
  });

  test('counts the send if its code was guessed at meanwhile', async () => {
    const smsGateway = {
      async sendSms(_phone, text) {
        await enterIncorrectCodes(text.match(/\d{6}/)[0], 1);
        return rejectingGateway.sendSms();
      },
    };

    await countOutcomes([sendCode({ smsGateway })]);

    await expect(sendCode()).rejects.toMatchObject(
      buildRefusal('rate-limited'),
    );
  });
});

describe('when the gateway delivers without a confirmation', () => {
  let code;

  beforeEach(async () => {
    await server.firestore
      .doc('settings/private')
      .set({ domesticSmsDailyBudget: 2 });
    code = await receiveCode({ smsGateway: createUnconfirmingGateway(server) });
  });

  test('the code is valid', async () => {
    expect(await enterCode(code)).toHaveProperty('token');
  });

  test('the cooldown applies', async () => {
    await expect(sendCode({ second: 59 })).rejects.toMatchObject(
      buildRefusal('rate-limited'),
    );
  });

  test('the budget counts the send', async () => {
    await sendCode({ second: 60 });

    await expect(sendCode({ second: 120 })).rejects.toMatchObject(
      buildRefusal('rate-limited'),
    );
  });
});

describe('with the foreign budget exhausted', () => {
  beforeEach(async () => {
    await server.firestore
      .doc('settings/private')
      .set({ foreignSmsDailyBudget: 1 });
    await sendCode({ phone: '+447400123456' });
  });

  test('refuses a foreign number until local midnight', async () => {
    await expect(sendCode({ phone: '+447400123457' })).rejects.toMatchObject(
      buildRefusal('rate-limited', { retryAt: '2027-03-10T20:00:00.000Z' }),
    );
  });

  test('still sends to a domestic number', async () => {
    await sendCode();

    expect(server.smsMessages.at(-1).phone).toBe(PHONE);
  });
});

describe('before any settings exist', () => {
  beforeEach(() => server.firestore.doc('settings/public').delete());

  test('sends to a number in international format', async () => {
    await sendCode();

    expect(server.smsMessages).toHaveLength(1);
  });

  test('refuses a number in national format', async () => {
    await expect(sendCode({ phone: '92123456' })).rejects.toMatchObject(
      buildRefusal('invalid-phone'),
    );
  });
});
