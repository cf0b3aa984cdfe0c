export const staff = {
  title: 'Staff and accounts',
  group: {
    officer: 'Officers',
    admin: 'Administrators',
    suspended: 'Suspended',
  },
  role: {
    citizen: 'Citizen',
    officer: 'Officer',
    admin: 'Administrator',
  },
  roleLabel: 'Role',
  add: 'Add staff member',
  changeRole: 'Change or move',
  revoke: 'Revoke',
  revokeTitle: 'Revoke this role?',
  revokeMessage: 'They lose staff access at once and keep an ordinary account.',
  liftSuspension: 'Lift suspension',
  notSignedIn: 'Has not signed in yet',
  phoneHint:
    'Staff are added by mobile number, even before their first sign-in.',
  emptyTitle: 'Nobody here',
  noSuspendedMessage: 'Accounts that you suspend appear here.',
  refusals: {
    'department-required': "Choose the officer's department",
    'last-admin': 'This is the only administrator. Add another one first.',
  },
};
