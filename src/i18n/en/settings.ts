export const settings = {
  title: 'Settings',
  governorate: 'Governorate',
  timeZone: 'Time zone',
  timeZoneHint:
    'An IANA name: the continent, a slash and the city, in English.',
  workingDays: 'Working days',
  workingDaysHint: 'Due dates count these days.',
  serviceArea: 'Service area',
  boundary: 'Boundary (GeoJSON)',
  boundaryHint:
    'Paste it as your GIS tool exports it, with up to 5,000 points and 500,000 characters.',
  centerHint: 'Tap the map to set the centre, where maps open.',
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
  defect: {
    malformed:
      'This is not valid GeoJSON. Check that the whole text was pasted.',
    'no-polygon':
      'This GeoJSON has no area. Export the boundary as a Polygon or MultiPolygon.',
    projected:
      'These coordinates are projected. Export them as longitude and latitude (EPSG:4326).',
    'too-large':
      'The boundary is too large. Simplify it to 5,000 points and 500,000 characters or fewer.',
    'center-outside':
      'The centre is outside the boundary. Move it inside, and check that longitude and latitude are not swapped.',
  },
  refusals: {
    'invalid-service-area': 'The service area is not valid.',
    'invalid-time-zone': 'This is not an IANA time zone name',
    'invalid-phone-region': 'Enter a two-letter country code',
  },
};
