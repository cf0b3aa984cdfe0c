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
  currentRole: 'Current role: {{role}}',
  noAccount: 'No account has this number yet',
  accountDeleted: 'This account has been deleted.',
  confirmTitle: 'Is this the right person?',
  officerGrant:
    'They will be an officer of {{department}}, and see all its complaints and appointments.',
  adminGrant:
    'They will be an administrator, who sees every complaint and account and can change roles and settings.',
  demotion: 'They will no longer be an administrator.',
  confirmRole: 'Give the role',
  revoke: 'Revoke',
  revokeTitle: 'Revoke this role?',
  revokeMessage:
    'They lose staff access at once and keep an ordinary account. Their complaints become unassigned. If you grant a role again, they must sign in again.',
  signOutDevices: 'Sign out devices',
  signOutDevicesTitle: 'Sign out every device?',
  signOutDevicesMessage:
    'Each device loses access at once, and signing in needs a new code. If a phone was lost, its SIM card must be blocked too.',
  devicesSignedOut: 'Every device of this account was signed out',
  liftSuspension: 'Lift suspension',
  notSignedIn: 'Has not signed in yet',
  phoneHint:
    'Staff are added by mobile number, even before their first sign-in.',
  searchPlaceholder: 'Name, number, department',
  noMatchesMessage: 'Try fewer words or another tab.',
  emptyTitle: 'Nobody here',
  noSuspendedMessage: 'Accounts that you suspend appear here.',
  refusals: {
    'department-required': "Choose the officer's department",
    'last-admin':
      'This is the only administrator who has signed in. Add another one, and wait for their first sign-in.',
  },
};
