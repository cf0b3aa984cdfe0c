import { setUpCallables } from './setUpCallables';

const { server, callableNames, getCallOutcome } = setUpCallables();

const UID_BY_ROLE = {
  guest: null,
  citizen: 'citizen-a',
  officer: 'officer-roads',
  admin: 'admin',
};
const SIGNED_IN = ['citizen', 'officer', 'admin'];
const ALL_CALLERS = ['guest', ...SIGNED_IN];

const ROLES_BY_CALLABLE = {
  requestCode: ALL_CALLERS,
  verifyCode: ALL_CALLERS,
  listAvailableSlots: ALL_CALLERS,
  getServerTime: ALL_CALLERS,
  getOfficeToday: ALL_CALLERS,
  resolveMediaUrls: ALL_CALLERS,
  getMediaAvailability: ALL_CALLERS,
  deleteAccount: SIGNED_IN,
  exportPersonalData: SIGNED_IN,
  revokeSessions: SIGNED_IN,
  registerPushToken: SIGNED_IN,
  removePushToken: SIGNED_IN,
  createUpload: SIGNED_IN,
  removeUpload: SIGNED_IN,
  markThreadRead: SIGNED_IN,
  addSupportTicketReply: SIGNED_IN,
  closeSupportTicket: SIGNED_IN,
  submitComplaint: ['citizen'],
  makeComplaintPrivate: SIGNED_IN,
  setComplaintSupport: ['citizen'],
  escalateComplaint: ['citizen'],
  bookAppointment: ['citizen'],
  cancelAppointment: SIGNED_IN,
  rescheduleAppointment: ['citizen'],
  createLostFoundPost: ['citizen'],
  updateLostFoundPost: ['citizen'],
  resolveLostFoundPost: ['citizen'],
  renewLostFoundPost: ['citizen'],
  deleteLostFoundPost: SIGNED_IN,
  startLostFoundThread: ['citizen'],
  sendLostFoundMessage: ['citizen'],
  setUserBlocked: ['citizen'],
  unblockUser: ['citizen'],
  reportAbuse: ['citizen'],
  changeComplaintStatus: ['citizen', 'officer'],
  advanceComplaintStatus: ['officer'],
  applyBulkAction: ['officer'],
  addComplaintReply: ['citizen', 'officer'],
  createSupportTicket: ['citizen', 'officer'],
  updateSupportTicket: ['citizen', 'officer'],
  linkDuplicateComplaints: ['officer'],
  unlinkDuplicateComplaint: ['officer'],
  submitComplaintForCitizen: ['officer', 'admin'],
  detachComplaintOwner: ['officer', 'admin'],
  attachComplaintOwner: ['officer', 'admin'],
  markAttendance: ['officer', 'admin'],
  bookAppointmentForCitizen: ['officer', 'admin'],
  cancelAppointmentAsStaff: ['officer', 'admin'],
  assignComplaint: ['officer', 'admin'],
  updateComplaintDetails: ['officer'],
  reviseComplaintDueDate: ['officer'],
  getComplaintOwnerPhone: ['officer'],
  saveReplyTemplate: ['officer'],
  deleteReplyTemplate: ['officer'],
  transferComplaint: ['officer', 'admin'],
  listColleagues: ['officer', 'admin'],
  getDepartmentStaffing: ['officer', 'admin'],
  addInternalNote: ['officer', 'admin'],
  exportComplaints: ['officer', 'admin'],
  publishAnnouncement: ['officer', 'admin'],
  updateAnnouncement: ['officer', 'admin'],
  deleteAnnouncement: ['officer', 'admin'],
  countDistrictFollowers: ['officer', 'admin'],
  setFollowedDistricts: ['citizen', 'officer', 'admin'],
  updateSettings: ['admin'],
  listTimeZones: ['admin'],
  countExpiredRecords: ['admin'],
  setStaffRole: ['admin'],
  saveDistrict: ['admin'],
  importDistricts: ['admin'],
  deleteDistrict: ['admin'],
  createApiKey: ['admin'],
  revokeApiKey: ['admin'],
  saveDepartment: ['admin'],
  deleteDepartment: ['admin'],
  saveCategory: ['admin'],
  deleteCategory: ['admin'],
  saveService: ['admin'],
  deleteService: ['admin'],
  saveOpeningHours: ['admin'],
  saveSlotTemplate: ['admin'],
  deleteSlotTemplate: ['admin'],
  saveOfficeClosure: ['admin'],
  deleteOfficeClosure: ['admin'],
  setComplaintHidden: ['admin'],
  setComplaintPhotoHidden: ['admin'],
  setLostFoundPostHidden: ['admin'],
  dismissAbuseReports: ['admin'],
  setUserSuspended: ['admin'],
};

