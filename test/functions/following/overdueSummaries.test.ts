import { createFunctions } from '../../../functions/src/createFunctions';
import { sendOverdueSummaries } from '../../../functions/src/following/sendOverdueSummaries';
import { buildOfficeClosure } from '../../fixtures/appointments';
import {
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import { buildDueFields, parseMuscatTime } from '../../fixtures/following';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

/** A Wednesday. The third working day after it is Monday 11 January. */
const DUE_FIELDS = buildDueFields('2027-01-06');
const ASSIGNED = { ...DUE_FIELDS, assigneeId: 'officer-roads' };

function runJobOn(localDate) {
  return sendOverdueSummaries(
    server.createContext(null, { now: parseMuscatTime(`${localDate}T08:00`) }),
  );
}

/** Resolves to the complaint ids by `<recipient> <scope>`. */
async function readSummaries() {
  const summaries = await server.readCollection('overdueSummaries');
  return Object.fromEntries(
    summaries.map(({ userId, scope, complaintIds }) => [
      `${userId} ${scope}`,
      complaintIds,
    ]),
  );
}

test('an assignee gets one inbox item that counts their overdue complaints', async () => {
  await writeComplaints(server, [
    ASSIGNED,
    ASSIGNED,
    { ...ASSIGNED, status: 'resolved' },
    { ...ASSIGNED, ...buildDueFields('2027-01-07') },
  ]);

  await runJobOn('2027-01-07');

  expect(await server.readCollection('notifications')).toMatchObject([
    {
      userId: 'officer-roads',
      kind: 'assigned_complaints_overdue',
      parameters: { overdueCount: 2 },
    },
  ]);
});

test('the supervisor gets the unassigned complaints, longest overdue first', async () => {
  await writeComplaints(server, [DUE_FIELDS, buildDueFields('2027-01-05')]);

  await runJobOn('2027-01-07');

  expect(await readSummaries()).toEqual({
    'supervisor-roads supervised': ['complaint-2', 'complaint-1'],
  });
});

test.each([
  ['2027-01-11', undefined],
  ['2027-01-12', ['complaint-1']],
])(
  "on %s the supervisor's summary of an assigned complaint is %j",
  async (localDate, expectedIds) => {
    await writeComplaint(server, ASSIGNED);

    await runJobOn(localDate);

    expect(await readSummaries()).toEqual({
      'officer-roads assigned': ['complaint-1'],
      'supervisor-roads supervised': expectedIds,
    });
  },
);

test('an office closure counts as a delay only for an urgent complaint', async () => {
  await writeComplaints(server, [ASSIGNED, { ...ASSIGNED, isUrgent: true }]);
  await server.firestore
    .doc('officeClosures/storm')
    .set(
      buildOfficeClosure({ startDate: '2027-01-10', endDate: '2027-01-10' }),
    );

  await runJobOn('2027-01-12');

  expect(await readSummaries()).toMatchObject({
    'supervisor-roads supervised': ['complaint-2'],
  });
});

test("a suspended assignee's complaint goes to the supervisor", async () => {
  await writeComplaint(server, ASSIGNED);
  await server.firestore.doc('users/officer-roads').update({ suspended: true });

  await runJobOn('2027-01-07');

  expect(await readSummaries()).toEqual({
    'supervisor-roads supervised': ['complaint-1'],
  });
});

test('an admin gets one summary for all the departments without a supervisor', async () => {
  await writeComplaints(server, [
    { ...DUE_FIELDS, departmentId: 'water' },
    { ...DUE_FIELDS, departmentId: 'parks' },
  ]);

  await runJobOn('2027-01-07');

  expect(await readSummaries()).toEqual({
    'admin supervised': ['complaint-1', 'complaint-2'],
  });
});

test.each([
  ['is overdue', ASSIGNED],
  ['is not due yet', { ...ASSIGNED, ...buildDueFields('2027-01-20') }],
])('a group counts once, as its primary, which %s', async (_title, primary) => {
  const duplicate = { ...DUE_FIELDS, primaryComplaintId: 'complaint-1' };
  await writeComplaints(server, [primary, duplicate, duplicate]);

  await runJobOn('2027-01-07');

  expect(await readSummaries()).toEqual({
    'officer-roads assigned': ['complaint-1'],
  });
});

test.each([
  ['2027-01-07', 1],
  ['2027-01-08', 2],
])(
  'a second run on %s leaves %i inbox items',
  async (localDate, expectedCount) => {
    await writeComplaint(server, ASSIGNED);
    await runJobOn('2027-01-07');

    await runJobOn(localDate);

    expect(await server.readCollection('notifications')).toHaveLength(
      expectedCount,
    );
  },
);

test('a summary includes the complaints beyond the first page', async () => {
  await writeComplaints(server, Array(250).fill(ASSIGNED));

  await runJobOn('2027-01-07');

  expect((await readSummaries())['officer-roads assigned']).toHaveLength(250);
});

test('an invalid complaint is logged and stops no summary', async () => {
  await writeComplaints(server, [
    { ...ASSIGNED, dueLocalDate: null },
    ASSIGNED,
  ]);

  await runJobOn('2027-01-07');

  expect(await readSummaries()).toEqual({
    'officer-roads assigned': ['complaint-2'],
  });
  expect(server.logEntries).toMatchObject([{ complaintId: 'complaint-1' }]);
});

test('the scheduler retries a failed run', () => {
  const { __endpoint } = createFunctions(
    server.dependencies,
  ).sendOverdueSummaries;

  expect(__endpoint.scheduleTrigger.retryConfig.retryCount).toBe(3);
});
