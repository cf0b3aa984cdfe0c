import { extractInitials } from '../../domain/text/extractInitials';

test.each([
  ['Maryam Al Harthy', 'MH'],
  ["sean o'neil", 'SO'],
  ['خالد بن سعيد الرواحي', 'خ ر'],
  ['  عَلِي ', 'ع'],
  ['🚧 42', ''],
])('the initials of %j are %j', (name, expectedInitials) => {
  expect(extractInitials(name)).toBe(expectedInitials);
});
