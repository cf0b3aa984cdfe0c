import {
  buildComplaintSearchTokens,
  listComplaintTokenGroups,
  matchesComplaintSearch,
} from '../../domain/complaints/complaintSearch';

const COMPLAINT = {
  refNo: 'C-2026-020451',
  title: 'Flooded junction on Way 3012',
  description: 'تجمعت مياه الأمطار أمام المدرسة وتعطلت السيارات.',
};

test.each([
  '451',
  '20451',
  '020451',
  '٤٥١',
  '#451',
  '\u200F-020451',
  '3012',
  'junc',
  'JUNCTION flooded',
  'مدرسه',
  'امطار سيارة',
])('%j finds the complaint, whichever word is queried', searchText => {
  const storedTokens = buildComplaintSearchTokens(COMPLAINT);

  const groupMatches = listComplaintTokenGroups(searchText).map(tokens =>
    tokens.some(token => storedTokens.includes(token)),
  );

  expect(new Set(groupMatches)).toEqual(new Set([true]));
  expect(matchesComplaintSearch(COMPLAINT, searchText)).toBe(true);
});

test.each(['1', '51', '204', '000451', 'flooded market'])(
  '%j does not find the complaint',
  searchText => {
    expect(matchesComplaintSearch(COMPLAINT, searchText)).toBe(false);
  },
);

test('a sequence number below 100 needs no leading zeros', () => {
  const complaint = { ...COMPLAINT, refNo: 'C-2027-000007' };

  expect(matchesComplaintSearch(complaint, '7')).toBe(true);
});

test('the last word of a description of the maximum length is searchable', () => {
  const letters = Array.from('جحخدرزسشصطعغق');
  const distinctWords = letters.flatMap(first =>
    letters.flatMap(second => [
      `وب${first}${second}مه`,
      `ل${first}${second}ثتي`,
    ]),
  );
  const description = `${distinctWords.join(' ').slice(0, 1990)} culvert`;

  expect(matchesComplaintSearch({ ...COMPLAINT, description }, 'culvert')).toBe(
    true,
  );
});
