import { seedComplaint } from '../../fixtures/complaints';
import { countOutcomes, setUpTestServer } from '../../fixtures/testServer';

// Without the in-process queue, each call behaves as if it ran in its own instance.
jest.mock('../../../functions/src/database/runSerially', () => ({
  runSerially: (_key, runTask) => runTask(),
}));

const server = setUpTestServer();
const NOW = new Date('2027-03-10T08:00:00Z');

function submitConcurrently(callCount, overrides = {}) {
  return Array.from({ length: callCount }, () =>
    seedComplaint(server, { now: NOW, ...overrides }),
  );
}

test('gives 50 concurrent submissions 50 references without a gap', async () => {
  const citizens = await server.seedCitizens(50);

  const results = await Promise.all(
    citizens.map(owner => seedComplaint(server, { owner, now: NOW })),
  );

  expect(results.map(({ refNo }) => refNo).sort()).toEqual(
    citizens.map((_, index) => `C-2027-${String(index + 1).padStart(6, '0')}`),
  );
});

test('uses one reference and one unit of quota for a draft that is sent 10 times at once', async () => {
  await Promise.all(submitConcurrently(10, { draftId: 'draft' }));

  expect(await seedComplaint(server, { now: NOW })).toMatchObject({
    refNo: 'C-2027-000002',
  });
});

test("accepts 10 of one user's 15 concurrent submissions", async () => {
  expect(await countOutcomes(submitConcurrently(15))).toEqual({
    fulfilled: 10,
    'complaint-quota-exceeded': 5,
  });
});
