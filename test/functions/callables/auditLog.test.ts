import { TEST_ACCOUNTS } from '../../../dev/testAccounts';
import { setUpCallables } from './setUpCallables';
import { seedValidCalls } from './validCalls';

const { server, getCallOutcome } = setUpCallables();

const ENTRY_BY_CALLABLE = {
  updateSettings: 'admin updated settings',
  setStaffRole: 'admin role_changed user',
  revokeSessions: 'admin sessions_revoked user',
  setUserSuspended: 'admin suspended user',
  saveDistrict: 'admin created district',
  importDistricts: 'admin created district',
  deleteDistrict: 'admin deleted district',
  createApiKey: 'admin created apiKey',
  revokeApiKey: 'admin revoked apiKey',
  saveDepartment: 'admin created department',
  deleteDepartment: 'admin deleted department',
  saveCategory: 'admin created category',
  deleteCategory: 'admin deleted category',
  saveService: 'admin created service',
  deleteService: 'admin deleted service',
  saveOpeningHours: 'admin updated slotTemplate',
  saveSlotTemplate: 'admin created slotTemplate',
  deleteSlotTemplate: 'admin deleted slotTemplate',
  saveOfficeClosure: 'admin created officeClosure',
  deleteOfficeClosure: 'admin deleted officeClosure',
  setComplaintHidden: 'admin hidden complaint',
  setComplaintPhotoHidden: 'admin photo_hidden complaint',
  setLostFoundPostHidden: 'admin hidden lostFoundPost',
  dismissAbuseReports: 'admin dismissed abuseReport',
  transferComplaint: 'officer-roads transferred complaint',
  getComplaintOwnerPhone: 'officer-roads phone_viewed complaint',
  submitComplaintForCitizen: 'officer-roads filed_by_staff complaint',
  detachComplaintOwner: 'officer-roads owner_detached complaint',
  attachComplaintOwner: 'officer-roads owner_attached complaint',
  bookAppointmentForCitizen: 'officer-roads booked_by_staff appointment',
  cancelAppointmentAsStaff: 'officer-roads cancelled_by_staff appointment',
  exportComplaints: 'officer-roads exported complaintExport',
  publishAnnouncement: 'officer-roads created announcement',
  updateAnnouncement: 'officer-roads updated announcement',
  deleteAnnouncement: 'officer-roads deleted announcement',
};

test('each audited callable writes one entry, and no other callable writes any', async () => {
  const calls = await seedValidCalls(server);
  const knownIds = (await server.readCollection('auditLog')).map(
    entry => entry.id,
  );
  const recordedEntries = [];

  for (const [uid, name, request] of calls) {
    await getCallOutcome(uid, name, request);
    for (const {
      id,
      actorId,
      action,
      targetType,
    } of await server.readCollection('auditLog')) {
      if (!knownIds.includes(id)) {
        knownIds.push(id);
        recordedEntries.push([name, `${actorId} ${action} ${targetType}`]);
      }
    }
  }

  expect(recordedEntries.sort()).toEqual(
    [
      ...Object.entries(ENTRY_BY_CALLABLE),
      // The service's remaining opening hours are deleted with it.
      ['deleteService', 'admin deleted slotTemplate'],
    ].sort(),
  );
});

test("no entry holds a citizen's name or a phone number", async () => {
  for (const call of await seedValidCalls(server)) {
    await getCallOutcome(...call);
  }

  const logText = JSON.stringify(await server.readCollection('auditLog'));

  const personalValues = [
    '+968',
    ...(await server.readCollection('users'))
      .filter(({ role }) => role === 'citizen')
      .flatMap(
        ({ id }) =>
          TEST_ACCOUNTS.find(({ uid }) => uid === id)?.displayName ?? [],
      ),
  ];
  expect(personalValues.filter(value => logText.includes(value))).toEqual([]);
});

test.each([
  ['saveDepartment', { nameAr: 'الطرق', nameEn: 'Roads', active: false }],
  [
    'saveCategory',
    {
      categoryId: 'roads-bridge',
      nameAr: 'جسر',
      nameEn: 'Bridge',
      active: true,
    },
  ],
  ['setStaffRole', { phone: '92000001', role: 'officer' }],
  ['revokeSessions', { userId: 'citizen-a', requestId: 'first' }],
])('a retried %s writes no second entry', async (name, fields) => {
  const request = { ...fields, departmentId: 'roads' };
  await server.callFunction('admin', name, request);

  await server.callFunction('admin', name, request);

  expect(await server.readCollection('auditLog')).toHaveLength(1);
});
