import { selectMatchingPosts } from '../../../domain/lostFound/postMatching';

function buildPost(title, category = null, description = '') {
  return { title, category, description };
}

test.each([
  [buildPost('Brown leather wallet'), buildPost('Wallet found at the souq')],
  [buildPost('ضاعت محفظتي في السوق'), buildPost('وجدت محفظة سوداء')],
  [buildPost('فقدت مفاتيح السيارة'), buildPost('Toyota fob', 'keys')],
  [buildPost('Lost violin'), buildPost('A violin in its case')],
  [buildPost('Omani passport', 'passport'), buildPost('Passport', 'documents')],
  [buildPost('Lost wallet'), buildPost('Handbag', 'bag', 'It holds a wallet.')],
])('%j matches %j', (post, candidate) => {
  expect(selectMatchingPosts(post, [candidate])).toEqual([candidate]);
});

test.each([
  [buildPost('Lost brown wallet'), buildPost('Brown cat, lost or stray')],
  [buildPost('محفظة سوداء مفقودة'), buildPost('القطة السوداء المفقودة')],
  [buildPost('Toy car'), buildPost('Bank card')],
  [
    buildPost('Wallet in Muttrah', 'wallet'),
    buildPost('Cat in Muttrah', 'pet'),
  ],
])('%j does not match %j', (post, candidate) => {
  expect(selectMatchingPosts(post, [candidate])).toEqual([]);
});

test('ranks a shared item name above another shared word', () => {
  const candidates = ['Leather belt', 'Wallet', 'Leather wallet'].map(title =>
    buildPost(title),
  );

  const matches = selectMatchingPosts(buildPost('Leather wallet'), candidates);

  expect(matches.map(({ title }) => title)).toEqual([
    'Leather wallet',
    'Wallet',
    'Leather belt',
  ]);
});
