import fc from 'fast-check';
import { splitTextAtLinks } from '../../domain/text/links';

const SETTINGS = {
  defaultPhoneRegion: 'OM',
  contactPhone: '1111',
  emergencyPhone: '9999',
};

function listUrls(text) {
  return splitTextAtLinks(text, SETTINGS).flatMap(({ url }) => url ?? []);
}

test.each([
  ['للاستفسار 2400 1234.', ['tel:+96824001234']],
  ['هاتف:٩٢٠٠ ٠٠٠١', ['tel:+96892000001']],
  ['على الرقمين 24001234 و92000001', ['tel:+96824001234', 'tel:+96892000001']],
  ['Call 24001234 / 80077222', ['tel:+96824001234', 'tel:+96880077222']],
  ['Call +44 7400 123456', ['tel:+447400123456']],
  ['للطوارئ ٩٩٩٩، أو 1111.', ['tel:9999', 'tel:1111']],
  ['See https://example.om/a?b=1.', ['https://example.om/a?b=1']],
  ['عبر التطبيق وwww.example.om', ['https://www.example.om']],
  [
    '«example.om/a»، أو example.om/b؟',
    ['https://example.om/a', 'https://example.om/b'],
  ],
  ['https://example.om/أخبار، شكرًا', ['https://example.om/أخبار']],
  ['https://example.om/24001234', ['https://example.om/24001234']],
  ['بالبريد وinfo@example.om', ['mailto:info@example.om']],
])('links %j to %j', (text, expectedUrls) => {
  expect(listUrls(text)).toEqual(expectedUrls);
});

test.each([
  'file:///sdcard/a ftp://example.om jiwar://complaints/a tel:*21*1#',
  'انتهى العمل.موقع المشروع مفتوح',
  'العام الدراسي 2026-2027',
  'من 22/01/2027 إلى 24-01-2027 ثم 25.01.2027',
  'من 22:00-23:00',
  'C-2027-009999',
  'بتكلفة 9999.500 ريال و 24,000,000 ريال',
])('finds no link in %j', text => {
  expect(listUrls(text)).toEqual([]);
});

test('the segments join to the text, and every link has a safe scheme', () => {
  const unit = fc.constantFrom(
    ...['javascript', 'intent', 'https', ':', '//', 'example.om', '@', '/'],
    ...[' ', '\n', 'و', '🚧', '9999', '٢٤٠٠١٢٣٤'],
  );
  fc.assert(
    fc.property(fc.string({ unit }), text => {
      const segments = splitTextAtLinks(text, SETTINGS);
      expect(segments.map(segment => segment.text).join('')).toBe(text);
      listUrls(text).forEach(url =>
        expect(url).toMatch(/^(https?|mailto|tel):/),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
