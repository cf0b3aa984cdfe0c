import { OWNER_PHONE_QUOTA } from '../../../domain/quotas';
import { buildRefNo, writeComplaint } from '../../fixtures/complaintDocuments';
import { seedQuotaUsage } from '../../fixtures/seedQuotaUsage';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

function getOwnerPhone() {
  return server.callFunction('officer-roads', 'getComplaintOwnerPhone', {
    complaintId: 'complaint-1',
  });
}

test('returns the number of an owner who allowed calls', async () => {
  await writeComplaint(server, { isCallAllowed: true });

  expect(await getOwnerPhone()).toEqual({ phone: '+96892000001' });
});

test('each lookup writes an audit entry', async () => {
  await writeComplaint(server, { isCallAllowed: true });
  await getOwnerPhone();

  await getOwnerPhone();

  const expectedEntry = {
    actorId: 'officer-roads',
    action: 'phone_viewed',
    details: { refNo: buildRefNo(1) },
  };
  expect(await server.readCollection('auditLog')).toMatchObject([
    expectedEntry,
    expectedEntry,
  ]);
});

test.each([
  [{ isCallAllowed: false }, 'call-not-allowed'],
  [{ status: 'closed' }, 'call-not-allowed'],
  [{ status: 'withdrawn' }, 'call-not-allowed'],
  [{ userId: null }, 'call-not-allowed'],
  [{ departmentId: 'water' }, 'permission-denied'],
])('refuses a complaint with %j', async (fields, reason) => {
  await writeComplaint(server, { isCallAllowed: true, ...fields });

  await expect(getOwnerPhone()).rejects.toMatchObject(buildRefusal(reason));
});

test("refuses while the owner's account is being deleted", async () => {
  await writeComplaint(server, { isCallAllowed: true });
  await server.firestore.doc('users/citizen-a').update({ deleted: true });

  await expect(getOwnerPhone()).rejects.toMatchObject(
    buildRefusal('call-not-allowed'),
  );
});

test('refuses an officer whose quota is exhausted', async () => {
  await writeComplaint(server, { isCallAllowed: true });
  await seedQuotaUsage(
    server.createContext('officer-roads'),
    OWNER_PHONE_QUOTA,
    OWNER_PHONE_QUOTA.maxCount,
  );

  await expect(getOwnerPhone()).rejects.toMatchObject(
    buildRefusal('rate-limited'),
  );
});
