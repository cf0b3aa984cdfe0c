import fc from 'fast-check';
import {
  replyTextSchema,
  submitComplaintContract,
} from '../../domain/complaints/contracts';
import { parseRefNo } from '../../domain/complaints/referenceNumber';
import { preventRefNoLineBreaks } from '../../domain/text/lineBreaks';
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

test.each([
  ['a Hangul filler', '\uFFA0'],
  ['a Hangul filler between full stops', '.\uFFA0.'],
  ['a variation selector', '\uFE0F'],
  ['1,999 stacked marks', '\u064E'.repeat(1999)],
  ['1,998 line feeds', '\n'.repeat(1998)],
  ['tatweel', 'ـــــ'],
  ['punctuation', '.؟!'],
])('refuses required text that is only %s', (_, text) => {
  expect(replyTextSchema.safeParse(text).success).toBe(false);
});

test.each(['لا', '5', '٥', 'हाँ', 'ok 👍'])(
  'accepts the required text %j',
  text => {
    expect(replyTextSchema.parse(text)).toBe(text);
  },
);

test.each([
  ['stacked marks', '\u064E'.repeat(1999), '\u064E'.repeat(6)],
  [
    'marks between joiners',
    '\u0301\u200D'.repeat(900),
    '\u0301\u200D'.repeat(3),
  ],
  ['line feeds', '\n'.repeat(1998), '\n\n'],
  ['blank lines', '\n \u200B'.repeat(3), '\n\n'],
  ['paragraph separators', '\u2029'.repeat(5), '\n\n'],
  ['spaces', ' '.repeat(1998), ' '],
])('shortens a long run of %s', (_, run, expectedRun) => {
  expect(replyTextSchema.parse(`a${run}b`)).toBe(`a${expectedRun}b`);
});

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

test.each([
  ['any text', 'binary'],
  [
    'runs of blanks and marks',
    fc.constantFrom(...'a \n\r\0\u064E\u200B\u200D\u202E\uFFA0'),
  ],
])(
  'normalising %s twice, in the app and on the server, equals normalising it once',
  (_, unit) => {
    fc.assert(
      fc.property(fc.string({ unit, size: 'medium' }), text => {
        const normalisedText = normaliseMultilineText(text);
        expect(normaliseMultilineText(normalisedText)).toBe(normalisedText);
      }),
      { seed: 1 },
    );
  },
);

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

test('joins the parts of a reference in a sentence, and no other hyphenated word', () => {
  expect(preventRefNoLineBreaks('Follow-up of C-2027-000123')).toBe(
    'Follow-up of C-\u20602027-\u2060000123',
  );
});

test('parses a reference that was copied from a sentence', () => {
  expect(parseRefNo(preventRefNoLineBreaks(' C-2027-000123'))).toBe(
    'C-2027-000123',
  );
});
