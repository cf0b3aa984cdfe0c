export const reception = {
  title: 'Reception',
  noDepartments: 'No departments yet',
  noDepartmentsMessage: 'Add a department and its services first.',
  section: { expected: 'Expected', done: 'Done', cancelled: 'Cancelled' },
  totals:
    'Expected\u00A0{{expectedCount}} · Attended\u00A0{{attendedCount}} · No-show\u00A0{{noShowCount}}',
  service: 'Service',
  cancelledFilter: 'Cancelled ({{cancelledCount}})',
  filteredOut: 'Bookings hidden by the filters: {{hiddenCount}}',
  showFilteredOut: 'Show them',
  noMatchMessage: 'Check the code or the spelling, or look at another day.',
  markAttended: 'Attended',
  marked: '{{name}}: {{status}}',
  noShowFrom: 'Possible from {{time}}',
  cancelSubject: '{{name}} · {{service}} · {{date}} at {{time}}',
  cancelHint: 'The visitor gets this reason by SMS and in the app.',
  cancelWithoutNumberHint:
    'This booking has no mobile number, so please tell the visitor yourself.',
  book: 'Book for a visitor',
  explanation:
    'Book for a caller or a walk-in. The booking code is texted to their number, and they do not need the app.',
  withoutNumber: 'Book without a number',
  withoutNumberHint: 'For a visitor with no mobile number.',
  visitorName: "Visitor's name",
  noNumber: 'No mobile number',
  confirmSlot: 'Book {{date}} at {{time}}',
  unconfirmed:
    'The booking may have been made. Retry to find out: it will not be made twice.',
  alreadyBooked:
    'This number already has an appointment for this service. Cancel that one first to change its time.',
  bookedWithSms:
    '{{name}}, {{date}} at {{time}}. The code will be texted to {{phone}}.',
  bookedWithoutSms: '{{name}}, {{date}} at {{time}}. Give them this code.',
  finishBooking: 'Back to the list',
  refusals: {
    'no-show-too-early':
      'A no-show can be marked only after the appointment starts.',
    'appointment-rescheduled':
      'The visitor has moved this appointment to another time, so it was not cancelled.',
  },
};
