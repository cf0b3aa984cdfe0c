import fc from 'fast-check';
import { submitComplaintContract } from '../../domain/complaints/contracts';
import { parseRefNo } from '../../domain/complaints/referenceNumber';
import { normaliseMultilineText } from '../../domain/text/normalisation';
import { displayNameSchema } from '../../domain/users/user';

const { title: titleSchema, description: descriptionSchema } =
  submitComplaintContract.inputSchema.shape;

test.each([
  [79, true],
  [80, false],
])(
  'a title of %i letters and one emoji has success=%s',
  (letterCount, expected) => {
    expect(titleSchema.safeParse('ح'.repeat(letterCount) + '🚧').success).toBe(
      expected,
    );
  },
);

test('joins the lines of a pasted title', () => {
  expect(titleSchema.parse('Broken\r\nlight\n')).toBe('Broken light');
});

test.each([' '.repeat(25), '\u200F\u200B'.repeat(15)])(
  'refuses the blank description %j',
  text => {
    expect(descriptionSchema.safeParse(text).success).toBe(false);
  },
);

test('keeps the digits, diacritics, line breaks and joined emoji of prose', () => {
  const text = 'حُفرة عمقها ٣٠ سم\nقرب المدرسة 👨‍👩‍👧';

  expect(descriptionSchema.parse(`  ${text}\n`)).toBe(text);
});

test.each([
  ['  علي ', 'علي'],
  ["O'Neil", "O'Neil"],
  ['Ali\u202E', 'Ali'],
])('normalises the display name %j', (text, expected) => {
  expect(displayNameSchema.parse(text)).toBe(expected);
});

test('normalising text twice, in the app and on the server, equals normalising it once', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      const normalisedText = normaliseMultilineText(text);
      expect(normaliseMultilineText(normalisedText)).toBe(normalisedText);
    }),
    { seed: 1 },
  );
});

test.each([
  'c-2027-000123',
  'C ٢٠٢٧ ١٢٣',
  '\u200FC–2027–000123',
  'C2027000123',
  '2027/123',
])('parses the reference %j', text => {
  expect(parseRefNo(text)).toBe('C-2027-000123');
});

test.each(['', 'C-2027', 'pothole'])('rejects the reference %j', text => {
  expect(parseRefNo(text)).toBeNull();
});
