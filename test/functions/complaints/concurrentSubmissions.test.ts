import { buildSubmission } from '../../fixtures/complaints';
import { setUpHandlerProcesses } from '../../fixtures/handlerProcesses';
import { countOutcomes, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();
const processes = setUpHandlerProcesses(server);
const NOW = new Date('2027-03-10T08:00:00Z');

function submitComplaintAs(uid, overrides) {
  return processes.callFunction(
    uid,
    'submitComplaint',
    buildSubmission(overrides),
    { now: NOW },
  );
}

function submitConcurrently(callCount, overrides) {
  return Array.from({ length: callCount }, () =>
    submitComplaintAs('citizen-a', overrides),
  );
}

test('gives 50 concurrent submissions 50 references without a gap', async () => {
  const citizens = await server.seedCitizens(50);

  const results = await Promise.all(
    citizens.map(({ id }) => submitComplaintAs(id)),
  );

  expect(results.map(({ refNo }) => refNo).sort()).toEqual(
    citizens.map((_, index) => `C-2027-${String(index + 1).padStart(6, '0')}`),
  );
});

test('uses one reference and one unit of quota for a draft that is sent 10 times at once', async () => {
  await Promise.all(submitConcurrently(10, { draftId: 'draft-0001' }));

  expect(await submitComplaintAs('citizen-a')).toMatchObject({
    refNo: 'C-2027-000002',
  });
});

test("accepts 10 of one user's 15 concurrent submissions", async () => {
  expect(await countOutcomes(submitConcurrently(15))).toEqual({
    fulfilled: 10,
    'complaint-quota-exceeded': 5,
  });
});
