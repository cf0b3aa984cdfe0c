import { formatHijriDate } from '../../../functions/src/appointments/formatHijriDate';

test.each([
  ['2027-01-11', '3 Sha’ban 1448 AH'],
  ['2027-04-10', '3 Dhu’l-Qi’dah 1448 AH'],
])('formats %s in English with apostrophes', (localDate, expectedText) => {
  expect(formatHijriDate(localDate).en).toBe(expectedText);
});
