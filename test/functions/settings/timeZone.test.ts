import { Query } from 'firebase-admin/firestore';
import {
  BOOKING_TIME,
  seedAppointment,
  seedSchedule,
} from '../../fixtures/appointments';
import {
  runAfterNextCall,
  runBeforeNextCommit,
} from '../../fixtures/interleaving';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

beforeEach(() => {
  server.dependencies.getCurrentTime = () => BOOKING_TIME;
  return seedSchedule(server);
});
afterEach(() => jest.restoreAllMocks());

function setTimeZone(timeZone) {
  return server.callFunction('admin', 'updateSettings', { timeZone });
}

test('the list has names in both languages and the offset', async () => {
  const { timeZones } = await server.callFunction('admin', 'listTimeZones');

  expect(timeZones).toContainEqual({
    id: 'Asia/Muscat',
    nameAr: 'توقيت الخليج',
    nameEn: 'Gulf Standard Time',
    offset: 'GMT+04:00',
  });
});

test.each([
  'AST',
  'est',
  'EST5EDT',
  '+04:00',
  'Etc/GMT+4',
  'SystemV/AST4',
  'Asia/Nowhere',
])('refuses timeZone=%s', async timeZone => {
  await expect(setTimeZone(timeZone)).rejects.toMatchObject(
    buildRefusal('invalid-time-zone', { field: 'timeZone' }),
  );
});

test('refuses a change while a future booking exists', async () => {
  await seedAppointment(server);

  await expect(setTimeZone('Asia/Riyadh')).rejects.toMatchObject(
    buildRefusal('has-future-bookings', { field: 'timeZone' }),
  );
});

test('accepts the stored zone while a future booking exists', async () => {
  await seedAppointment(server);

  await server.callFunction('admin', 'updateSettings', {
    timeZone: 'Asia/Muscat',
    emergencyPhone: '112',
  });

  expect(await server.readDocument('settings/public')).toMatchObject({
    emergencyPhone: '112',
  });
});

test('accepts a change after the last booking has ended', async () => {
  await seedAppointment(server);
  server.dependencies.getCurrentTime = () => new Date('2027-03-11');

  await setTimeZone('Asia/Riyadh');

  expect(await server.readDocument('settings/public')).toMatchObject({
    timeZone: 'Asia/Riyadh',
  });
});

test('a booking that commits after the first check refuses the change', async () => {
  runAfterNextCall(Query.prototype, 'get', () => seedAppointment(server));

  await expect(setTimeZone('Asia/Riyadh')).rejects.toMatchObject(
    buildRefusal('has-future-bookings'),
  );
});

test("a change between a booking's reads and its commit refuses the booking", async () => {
  runBeforeNextCommit(() => setTimeZone('Europe/London'));

  await expect(seedAppointment(server)).rejects.toMatchObject(
    buildRefusal('slot-unavailable'),
  );
});

test("a change between a booking's reads of the settings and the schedule refuses the booking", async () => {
  runAfterNextCall(
    server.firestore,
    'getAll',
    () => setTimeZone('Europe/London'),
    ([snapshot]) => snapshot.ref.path === 'settings/public',
  );

  await expect(seedAppointment(server)).rejects.toMatchObject(
    buildRefusal('slot-unavailable'),
  );
});
