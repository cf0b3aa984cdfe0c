import {
  readComplaints,
  runGroupTriggers,
  writeGroup,
} from '../../fixtures/duplicates';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const ESCALATED_AT = new Date('2026-12-01T08:00:00Z');
const INHERITED = { escalatedAt: ESCALATED_AT };
const ESCALATED = { ...INHERITED, ownerEscalatedAt: ESCALATED_AT };

async function listMarks() {
  await runGroupTriggers(server);
  const complaints = await readComplaints(server);
  return complaints.map(({ escalatedAt }) => Boolean(escalatedAt));
}

test.each([
  [
    'clears the mark of its primary',
    INHERITED,
    [ESCALATED, {}],
    [false, true, false],
  ],
  [
    "keeps the mark of the primary's own owner",
    ESCALATED,
    [ESCALATED, {}],
    [true, true, false],
  ],
  [
    "keeps another duplicate's mark on the primary",
    INHERITED,
    [ESCALATED, ESCALATED],
    [true, true, true],
  ],
  [
    'clears a mark that it inherited as an earlier primary',
    INHERITED,
    [INHERITED, ESCALATED],
    [true, false, true],
  ],
])(
  'unlinking a marked duplicate %s',
  async (_, primary, duplicates, expectedMarks) => {
    await writeGroup(server, duplicates, primary);

    await server.callFunction('officer-roads', 'unlinkDuplicateComplaint', {
      complaintId: 'complaint-2',
    });

    expect(await listMarks()).toEqual(expectedMarks);
  },
);

test.each([
  [
    'the escalated duplicate clears the mark of its primary',
    'citizen-b',
    'complaint-3',
    [false, false, true],
  ],
  [
    'the primary moves the mark to its successor',
    'citizen-a',
    'complaint-1',
    [false, true, true],
  ],
])('withdrawing %s', async (_, uid, complaintId, expectedMarks) => {
  await writeGroup(server, [{}, ESCALATED], INHERITED);

  await server.callFunction(uid, 'changeComplaintStatus', {
    complaintId,
    fromStatus: 'submitted',
    toStatus: 'withdrawn',
  });

  expect(await listMarks()).toEqual(expectedMarks);
});
