export const account = {
  profile: 'Profile',
  account: 'Account',
  language: 'Language',
  guestMessage:
    'Sign in to file complaints, book appointments and follow them.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your saved data will be removed from this phone. What you have sent stays in your account.',
  signOutOtherDevices: 'Sign out other devices',
  signOutOtherDevicesTitle: 'Sign out other devices?',
  signOutOtherDevicesMessage:
    'This phone stays signed in, and every other one needs a new code. If you lost a phone, have its SIM card blocked too.',
  signOutOtherDevicesConfirm: 'Sign them out',
  otherDevicesSignedOut: 'Your other devices were signed out',
  sessionRevoked:
    'This phone was signed out from another device or by an administrator.',
  unsentDraftWarning_one: '{{count}} unsent draft will be deleted.',
  unsentDraftWarning_other: '{{count}} unsent drafts will be deleted.',
  version: 'Jiwar {{version}}',
  editName: 'Change your name',
  alerts: 'Phone alerts (the inbox keeps everything)',
  topic: {
    serviceNotices: 'Service notices',
    complaints: 'Complaint updates',
    outcomeSms: 'SMS if I miss a resolution or rejection',
    appointments: 'Appointment alerts',
    lostFound: 'Lost & found alerts',
    supportTickets: 'Ticket replies',
  },
  help: 'Help and information',
  privacy: 'Privacy policy',
  terms: 'Terms of use',
  delete: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'Your name, number, posts, messages, tickets, drafts and support for other complaints are deleted, and upcoming appointments are cancelled. This cannot be undone.',
  keptData:
    'Your complaints are kept with their text, photos and replies, and so are past appointments, with no link to you. Their videos, voice recordings and address notes are deleted. A suspension or a block against you stays with your number for up to 90 days.',
  wasDeleted: 'Your account has been deleted',
};
