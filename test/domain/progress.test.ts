import { listProgressSteps } from '../../domain/complaints/progress';

/** The nth status is reached on day n of January. */
function buildComplaint(statuses) {
  return {
    status: statuses.at(-1),
    statusHistory: statuses.map((status, index) => ({
      status,
      changedAt: new Date(2027, 0, index + 1),
    })),
  };
}

const RESOLVED = ['submitted', 'received', 'in_progress', 'resolved'];

test.each([
  [
    'a received complaint has two steps ahead',
    ['submitted', 'received'],
    { submitted: 1, received: 2, in_progress: null, resolved: null },
  ],
  [
    'a closed complaint has reached all four steps',
    [...RESOLVED, 'closed'],
    { submitted: 1, received: 2, in_progress: 3, resolved: 4 },
  ],
  [
    'a reopening clears the resolution',
    [...RESOLVED, 'in_progress'],
    { submitted: 1, received: 2, in_progress: 5, resolved: null },
  ],
  [
    'a rejection replaces the remaining steps',
    ['submitted', 'received', 'rejected'],
    { submitted: 1, received: 2, rejected: 3 },
  ],
  [
    'a withdrawal replaces the remaining steps',
    ['submitted', 'withdrawn'],
    { submitted: 1, withdrawn: 2 },
  ],
])('%s', (_title, statuses, expectedDayByStatus) => {
  const steps = listProgressSteps(buildComplaint(statuses));

  expect(
    steps.map(({ status, reachedAt }) => [
      status,
      reachedAt?.getDate() ?? null,
    ]),
  ).toEqual(Object.entries(expectedDayByStatus));
});
