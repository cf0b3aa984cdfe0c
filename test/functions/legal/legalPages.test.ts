import { LANGUAGES } from '../../../domain/language';
import { LEGAL_DOCUMENTS } from '../../../domain/legal/legalDocuments';
import { getLegalPage } from '../../../functions/src/legal/getLegalPage';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

function getPage(path, language?: unknown) {
  return getLegalPage(server.createContext(), path, language);
}

function countParagraphs({ sections }) {
  return sections.map(({ paragraphs }) => paragraphs.length);
}

describe.each([
  ['/privacy', LEGAL_DOCUMENTS.privacy],
  ['/terms', LEGAL_DOCUMENTS.terms],
  ['/account-deletion', LEGAL_DOCUMENTS.accountDeletion],
])('%s', (path, translations) => {
  test.each(LANGUAGES)(
    'has the text that the app shows in %s',
    async language => {
      const paragraphs = translations[language].sections.flatMap(
        section => section.paragraphs,
      );

      const html = await getPage(path, language);

      expect(paragraphs.filter(paragraph => !html.includes(paragraph))).toEqual(
        [],
      );
    },
  );

  test('has the same structure in both languages', () => {
    expect(countParagraphs(translations.ar)).toEqual(
      countParagraphs(translations.en),
    );
  });
});

test.each([[undefined], ['fr'], [['en', 'ar']]])(
  'serves right-to-left Arabic for lang=%j',
  async language => {
    expect(await getPage('/terms', language)).toContain(
      '<html lang="ar" dir="rtl">',
    );
  },
);

test.each(['/', '/constructor'])('has no page at %s', async path => {
  expect(await getPage(path)).toBeNull();
});

test('links the address to which a deletion request can be sent', async () => {
  await server.firestore
    .doc('settings/public')
    .update({ contactEmail: 'help@governorate.example' });

  expect(await getPage('/account-deletion')).toContain(
    'href="mailto:help@governorate.example"',
  );
});

test('escapes markup in the settings', async () => {
  await server.firestore
    .doc('settings/public')
    .update({ nameEn: '<script>', contactEmail: '"><script>' });

  expect(await getPage('/privacy', 'en')).not.toContain('<script>');
});

test('serves a page before any settings exist', async () => {
  await server.firestore.doc('settings/public').delete();

  expect(await getPage('/privacy', 'en')).toContain('<h1>Privacy policy</h1>');
});
