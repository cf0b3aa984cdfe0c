export const settings = {
  title: 'Settings',
  governorate: 'Governorate',
  timeZone: 'Time zone',
  timeZoneHint: 'It cannot be changed while appointments are booked.',
  timeZoneLocked: 'Locked until the booked appointments are over or cancelled.',
  workingDays: 'Working days',
  workingDaysHint: 'Due dates count these days.',
  serviceArea: 'Service area',
  centerHint: 'Tap the map to set the centre, where maps open.',
  centerOutside:
    'The centre must be inside the boundary. Tap the map to move it.',
  latitude: 'Centre latitude',
  longitude: 'Centre longitude',
  contact: 'Contact details',
  contactPhone: 'Contact number',
  contactEmail: 'Email (optional)',
  emergencyPhone: 'Emergency number',
  signIn: 'Sign-in messages',
  phoneRegion: 'Country code',
  phoneRegionHint:
    'Two letters (ISO 3166). Numbers without + belong to this country.',
  domesticBudget: 'Daily SMS limit, domestic numbers',
  foreignBudget: 'Daily SMS limit, foreign numbers',
  reservedBudget: 'Daily reserve for known devices',
  reservedBudgetHint:
    'When a limit above is reached, phones that have signed in before still get codes from this reserve.',
  addressLimit: 'Codes per hour from one internet address',
  addressLimitHint:
    'Keep it high: a mobile network puts many phones behind one address.',
  otherMessages: 'Other text messages',
  queuedBudget: 'Daily SMS limit, other messages',
  queuedBudgetHint:
    'Such as appointment cancellations. Messages over the limit wait for the next day.',
  refusals: {
    'invalid-service-area': 'The service area is not valid.',
    'invalid-time-zone': 'Choose a time zone from the list',
    'has-future-bookings':
      'Appointments are booked in the current time zone, and a change would let their times be booked twice. Change it once they are over or cancelled.',
    'invalid-phone-region': 'Enter a two-letter country code',
  },
};
