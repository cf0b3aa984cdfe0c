export const home = {
  greeting: 'Hello, {{name}}',
  guestGreeting: 'Welcome to Jiwar',
  complaintPrompt: 'Seen a problem? Tell us',
  openComplaints: 'Open complaints',
  unsentDrafts_one: '{{count}} unsent draft',
  unsentDrafts_other: '{{count}} unsent drafts',
  book: 'Book',
  technicalSupport: 'Support',
  nextAppointment: 'Next appointment',
  noAppointment: 'None booked',
};
