export const tabs = {
  home: 'Home',
  complaints: 'Complaints',
  more: 'More',
  appointments: 'Appointments',
  lostFound: 'Lost & found',
  announcements: 'News',
  overview: 'Overview',
  moderation: 'Moderation',
  tickets: 'Tickets',
};
