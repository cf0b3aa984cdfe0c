import { parseMobileNumber } from '../../domain/auth/phoneNumber';
import { normaliseSignInCode } from '../../domain/auth/signInCode';

test.each([
  '9212 3456',
  '٩٢١٢٣٤٥٦',
  '۹۲۱۲۳۴۵۶',
  '৯২১২৩৪৫৬',
  '९२१२३४५६',
  '൯൨൧൨൩൪൫൬',
  '٠٠٩٦٨ 9212-3456',
  '\u202A+968 9212\u00A03456\u202C',
  '(+968) 92123456',
  '96892123456+',
])('parses the phone number %j as +96892123456', text => {
  expect(parseMobileNumber(text, 'OM')).toEqual({
    e164: '+96892123456',
    region: 'OM',
  });
});

test("parses a visitor's number with a trunk prefix", () => {
  expect(parseMobileNumber('+44 (0)7400 123456', 'OM').e164).toBe(
    '+447400123456',
  );
});

test('parses the 00 prefix without a default region', () => {
  expect(parseMobileNumber('00968 92123456', null).e164).toBe('+96892123456');
});

test.each(['24123456', '9212345', 'call 92123456', ''])(
  'rejects the phone number %j',
  text => {
    expect(parseMobileNumber(text, 'OM')).toBeNull();
  },
);

test.each([
  ['١٢٣٤٥٦', '123456'],
  ['\u200E123-456\n', '123456'],
  ['১২৩৪৫৬', '123456'],
  ['१२३४५६', '123456'],
  ['012345', '012345'],
])('normalises the code %j to %s', (text, expected) => {
  expect(normaliseSignInCode(text)).toBe(expected);
});
