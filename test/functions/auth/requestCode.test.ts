import { addMinutes, addSeconds } from 'date-fns';
import { requestCode } from '../../../functions/src/auth/requestCode';
import {
  buildRefusal,
  countOutcomes,
  setUpTestServer,
} from '../../fixtures/testServer';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();
const PHONE = '+96892123456';
const NOW = new Date('2027-03-10T08:00:00Z');
const failingGateway = {
  sendSms: () => Promise.reject(new Error('gateway returned status=503')),
};

function sendCode({ phone = PHONE, language, ...overrides } = {}) {
  return requestCode(server.createContext(null, { now: NOW, ...overrides }), {
    phone,
    language,
  });
}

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
    sendCode({ phone: '۹۲۱۲۳۴۵۶', now: addSeconds(NOW, 59) }),
  ).rejects.toMatchObject(
    buildRefusal('rate-limited', { retryAt: '2027-03-10T08:01:00.000Z' }),
  );
});

test('allows a second send after 60 seconds', async () => {
  await sendCode();

  await sendCode({ now: addSeconds(NOW, 60) });

  expect(server.smsMessages).toHaveLength(2);
});

test('refuses the sixth send in an hour', async () => {
  for (const minute of [0, 2, 4, 6, 8]) {
    await sendCode({ now: addMinutes(NOW, minute) });
  }

  await expect(sendCode({ now: addMinutes(NOW, 59) })).rejects.toMatchObject(
    buildRefusal('rate-limited', { retryAt: '2027-03-10T09:00:00.000Z' }),
  );
});

test('accepts one of three concurrent requests', async () => {
  expect(await countOutcomes([sendCode(), sendCode(), sendCode()])).toEqual({
    fulfilled: 1,
    'rate-limited': 2,
  });
});

test('reports a gateway failure as sms-unavailable', async () => {
  await expect(sendCode({ smsGateway: failingGateway })).rejects.toMatchObject(
    buildRefusal('sms-unavailable'),
  );
});

test('counts a failed send against neither the cooldown nor the budget', async () => {
  await server.firestore
    .doc('settings/private')
    .set({ domesticSmsDailyBudget: 1 });
  await countOutcomes([sendCode({ smsGateway: failingGateway })]);

  await sendCode();

  expect(server.smsMessages).toHaveLength(1);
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
