import { getSourceAddress } from '../../../functions/src/runtime/getSourceAddress';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 198.51.100.2,203.0.113.7', '203.0.113.7'],
  ['unknown, 203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
  ['2001:DB8:1:2::9', '2001:db8:1:2::'],
  [undefined, null],
])('X-Forwarded-For %j gives %j', (header, expected) => {
  expect(getSourceAddress({ 'x-forwarded-for': header })).toBe(expected);
});
