import { MIGRATIONS } from '../../../functions/src/migrations/migrations';
import { runMigrations } from '../../../functions/src/migrations/runMigrations';
import { buildSlotId, readBookedCount } from '../../fixtures/appointments';
import { readReleasedDocuments } from '../../fixtures/releasedData';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

/** The active appointment of citizen-a in the fixtures. */
const appointmentId = '9af0d4f5af669c84d0ac9e94';
const BOOKED_SLOT = { localDate: '2027-01-08', localTime: '11:30' };
const FREE_SLOT = { localDate: '2027-01-11', localTime: '09:00' };

function bookSlot(uid, slot) {
  return server.callFunction(uid, 'bookAppointment', {
    requestId: 'request-0001',
    slotId: buildSlotId(slot),
  });
}

describe.each([
  ['before', []],
  ['after', MIGRATIONS],
])('%s the migrations, a released appointment', (_, migrations) => {
  beforeEach(async () => {
    server.dependencies.getCurrentTime = () => new Date('2027-01-08T04:00Z');
    const batch = server.firestore.batch();
    Object.entries(readReleasedDocuments()).forEach(([path, data]) =>
      batch.set(server.firestore.doc(path), data),
    );
    await batch.commit();
    await runMigrations(server.firestore, migrations);
  });

  test("blocks its owner's second booking", async () => {
    await expect(bookSlot('citizen-a', FREE_SLOT)).rejects.toMatchObject(
      buildRefusal('already-booked'),
    );
  });

  test('fills its slot', async () => {
    const [citizen] = await server.seedCitizens(1);

    await expect(bookSlot(citizen.id, BOOKED_SLOT)).rejects.toMatchObject(
      buildRefusal('slot-full'),
    );
  });

  test.each([
    ['cancelAppointment', {}],
    ['rescheduleAppointment', { slotId: buildSlotId(FREE_SLOT) }],
  ])('releases its slot through %s', async (name, input) => {
    await server.callFunction('citizen-a', name, { appointmentId, ...input });

    expect(await readBookedCount(server, BOOKED_SLOT)).toBe(0);
  });
});
