export const visit = {
  office: 'Office',
  phone: 'Office phone',
  requiredDocuments: 'What to bring',
  fee: 'Fee',
  call: 'Call',
  addToCalendar: 'Add to calendar',
  dateAndTime: '{{date}} at {{time}}',
  deadlineWarning:
    "This time is less than 2 hours away, so you won't be able to change or cancel it.",
  overlapWarning:
    'This time clashes with your {{time}} appointment for {{serviceName}}.',
  rescheduledMessage:
    'Give this code when you arrive. If the appointment is in your calendar, add it again to update it.',
  cancelledTitle: 'This appointment was cancelled',
  removeFromCalendar: 'If you added it to your calendar, remove it there.',
  bookAgain: 'Book again',
  dayStatus: { full: 'Full', closed: 'Closed', ended: 'Ended' },
  dayMessage: {
    full: 'This day is fully booked. Choose another.',
    closed: 'This service has no opening hours on this day. Choose another.',
    ended: "Today's appointments have ended. Choose another day.",
  },
  closureMessage: 'The office is closed on this day: {{reason}}',
  fields: {
    officeName: { ar: 'Office name in Arabic', en: 'Office name in English' },
    address: { ar: 'Address in Arabic', en: 'Address in English' },
    requiredDocuments: {
      ar: 'Documents in Arabic',
      en: 'Documents in English',
    },
    fee: { ar: 'Fee in Arabic', en: 'Fee in English' },
  },
  documentsHint: 'One document on each line.',
  feeHint: 'For information only. The app takes no payment.',
  addPin: 'Set the location on the map',
  removePin: 'Remove the location',
  pinUnset: 'No location is saved until you move the pin.',
  noOffice: 'No office entered',
};
