import { seedComplaint } from '../../fixtures/complaints';
import { seedPost } from '../../fixtures/lostFound';
import { seedOffice } from '../../fixtures/office';
import { setUpCallables } from '../callables/setUpCallables';

const { server, getCallOutcome } = setUpCallables();

const OFFICER_ROLE = { role: 'officer', departmentId: 'roads' };

function updateOwner(fields) {
  return server.firestore.doc('users/citizen-a').update(fields);
}

describe.each([
  [
    'cancelAppointment',
    async () => (await seedOffice(server)).seedBooking(),
    'not-found',
  ],
  ['deleteLostFoundPost', () => seedPost(server), 'permission-denied'],
  [
    'makeComplaintPrivate',
    () => seedComplaint(server, { isPublic: true }),
    'permission-denied',
  ],
])('%s', (name, seedTarget, nonOwnerReason) => {
  test.each([
    ['an officer', OFFICER_ROLE],
    ['an admin', { role: 'admin' }],
    ['suspended', { suspended: true }],
  ])('succeeds for an owner who is now %s', async (_, fields) => {
    const request = await seedTarget();
    await updateOwner(fields);

    expect(await getCallOutcome('citizen-a', name, request)).toBe('fulfilled');
  });

  test.each(['officer-roads', 'admin'])(
    'refuses %s, who is not the owner',
    async uid => {
      const request = await seedTarget();

      expect(await getCallOutcome(uid, name, request)).toBe(nonOwnerReason);
    },
  );
});

test('makeComplaintPrivate records an owner who is now an officer as a citizen', async () => {
  const { complaintId } = await seedComplaint(server, { isPublic: true });
  await updateOwner(OFFICER_ROLE);

  await server.callFunction('citizen-a', 'makeComplaintPrivate', {
    complaintId,
  });

  expect(
    await server.readCollection(`complaints/${complaintId}/events`),
  ).toContainEqual(
    expect.objectContaining({ kind: 'unpublished', authorRole: 'citizen' }),
  );
});

test.each([
  ['changeComplaintStatus', { fromStatus: 'submitted', toStatus: 'received' }],
  ['transferComplaint', { departmentId: 'water', categoryId: 'water-leak' }],
  ['addComplaintReply', {}],
  ['addInternalNote', {}],
])("%s is refused on an officer's own complaint", async (name, fields) => {
  const { complaintId } = await seedComplaint(server);
  await updateOwner(OFFICER_ROLE);

  const outcome = await getCallOutcome('citizen-a', name, {
    ...fields,
    complaintId,
    requestId: 'first',
    text: 'It is urgent.',
  });

  expect(outcome).toBe('permission-denied');
});
