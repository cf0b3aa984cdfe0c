export const home = {
  greeting: 'Hello, {{name}}',
  guestGreeting: 'Welcome to Jiwar',
  draftNotSent: 'This complaint has not been sent',
  publicComplaints: 'Public complaints',
  openComplaints: 'Open complaints',
  unsentDrafts_one: '{{count}} unsent draft',
  unsentDrafts_other: '{{count}} unsent drafts',
  book: 'Book',
  technicalSupport: 'Support',
  nextAppointment: 'Next appointment',
  noAppointment: 'None booked',
};
