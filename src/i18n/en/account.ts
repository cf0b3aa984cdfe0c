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
  unsentDraftWarning_one: '{{count}} unsent draft will be deleted.',
  unsentDraftWarning_other: '{{count}} unsent drafts will be deleted.',
  version: 'Jiwar {{version}}',
};
