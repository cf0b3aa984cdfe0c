export const openingHours = {
  addSpecialPeriod: 'Add special period',
  removePeriod: 'Remove the period {{hours}}',
  datesHint:
    'On these dates only special periods apply. A weekday that has none is closed.',
  notOffered: 'Not offered: no opening hours',
  reviewTitle: 'Review the new hours',
  reviewMessage: 'These days gain or lose hours.',
  saveHours: 'Save hours',
  fromDate: 'From {{date}}',
  previousHours: 'Now: {{hours}}',
  nextHours: 'After saving: {{hours}}',
  changeKind: {
    closed: 'Will close',
    opened: 'Will open',
    reduced: 'Fewer hours',
    extended: 'More hours',
    shifted: 'Different hours',
  },
};
