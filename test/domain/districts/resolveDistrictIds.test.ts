import { DEMO_DISTRICTS } from '../../../dev/seed/seedDistricts';
import { resolveDistrictIds } from '../../../domain/districts/matchDistricts';

test.each([
  ['ولاية مطرح', 'Mutrah', 'muttrah'],
  ['', 'As Seeb', 'seeb'],
  ['', 'Wilayat of Bawshar', 'bawshar'],
  ['قريات', 'Qurayyat', 'new'],
  ['', '', 'new'],
])(
  'the names "%s" and "%s" resolve to districtId=%s',
  (nameAr, nameEn, expectedId) => {
    expect(
      resolveDistrictIds(
        [{ newDistrictId: 'new', nameAr, nameEn }],
        DEMO_DISTRICTS,
      ),
    ).toEqual([expectedId]);
  },
);

test('two imported districts never take the same id', () => {
  const importedDistricts = [
    { newDistrictId: 'first', nameAr: 'السيب', nameEn: 'North' },
    { newDistrictId: 'second', nameAr: 'الجنوب', nameEn: 'Seeb' },
  ];

  expect(resolveDistrictIds(importedDistricts, DEMO_DISTRICTS)).toEqual([
    'seeb',
    'second',
  ]);
});
