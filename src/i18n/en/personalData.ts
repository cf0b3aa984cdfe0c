export const personalData = {
  retentionTitle: 'Data retention',
  retentionTask: 'Choose how long personal data is kept',
  settingsRequired: "Enter the governorate's settings first.",
  notChosen: 'No period is chosen yet, so nothing is erased.',
  period: 'Retention period',
  monthCount_one: '{{count}} month',
  monthCount_other: '{{count}} months',
  yearCount_one: '{{count}} year',
  yearCount_other: '{{count}} years',
  effectsHeading: 'After this period',
  anonymised:
    'Finished complaints and past appointments are no longer linked to anyone. Replies, notes and private media are deleted. A complaint that is not public also loses its text and exact pin.',
  deleted:
    'Conversations, answered or closed tickets, the content of closed moderation cases and the logged reasons for hiding or suspending are deleted, counting from their last activity.',
  kept: 'The statistics, and the text, pin and photos of a public complaint, stay as they are.',
  anonymisedPublicComplaint:
    'The retention period has passed, so the complainant’s details, replies, notes and private media were erased.',
  anonymisedPrivateComplaint:
    'The retention period has passed, so the complainant’s details, text, replies, notes and media were erased. The pin is approximate.',
  confirmTitle: 'Save this retention period?',
  confirmMessage:
    'Erasure starts within a day and cannot be undone. These are already older:',
  noExpiredMessage:
    'Nothing is this old yet. Records are erased as they reach this age, and cannot be restored.',
  confirm: 'Start erasing',
  expiredCount: {
    complaints: 'Complaints to anonymise',
    appointments: 'Appointments to anonymise',
    threads: 'Conversations to delete',
    supportTickets: 'Tickets to delete',
    moderationCases: 'Moderation cases to anonymise',
    auditLog: 'Audit entries that lose their reason',
  },
  export: 'Export my data',
  exportMessage:
    'You get a file with your profile, complaints, appointments, posts, tickets and the messages you wrote. It lists your photos and recordings, but does not contain them.',
  exportWarning:
    'The file holds your number and locations. Save it somewhere private.',
  exportConfirm: 'Create the file',
  staysPublic:
    'Your public complaints stay public, with their text, photos and pins on the map. You cannot change this afterwards.',
  becomesPrivate:
    'Your public complaints and their pins will be removed from the public list and map.',
  makePrivate: 'Make my public complaints private',
};
