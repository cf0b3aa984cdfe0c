import { computeDepartmentStatistics } from '../../../functions/src/statistics/computeDepartmentStatistics';
import {
  changeStatusAs,
  seedComplaint,
  seedComplaintWithStatus,
} from '../../fixtures/complaints';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

/** Submitted on 1 March, and due on 8 March. */
async function seedClosedComplaints(cases) {
  for (const { resolutionDays, rating } of cases) {
    const { complaintId } = await seedComplaintWithStatus(
      server,
      'in_progress',
      { now: new Date('2027-03-01') },
    );
    const resolvedAt = new Date(Date.UTC(2027, 2, 1 + resolutionDays));
    await changeStatusAs(
      server,
      'officer-roads',
      { complaintId, fromStatus: 'in_progress', toStatus: 'resolved' },
      resolvedAt,
    );
    await changeStatusAs(
      server,
      'citizen-a',
      { complaintId, fromStatus: 'resolved', toStatus: 'closed', rating },
      resolvedAt,
    );
  }
}

function computeStatistics() {
  return computeDepartmentStatistics(
    server.createContext(null, { now: new Date('2027-04-10') }),
  );
}

const FOUR_CASES = [
  { resolutionDays: 1, rating: 5 },
  { resolutionDays: 2, rating: 5 },
  { resolutionDays: 3, rating: 4 },
  { resolutionDays: 4, rating: 4 },
];

test.each([
  [
    '5 rated cases publish every mean',
    [{ resolutionDays: 20, rating: 2 }],
    {
      resolvedCount: 5,
      ratedCount: 5,
      onTimeShare: 0.8,
      meanResolutionDays: 6,
      meanRating: 4,
    },
  ],
  [
    '5 cases with 4 ratings publish no mean rating',
    [{ resolutionDays: 20, rating: null }],
    {
      resolvedCount: 5,
      ratedCount: 4,
      meanResolutionDays: 6,
      meanRating: null,
    },
  ],
  [
    '4 cases publish no mean',
    [],
    {
      resolvedCount: 4,
      onTimeShare: null,
      meanResolutionDays: null,
      meanRating: null,
    },
  ],
])('%s', async (_, additionalCases, expected) => {
  await seedClosedComplaints([...FOUR_CASES, ...additionalCases]);

  await computeStatistics();

  expect(
    await server.readDocument('departmentStatistics/roads_2027-03'),
  ).toMatchObject(expected);
});

test('a complaint counts only for its department and local month', async () => {
  await seedComplaint(server, { now: new Date('2027-02-28T20:00:00Z') });

  await computeStatistics();

  const statistics = await server.readCollection('departmentStatistics');
  expect(statistics.filter(row => row.receivedCount > 0)).toMatchObject([
    { id: 'roads_2027-03', receivedCount: 1 },
  ]);
});

test('the job writes nothing before the settings exist', async () => {
  await server.firestore.doc('settings/public').delete();

  await computeStatistics();

  expect(await server.readCollection('departmentStatistics')).toEqual([]);
});
