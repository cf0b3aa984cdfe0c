export const personalItems = {
  title: 'My items as a resident',
  complaints: 'Complaints',
  appointments: 'Bookings',
  posts: 'Posts',
  emptyTitle: 'Nothing here',
  emptyMessage:
    'Complaints, upcoming appointments and posts from before you joined the staff appear here.',
  ownComplaint: 'You filed this complaint, so a colleague has to handle it.',
  ownNumber:
    'This complaint was filed for your number, so a colleague has to handle it.',
};
