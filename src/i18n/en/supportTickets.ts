export const supportTickets = {
  title: 'Technical support',
  detailTitle: 'Ticket',
  myTickets: 'My tickets',
  newTicket: 'New ticket',
  subject: 'Subject',
  message: 'Message',
  messageHint: 'What were you trying to do, and what happened?',
  screenshot: 'Screenshot',
  optionalScreenshot: 'Screenshot (optional)',
  call: 'Call us',
  email: 'Email us',
  close: 'Close ticket',
  closeTitle: 'Close this ticket?',
  closeMessage: 'It stays readable, but takes no more messages.',
  status: {
    open: 'Open',
    answered: 'Answered',
    closed: 'Closed',
  },
  emptyTitle: 'No tickets',
  emptyMessage: 'Having trouble with the app? Tell us and we will help.',
  emptyQueueMessage: 'No ticket has this status.',
  guestMessage:
    'Sign in to open a ticket. If you cannot sign in, use the contact details above.',
  refusals: {
    'ticket-quota-exceeded':
      'You can open up to 5 tickets a day. Try again after {{retryAt}}.',
    'ticket-closed': 'This ticket is closed.',
    'ticket-not-editable':
      'Your ticket arrived before these changes and has been dealt with. Open it from Technical support.',
  },
};
