import { getAnnouncementText } from '../../../domain/announcements/announcement';
import { announcementTextSchema } from '../../../domain/announcements/contracts';

const ARABIC_TEXT = {
  titleAr: 'افتتاح الحديقة',
  bodyAr: 'تُفتتح الحديقة يوم الخميس.',
};
const ENGLISH_TEXT = {
  titleEn: 'Park opening',
  bodyEn: 'It opens on Thursday.',
};
const NO_ENGLISH_TEXT = { titleEn: null, bodyEn: null };

test('an English reader gets the English text', () => {
  expect(
    getAnnouncementText({ ...ARABIC_TEXT, ...ENGLISH_TEXT }, 'en'),
  ).toEqual({
    title: ENGLISH_TEXT.titleEn,
    body: ENGLISH_TEXT.bodyEn,
    language: 'en',
  });
});

test.each([
  ['ar', ENGLISH_TEXT],
  ['en', NO_ENGLISH_TEXT],
])('language=%s with %j gets the Arabic text', (language, englishText) => {
  expect(
    getAnnouncementText({ ...ARABIC_TEXT, ...englishText }, language),
  ).toEqual({
    title: ARABIC_TEXT.titleAr,
    body: ARABIC_TEXT.bodyAr,
    language: 'ar',
  });
});

test.each([{}, NO_ENGLISH_TEXT, { titleEn: ' ', bodyEn: '' }])(
  'parses the English text %j as null',
  englishText => {
    expect(
      announcementTextSchema.parse({ ...ARABIC_TEXT, ...englishText }),
    ).toMatchObject(NO_ENGLISH_TEXT);
  },
);

test.each(['titleEn', 'bodyEn'])('names %s when only it is blank', field => {
  const { error } = announcementTextSchema.safeParse({
    ...ARABIC_TEXT,
    ...ENGLISH_TEXT,
    [field]: ' ',
  });

  expect(error.issues).toMatchObject([
    { path: [field], params: { reason: 'english-text-incomplete' } },
  ]);
});
