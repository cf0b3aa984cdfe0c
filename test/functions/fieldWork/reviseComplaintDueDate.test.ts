import { reviseComplaintDueDateContract } from '../../../domain/fieldWork/contracts';
import { reviseComplaintDueDate } from '../../../functions/src/fieldWork/reviseComplaintDueDate';
import {
  changeStatusAs,
  seedComplaintWithStatus,
} from '../../fixtures/complaints';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

/** 01:00 on 8 March in the governorate. */
const NOW = new Date('2027-03-07T21:00Z');
const REASON = 'The asphalt arrives late.';

let complaintId;

function reviseDueDate(overrides = {}, uid = 'officer-roads') {
  return reviseComplaintDueDate(
    server.createContext(uid, { now: NOW }),
    reviseComplaintDueDateContract.inputSchema.parse({
      complaintId,
      revisedDueLocalDate: '2027-04-20',
      text: REASON,
      ...overrides,
    }),
  );
}

function readComplaint() {
  return server.readDocument(`complaints/${complaintId}`);
}

async function listRevisionEvents() {
  const events = await server.readCollection(
    `complaints/${complaintId}/events`,
  );
  return events.filter(({ kind }) => kind === 'due_date_change');
}

beforeEach(async () => {
  ({ complaintId } = await seedComplaintWithStatus(server, 'in_progress', {
    now: NOW,
  }));
});

test('the complaint is due at the end of the revised local day', async () => {
  await reviseDueDate();

  const { dueLocalDate, dueAt } = await readComplaint();
  expect([dueLocalDate, dueAt.toDate()]).toEqual([
    '2027-04-20',
    new Date('2027-04-20T20:00Z'),
  ]);
});

test('the timeline records the date and the reason', async () => {
  await reviseDueDate();

  expect(await listRevisionEvents()).toMatchObject([
    { dueLocalDate: '2027-04-20', text: REASON },
  ]);
});

test("the owner's notification has the date and not the reason", async () => {
  await reviseDueDate();

  const notifications = (await server.readCollection('notifications')).filter(
    ({ kind }) => kind === 'complaint_due_date_revised',
  );
  expect(notifications).toMatchObject([
    { userId: 'citizen-a', body: expect.stringContaining('20/04/2027') },
  ]);
  expect(JSON.stringify(notifications)).not.toContain(REASON);
});

test('statistics count a resolution between the original and revised dates as late', async () => {
  await reviseDueDate({ revisedDueLocalDate: '2027-04-10' });
  await reviseDueDate();

  await changeStatusAs(
    server,
    'officer-roads',
    { complaintId, fromStatus: 'in_progress', toStatus: 'resolved' },
    new Date('2027-04-05'),
  );

  expect(await readComplaint()).toMatchObject({ isResolvedOnTime: false });
});

test('a revised date can be repeated with another reason', async () => {
  await reviseDueDate();

  await reviseDueDate({ text: 'The contractor is late.' });

  expect(await listRevisionEvents()).toHaveLength(2);
});

test("accepts the governorate's current date", async () => {
  await reviseDueDate({ revisedDueLocalDate: '2027-03-08' });

  expect(await readComplaint()).toMatchObject({ dueLocalDate: '2027-03-08' });
});

test.each(['2027-03-07', '2028-03-08'])(
  'refuses the out-of-range date %s',
  async revisedDueLocalDate => {
    await expect(reviseDueDate({ revisedDueLocalDate })).rejects.toMatchObject(
      buildRefusal('invalid-due-date', { field: 'revisedDueLocalDate' }),
    );
  },
);

test('refuses the unrevised due date', async () => {
  const { dueLocalDate } = await readComplaint();

  await expect(
    reviseDueDate({ revisedDueLocalDate: dueLocalDate }),
  ).rejects.toMatchObject(buildRefusal('same-due-date'));
});

test("refuses another department's officer", async () => {
  await expect(reviseDueDate({}, 'officer-water')).rejects.toMatchObject(
    buildRefusal('permission-denied'),
  );
});

test('refuses a resolved complaint', async () => {
  await server.firestore
    .doc(`complaints/${complaintId}`)
    .update({ status: 'resolved' });

  await expect(reviseDueDate()).rejects.toMatchObject(
    buildRefusal('complaint-not-open'),
  );
});
