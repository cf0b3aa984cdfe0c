import { FIGURES, getFigureKey } from '../../../domain/statistics/figures';
import { listStatisticsMonths } from '../../../domain/statistics/statisticsReport';
import { describeComplaints } from '../../../functions/src/statistics/countedCollections';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import {
  buildClosedFields,
  buildOpenFields,
  getMarchInstant,
  runStatisticsJob,
} from '../../fixtures/statistics';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const OLD_INSTANT = new Date('2025-01-10');
const OLD_DATES = {
  createdAt: OLD_INSTANT,
  updatedAt: OLD_INSTANT,
  dueAt: OLD_INSTANT,
  originalDueAt: OLD_INSTANT,
};

async function computeReport(complaints, path = 'publicStatistics/roads_0') {
  await writeComplaints(server, complaints);
  await runStatisticsJob(server);
  return server.readDocument(path);
}

test('ignored complaints lower the on-time share', async () => {
  const { total } = await computeReport([
    ...Array(2).fill(buildClosedFields()),
    ...Array(6).fill(buildOpenFields()),
  ]);

  expect(total).toMatchObject({
    onTimeShare: 0.25,
    counts: { due: 8, overdue: 6 },
  });
});

test.each([
  [[5, 4, 4, 4, 4], 4],
  [[5, 5, 4, 4, 4], 4.5],
  [[5, 5, 4, 4, null], null],
])('the ratings %j publish meanRating=%s', async (ratings, expected) => {
  const { total } = await computeReport(
    ratings.map(rating => buildClosedFields({ rating })),
  );

  expect(total.meanRating).toBe(expected);
});

test.each([
  ['publicStatistics', { meanRating: 4, counts: { rated: 5 } }],
  ['staffStatistics', { meanRating: 4.5, counts: { rated: 6 } }],
])('after a sixth rating, %s has %j', async (collectionId, expected) => {
  const newestFields = buildClosedFields({
    rating: 5,
    statusHistory: [{ status: 'closed', changedAt: getMarchInstant(9) }],
  });

  const { total } = await computeReport(
    [
      newestFields,
      ...[5, 4, 4, 4, 4].map(rating => buildClosedFields({ rating })),
    ],
    `${collectionId}/roads_0`,
  );

  expect(total).toMatchObject(expected);
});

test('meanResolutionDays is published to a tenth of a day', async () => {
  const { total } = await computeReport(
    [2, 2, 2, 2, 3.4321].map(resolutionDays =>
      buildClosedFields({ resolutionDays }),
    ),
  );

  expect(total.meanResolutionDays).toBe(2.3);
});

test('4 cases publish no share, mean or numerator', async () => {
  const { total } = await computeReport([
    ...Array(3).fill(buildClosedFields()),
    buildOpenFields({ status: 'rejected' }),
  ]);

  expect(total).toEqual({
    counts: { received: 4, due: 4, resolved: 3, firstResolved: 3 },
    onTimeShare: null,
    rejectedShare: null,
    reopenedShare: null,
    meanResolutionDays: null,
    meanRating: null,
  });
});

describe('a district', () => {
  function buildOpenComplaints(districtId, count) {
    return Array(count).fill(buildOpenFields({ districtId, isPublic: false }));
  }

  test.each(['seeb', 'muttrah', 'bawshar'])(
    'no public report shows that one complaint is in %s',
    async districtId => {
      const otherComplaints = [
        ...buildOpenComplaints('muttrah', 2),
        ...buildOpenComplaints('seeb', 6),
      ];
      await computeReport([
        ...buildOpenComplaints('amerat', 1),
        ...otherComplaints,
      ]);
      const expectedReports = await server.readCollection('publicStatistics');

      await computeReport([
        ...buildOpenComplaints(districtId, 1),
        ...otherComplaints,
      ]);

      expect(await server.readCollection('publicStatistics')).toEqual(
        expectedReports,
      );
    },
  );

  test.each([
    ['publicStatistics/roads_0', 5],
    ['publicStatistics/_all_0', 5],
    ['staffStatistics/roads_0', 9],
  ])(
    'with 9 complaints, %s has an exact total and a row of %i',
    async (path, expectedCount) => {
      const report = await computeReport(buildOpenComplaints('seeb', 9), path);

      expect(report).toMatchObject({
        total: { counts: { received: 9 } },
        breakdowns: { districtId: [{ counts: { received: expectedCount } }] },
      });
    },
  );

  test.each([
    [9, null],
    [13, 0.3],
  ])(
    'with 4 of %i on time publishes onTimeShare=%s',
    async (dueCount, expectedShare) => {
      const { breakdowns } = await computeReport([
        ...Array(4).fill(buildClosedFields({ districtId: 'seeb' })),
        ...buildOpenComplaints('seeb', dueCount - 4),
      ]);

      expect(breakdowns.districtId).toMatchObject([
        { maxCounts: expect.any(Object), onTimeShare: expectedShare },
      ]);
    },
  );
});

test('the public report has no categories or ages', async () => {
  const report = await computeReport([buildOpenFields()]);

  expect(JSON.stringify(report)).not.toMatch(/roads-pothole|ageUpTo/);
});

test("a complaint counts in the governorate's local month", async () => {
  const { trend } = await computeReport([
    buildOpenFields({ createdAt: new Date('2027-02-28T20:00:00Z') }),
    buildOpenFields({ createdAt: new Date('2027-01-31T19:59:59Z') }),
  ]);

  expect(trend.map(({ counts }) => counts.received ?? 0)).toEqual([
    1, 0, 1, 0, 0, 0,
  ]);
});

