import createBidi from 'bidi-js';
import {
  isolateLeftToRight,
  isolateNumbers,
  isolateUserText,
} from '../../domain/text/bidi';
import { removeInvisibleCharacters } from '../../domain/text/normalisation';

const bidi = createBidi();

/** Returns the characters from left to right, as the Unicode Bidirectional Algorithm displays them. */
function getVisualOrder(text) {
  return removeInvisibleCharacters(
    bidi.getReorderedString(text, bidi.getEmbeddingLevels(text, 'rtl')),
  );
}

test('a time range after an Arabic word is reversed without an isolate', () => {
  expect(getVisualOrder('الموعد 09:00-09:30')).toContain('09:30-09:00');
});

test('an isolated time range keeps its order', () => {
  expect(
    getVisualOrder(`الموعد ${isolateLeftToRight('09:00-09:30')}`),
  ).toContain('09:00-09:30');
});

describe.each([
  '+968 9200 0001',
  '+96892000001',
  '2400 1234',
  '2400-1234',
  '2400\u00A01234',
  '(+968) 9200 0001',
  '+44 (0)7400 123456',
  '٩٢٠٠ ٠٠٠١',
  '+٩٦٨ ٩٢٠٠-٠٠٠١',
  '۹۲۰۰ ۰۰۰۱',
  '09:00-09:30',
  '9:00 – 11:30',
  '2027-01-15',
  'C-2027-000123',
  'iPhone 15 128',
  'https://example.om/2027/01-15',
])('%j keeps its order', numberText => {
  test.each([
    ['after an Arabic word', `رقمي ${numberText}`],
    ['between Arabic words', `للاستفسار ${numberText}، شكرًا`],
    ['after Latin and Arabic words', `WhatsApp رقمي ${numberText}`],
    ['alone', numberText],
  ])('%s', (_, text) => {
    expect(getVisualOrder(isolateNumbers(text))).toContain(numberText);
  });
});

test("a number keeps its order in a user's text that a sentence quotes", () => {
  expect(
    getVisualOrder(`السبب: ${isolateUserText('للاستفسار 2400 1234')}`),
  ).toContain('2400 1234');
});

test.each([
  'Call 2400 1234',
  isolateLeftToRight('23.59900, 58.43100'),
  'عمقها 30 سم',
  'المبلغ ٣٫٥ ريال',
])('leaves %j unchanged', text => {
  expect(isolateNumbers(text)).toBe(text);
});