const ALLOWED_WHEN_SUSPENDED = [
  'addSupportTicketReply',
  'cancelAppointment',
  'closeSupportTicket',
  'createSupportTicket',
  'deleteAccount',
  'deleteLostFoundPost',
  'exportPersonalData',
  'listColleagues',
  'makeComplaintPrivate',
  'markThreadRead',
  'registerPushToken',
  'removePushToken',
  'removeUpload',
  'revokeSessions',
  'setFollowedDistricts',
  'setUserBlocked',
  'unblockUser',
  'updateSupportTicket',
];

/** An authorised call reaches input validation, which refuses the text that `collectCallableOutcomes` sends. */
const AUTHORISED = 'invalid-input';

async function collectCallableOutcomes(role) {
  return Object.fromEntries(
    await Promise.all(
      callableNames.map(async name => [
        name,
        await getCallOutcome(UID_BY_ROLE[role], name, 'text'),
      ]),
    ),
  );
}

function getExpectedOutcome(name, role, isSuspended) {
  const roles = ROLES_BY_CALLABLE[name];
  if (!roles.includes(role)) {
    return role === 'guest' ? 'unauthenticated' : 'permission-denied';
  }
  const isAllowedWhenSuspended =
    roles.includes('guest') || ALLOWED_WHEN_SUSPENDED.includes(name);
  return isSuspended && !isAllowedWhenSuspended
    ? 'account-suspended'
    : AUTHORISED;
}

function buildExpectedOutcomes(role, { isSuspended = false } = {}) {
  return Object.fromEntries(
    Object.keys(ROLES_BY_CALLABLE).map(name => [
      name,
      getExpectedOutcome(name, role, isSuspended),
    ]),
  );
}

test('the table has a row for every callable', () => {
  expect(Object.keys(ROLES_BY_CALLABLE).sort()).toEqual(callableNames);
});

test.each(ALL_CALLERS)(
  'the role %s can use only its own callables',
  async role => {
    expect(await collectCallableOutcomes(role)).toEqual(
      buildExpectedOutcomes(role),
    );
  },
);

test.each(SIGNED_IN)('a deleted %s is refused like a guest', async role => {
  await server.firestore
    .doc(`users/${UID_BY_ROLE[role]}`)
    .update({ deleted: true });

  expect(await collectCallableOutcomes(role)).toEqual(
    buildExpectedOutcomes('guest'),
  );
});

test.each(SIGNED_IN)(
  'a revoked session of a %s is refused like a guest',
  async role => {
    await server.firestore
      .doc(`users/${UID_BY_ROLE[role]}`)
      .update({ sessionsRevokedAtMs: Number.MAX_SAFE_INTEGER });

    expect(await collectCallableOutcomes(role)).toEqual(
      buildExpectedOutcomes('guest'),
    );
  },
);

test.each(['citizen', 'officer'])(
  'a suspended %s is refused every callable that adds content',
  async role => {
    await server.callFunction('admin', 'setUserSuspended', {
      userId: UID_BY_ROLE[role],
      suspended: true,
      moderationReason: 'Repeated spam.',
    });

    expect(await collectCallableOutcomes(role)).toEqual(
      buildExpectedOutcomes(role, { isSuspended: true }),
    );
  },
);

test('a demoted officer has the callables of a citizen', async () => {
  await server.callFunction('admin', 'setStaffRole', {
    phone: '92000011',
    role: 'citizen',
  });

  expect(await collectCallableOutcomes('officer')).toEqual(
    buildExpectedOutcomes('citizen'),
  );
});