test('the backlog includes a complaint from before the six months', async () => {
  const { total } = await computeReport([buildOpenFields(OLD_DATES)]);

  expect(total.counts).toEqual({ open: 1, overdue: 1 });
});

test('a complaint that two queries select counts once', async () => {
  const { total } = await computeReport([
    buildOpenFields({ createdAt: OLD_INSTANT, updatedAt: OLD_INSTANT }),
  ]);

  expect(total.counts).toEqual({ due: 1, open: 1, overdue: 1 });
});

test('the queries select no complaint that ended before the six months', async () => {
  await writeComplaints(server, [
    buildOpenFields({ ...OLD_DATES, status: 'rejected' }),
    buildClosedFields(),
  ]);
  const { queries } = describeComplaints(
    server.createContext(),
    listStatisticsMonths('2027-03-31'),
    'Asia/Muscat',
  );

  const snapshots = await Promise.all(queries.map(query => query.get()));

  expect(snapshots.flatMap(({ docs }) => docs.map(({ id }) => id))).toEqual([
    'complaint-2',
  ]);
});

test('linking an ignored complaint to a newer primary keeps its missed date', async () => {
  const { total } = await computeReport(
    [
      buildClosedFields({ duplicateCount: 1 }),
      buildClosedFields({
        primaryComplaintId: 'complaint-1',
        createdAt: new Date('2027-02-02'),
        originalDueAt: new Date('2027-02-09'),
      }),
    ],
    'staffStatistics/roads_1',
  );

  expect(total.counts).toEqual({ received: 1, due: 1, notOnTime: 1 });
});

test('a group is late if a member other than the oldest missed its date', async () => {
  const duplicateFields = buildClosedFields({
    primaryComplaintId: 'complaint-1',
  });

  const { total } = await computeReport(
    [
      buildClosedFields({ duplicateCount: 2 }),
      duplicateFields,
      {
        ...duplicateFields,
        createdAt: getMarchInstant(2),
        originalDueAt: new Date('2027-03-02T12:00:00Z'),
      },
    ],
    'staffStatistics/roads_0',
  );

  expect(total.onTimeShare).toBe(0);
});

test('a run that fails while counting changes no list', async () => {
  await writeComplaints(server, [
    buildOpenFields(OLD_DATES),
    buildOpenFields(),
  ]);
  const invalidEntry = { figureKeys: 'invalid' };
  await server.firestore
    .doc('statisticsEntries/complaints_complaint-2')
    .set(invalidEntry);

  await expect(runStatisticsJob(server)).rejects.toThrow('figureKeys');

  expect(await server.readCollection('statisticsEntries')).toEqual([
    invalidEntry,
  ]);
});

test('after a second run, every count equals the size of its list', async () => {
  await computeReport([
    buildOpenFields({ districtId: 'seeb' }),
    buildOpenFields({ districtId: 'seeb' }),
    buildOpenFields({ ...OLD_DATES, districtId: 'muttrah' }),
    buildClosedFields({ categoryId: 'roads-sign', rating: 3 }),
  ]);
  const changes = [
    { departmentId: 'water', categoryId: 'water-leak' },
    { status: 'withdrawn' },
    { status: 'rejected', updatedAt: getMarchInstant(30) },
  ];
  await Promise.all(
    changes.map((fields, index) =>
      server.firestore.doc(`complaints/complaint-${index + 1}`).update(fields),
    ),
  );

  await runStatisticsJob(server);

  const entries = await server.readCollection('statisticsEntries');
  const rows = (await server.readCollection('staffStatistics')).flatMap(
    ({ departmentId, month, total, breakdowns }) => [
      { month, counts: total.counts, filters: { departmentId } },
      ...Object.entries(breakdowns).flatMap(([dimension, summaries]) =>
        summaries.map(({ id, counts }) => ({
          month,
          counts,
          filters: { departmentId, [dimension]: id },
        })),
      ),
    ],
  );
  const countEntries = ({ month, filters }, figure) =>
    entries.filter(
      entry =>
        entry.figureKeys.includes(getFigureKey({ figure, month })) &&
        Object.entries(filters).every(
          ([field, id]) => id === null || entry[field] === id,
        ),
    ).length;
  expect(
    entries.filter(({ figureKeys }) => figureKeys.length > 0),
  ).toHaveLength(2);
  expect(
    rows.map(row => FIGURES.map(figure => countEntries(row, figure))),
  ).toEqual(
    rows.map(({ counts }) => FIGURES.map(figure => counts[figure] ?? 0)),
  );
});

test('an invalid complaint fails the job after the others are published', async () => {
  await writeComplaints(server, [buildOpenFields(), buildOpenFields()]);
  await server.firestore
    .doc('complaints/complaint-1')
    .update({ statusHistory: 'invalid' });

  await expect(runStatisticsJob(server)).rejects.toThrow(
    'complaints/complaint-1',
  );

  const { total } = await server.readDocument('publicStatistics/_all_0');
  expect(total.counts.received).toBe(1);
});

test('the job writes nothing before the settings exist', async () => {
  await server.firestore.doc('settings/public').delete();

  await runStatisticsJob(server);

  expect(await server.readCollection('publicStatistics')).toEqual([]);
});
