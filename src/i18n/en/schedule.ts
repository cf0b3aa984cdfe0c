export const schedule = {
  services: 'Services and hours',
  addService: 'Add service',
  editService: 'Edit service',
  slotMinutes: 'Minutes per slot',
  capacity: 'People per slot',
  openingHours: 'Opening hours',
  addHours: 'Add opening hours',
  regular: 'Every week',
  dated: 'Special period',
  weekdays: 'Days',
  startTime: 'Opens',
  endTime: 'Closes',
  noHoursTitle: 'No opening hours',
  noHoursMessage: 'Residents can book this service once it has opening hours.',
  closures: 'Office closures',
  addClosure: 'Add closure',
  editClosure: 'Edit closure',
  closureDatesHint:
    "Nobody can book these days, and complaints' due dates skip them.",
  closureReasonHint:
    'Residents see it on the closed days, and it is sent to everyone whose booking it cancels.',
  closureReasonAr: 'Reason in Arabic',
  closureReasonEn: 'Reason in English (optional)',
  noClosuresTitle: 'No closures',
  noClosuresMessage:
    'Add public holidays and other days on which nobody can book.',
  deleteClosureMessage:
    'Upcoming days can be booked again, and count towards due dates. Cancelled bookings are not restored.',
  affectedTitle_one: 'This cancels {{count}} booking',
  affectedTitle_other: 'This cancels {{count}} bookings',
  affectedMessage: 'Each person gets the reason in their inbox and by SMS.',
  affectedOwnerlessMessage:
    'Visitors with no mobile number, who will not be told: {{ownerlessCount}}. Anyone else gets the reason in their inbox and by SMS.',
  affectedTruncated: 'Only the first {{listedCount}} are listed.',
  cancelBookings: 'Save and cancel them',
  cancellations: 'Cancelled bookings',
  noCancellationsTitle: 'No cancelled bookings',
  noCancellationsMessage:
    'When a closure or new opening hours cancel bookings, the result stays here for 30 days.',
  hoursChanged: 'Opening hours changed',
  cancellationRunning: 'Cancelling',
  cancellationComplete: 'Complete',
  cancellationProgress: '{{cancelledCount}} of {{totalCount}} cancelled',
  cancelledCount_one: '{{count}} booking cancelled',
  cancelledCount_other: '{{count}} bookings cancelled',
  loadingSmsStatus: 'Checking the text messages…',
  smsStatusUnavailable: "Couldn't check whether any text message failed.",
  noFailedSms: 'No text message has failed so far',
  failedSms_one:
    '{{count}} text message failed. Its recipient has the reason in their inbox.',
  failedSms_other:
    '{{count}} text messages failed. Their recipients have the reason in their inbox.',
  refusals: {
    'service-in-use': 'It cannot be deleted because it has been booked.',
    'service-department-immutable':
      'A service cannot move to another department.',
    'template-overlap':
      'These hours overlap other opening hours of this service.',
    'template-limit-exceeded':
      'A service can have up to 20 sets of opening hours. Delete one first.',
    'period-too-short': 'This period is shorter than one appointment',
    'slot-too-long':
      'One of the opening periods is shorter than this. Change the opening hours first.',
    'closure-in-past':
      'These days have passed. The closure must end today or later.',
    'translation-required': 'Fill this in both languages, or in neither',
    'invalid-time-range': 'The closing time must be after the opening time',
    'invalid-date-range': 'The end date cannot be before the start date',
  },
};
