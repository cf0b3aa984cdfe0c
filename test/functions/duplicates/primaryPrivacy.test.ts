import { getComplaintId, writeGroup } from '../../fixtures/duplicates';
import { OVERDUE_FIELDS } from '../../fixtures/following';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const complaintId = getComplaintId(1);
/** Each callable to which a citizen can pass a complaint's id. */
const INPUT_BY_CALLABLE_NAME = {
  addComplaintReply: { complaintId, requestId: 'first', text: 'Any news?' },
  changeComplaintStatus: {
    complaintId,
    requestId: 'first',
    fromStatus: 'submitted',
    toStatus: 'withdrawn',
  },
  escalateComplaint: { complaintId },
  makeComplaintPrivate: { complaintId },
  reportAbuse: {
    target: { type: 'complaint', id: complaintId },
    category: 'spam',
  },
  setComplaintSupport: { complaintId, hasComplaintSupport: true },
};

/** Calls each callable as the duplicate's owner. */
async function collectRefusals(primaryFields) {
  await writeGroup(server, [{}], { isPublic: false, ...primaryFields });
  const refusals = [];
  for (const [name, input] of Object.entries(INPUT_BY_CALLABLE_NAME)) {
    await server
      .callFunction('citizen-b', name, input)
      .catch(error => refusals.push({ name, ...error.toJSON() }));
  }
  return refusals;
}

test.each([
  ['resolved', { status: 'resolved' }],
  ['closed', { status: 'closed' }],
  ['overdue', OVERDUE_FIELDS],
  ['escalated', { ...OVERDUE_FIELDS, ownerEscalatedAt: new Date() }],
  ['hidden', { isPublic: true, hidden: true }],
  ['ownerless', { userId: null }],
])(
  "the refusals do not tell a duplicate's owner that its private primary is %s",
  async (_, primaryFields) => {
    const expectedRefusals = await collectRefusals({ status: 'submitted' });

    const refusals = await collectRefusals(primaryFields);

    expect(refusals.map(({ name }) => name)).toEqual(
      Object.keys(INPUT_BY_CALLABLE_NAME),
    );
    expect(refusals).toEqual(expectedRefusals);
  },
);
