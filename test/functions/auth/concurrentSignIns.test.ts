import { setUpHandlerProcesses } from '../../fixtures/handlerProcesses';
import {
  buildPhone,
  getIncorrectCode,
  PHONE,
  START_TIME,
} from '../../fixtures/signInCodes';
import { countOutcomes, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
const processes = setUpHandlerProcesses(server);

/** All calls come from one address, as they do from one carrier. */
function callConcurrently(callCount, name, buildInput) {
  return countOutcomes(
    Array.from({ length: callCount }, (_, index) =>
      processes.callFunction(null, name, buildInput(index), {
        now: START_TIME,
        headers: { 'x-forwarded-for': '203.0.113.7' },
      }),
    ),
  );
}

test('sends and counts 100 codes for 100 concurrent numbers', async () => {
  const outcomes = await callConcurrently(100, 'requestCode', index => ({
    phone: buildPhone(index),
  }));

  expect(outcomes).toEqual({ fulfilled: 100 });
  expect(await server.readCollection('devSmsOutbox')).toHaveLength(100);
  expect(
    await server.readDocument('rateLimits/sms-domestic-2027-03-10'),
  ).toMatchObject({ sentCount: 100 });
});

test('sends one code for 12 concurrent installations of one number', async () => {
  expect(
    await callConcurrently(12, 'requestCode', index => ({
      phone: PHONE,
      installationId: `installation-${index}`,
    })),
  ).toEqual({ fulfilled: 1, 'rate-limited': 11 });
});

test('counts exactly 5 of 18 concurrent incorrect codes', async () => {
  await callConcurrently(1, 'requestCode', () => ({ phone: PHONE }));
  const { text } = await server.readDocument(`devSmsOutbox/${PHONE}`);
  const code = getIncorrectCode(text.match(/\d{6}/)[0]);

  await callConcurrently(18, 'verifyCode', () => ({ phone: PHONE, code }));

  expect(await server.readCollection('signInCodes')).toMatchObject([
    { failedAttemptCount: 5 },
  ]);
});
