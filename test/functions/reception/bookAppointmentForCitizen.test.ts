import { randomUUID } from 'node:crypto';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { STAFF_BOOKING_QUOTA } from '../../../domain/quotas';
import {
  BOOKING_TIME,
  buildSlotId,
  readBookedCount,
  seedAppointment,
  seedSchedule,
} from '../../fixtures/appointments';
import {
  runBeforeNextCommit,
  runDuringNextPrefetch,
} from '../../fixtures/interleaving';
import { seedQuotaUsage } from '../../fixtures/seedQuotaUsage';
import {
  buildRefusal,
  countOutcomes,
  setUpTestServer,
} from '../../fixtures/testServer';

const server = setUpTestServer();

const NEW_PHONE = '+96892123456';
const ACCOUNT_PHONE = getTestUser('citizen-a').phone;

function bookForVisitor({ uid = 'officer-roads', ...overrides } = {}) {
  return server.callFunction(uid, 'bookAppointmentForCitizen', {
    requestId: randomUUID(),
    slotId: buildSlotId(),
    phone: NEW_PHONE,
    displayName: 'Umm Ali',
    ...overrides,
  });
}

async function listAccountPhones() {
  return (await server.readCollection('users')).map(({ phone }) => phone);
}

beforeEach(() => {
  server.dependencies.getCurrentTime = () => BOOKING_TIME;
  return seedSchedule(server);
});

test.each(['officer-roads', 'admin'])(
  "%s books for a number's account, under the typed name",
  async uid => {
    const { code } = await bookForVisitor({ uid, phone: ACCOUNT_PHONE });

    expect(await server.readCollection('appointments')).toMatchObject([
      { userId: 'citizen-a', displayName: 'Umm Ali', status: 'booked', code },
    ]);
  },
);

test('texts the service, day, time and code to a number typed in Arabic digits', async () => {
  const { code } = await bookForVisitor({ phone: '٩٢١٢ ٣٤٥٦' });

  expect(await server.readCollection('queuedSms')).toMatchObject([
    {
      phone: NEW_PHONE,
      text: expect.stringMatching(
        `تصريح حفر طريق.*10 مارس 2027.*09:00.*${code}`,
      ),
    },
  ]);
});

test('a booking without a number has no owner and no SMS', async () => {
  await bookForVisitor({ phone: null });

  expect(await server.readCollection('appointments')).toMatchObject([
    { userId: null, displayName: 'Umm Ali' },
  ]);
  expect(await server.readCollection('queuedSms')).toEqual([]);
});

test('a replay returns the first booking and sends no second SMS', async () => {
  const firstResult = await bookForVisitor({ requestId: 'first' });

  const result = await bookForVisitor({ requestId: 'first' });

  expect(result).toEqual(firstResult);
  expect(await server.readCollection('queuedSms')).toHaveLength(1);
});

test('concurrent bookings by staff and a resident stay within the capacity', async () => {
  const outcomes = await countOutcomes([
    bookForVisitor(),
    bookForVisitor({ uid: 'admin', phone: null }),
    seedAppointment(server),
  ]);

  expect(outcomes).toEqual({ fulfilled: 1, 'slot-full': 2 });
  expect(await readBookedCount(server)).toBe(1);
});

test('a full slot is refused before the number is stored', async () => {
  await seedAppointment(server);

  await expect(bookForVisitor()).rejects.toMatchObject(
    buildRefusal('slot-full'),
  );

  expect(await listAccountPhones()).not.toContain(NEW_PHONE);
});

test('refuses a second active appointment of one number', async () => {
  await bookForVisitor();

  await expect(
    bookForVisitor({ slotId: buildSlotId({ localTime: '10:00' }) }),
  ).rejects.toMatchObject(buildRefusal('already-booked'));
});

test.each([
  [
    'between its reads',
    runAction => runDuringNextPrefetch(server, 'bookingVersions', runAction),
  ],
  ['before its commit', runBeforeNextCommit],
])(
  "refuses a booking if the number's owner books %s",
  async (_, scheduleAction) => {
    scheduleAction(() => seedAppointment(server, { localTime: '10:00' }));

    await expect(
      bookForVisitor({ phone: ACCOUNT_PHONE }),
    ).rejects.toMatchObject(buildRefusal('already-booked'));
  },
);

test('books for the account that the number signs in to, if another has the same number', async () => {
  await server.firestore
    .doc('users/abandoned')
    .set({ ...getTestUser('citizen-a'), id: 'abandoned' });

  await bookForVisitor({ phone: ACCOUNT_PHONE });

  expect(await server.readCollection('appointments')).toMatchObject([
    { userId: 'citizen-a' },
  ]);
});

test("omits the account's uid from the refusal of a second appointment", async () => {
  await bookForVisitor({ phone: ACCOUNT_PHONE });

  const result = bookForVisitor({
    phone: ACCOUNT_PHONE,
    slotId: buildSlotId({ localTime: '10:00' }),
  });

  await expect(result).rejects.toMatchObject({
    ...buildRefusal('already-booked'),
    message: expect.not.stringContaining('citizen-a'),
  });
});

test.each([
  [
    "another department's officer",
    { uid: 'officer-water' },
    'permission-denied',
  ],
  ['a landline', { phone: '24123456' }, 'invalid-phone'],
])('refuses %s', async (_, overrides, reason) => {
  await expect(bookForVisitor(overrides)).rejects.toMatchObject(
    buildRefusal(reason),
  );

  expect(await readBookedCount(server)).toBeUndefined();
});

test("refuses a booking above the staff member's quota", async () => {
  await seedQuotaUsage(
    server.createContext('officer-roads', { now: BOOKING_TIME }),
    STAFF_BOOKING_QUOTA,
    STAFF_BOOKING_QUOTA.maxCount,
  );

  await expect(bookForVisitor()).rejects.toMatchObject(
    buildRefusal('rate-limited'),
  );
});

test("the audit entry holds neither the visitor's name nor number", async () => {
  await bookForVisitor();

  const entries = await server.readCollection('auditLog');
  expect(entries).toMatchObject([{ action: 'booked_by_staff' }]);
  expect(JSON.stringify(entries)).not.toMatch(/Umm Ali|92123456/);
});
