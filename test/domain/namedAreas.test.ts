import { listNamedAreas } from '../../domain/geography/namedAreas';

function listAreas(propertiesList) {
  return listNamedAreas(
    propertiesList.map((properties, index) => ({
      properties,
      polygons: [index],
    })),
  );
}

const NAMES = [
  { nameAr: 'بوشر', nameEn: 'Bawshar' },
  { nameAr: 'السيب', nameEn: 'As Seeb' },
];

test.each([
  [
    'camel case',
    (ar, en) => ({ nameEn: en, nameAr: ar, governorate: 'Muscat' }),
  ],
  [
    'OpenStreetMap',
    (ar, en) => ({
      'name:fa': `${ar}ی`,
      'name:fr': `Le ${en}`,
      name: ar,
      'name:en': en,
    }),
  ],
  [
    'Natural Earth',
    (ar, en) => ({ name: en, name_ar: ar, name_de: `Das ${en}` }),
  ],
  [
    'OCHA',
    (ar, en, index) => ({
      ADM1_EN: 'Muscat',
      ADM1_AR: 'مسقط',
      ADM2_PCODE: `OM0${index}`,
      ADM2_EN: en,
      ADM2_AR: ar,
    }),
  ],
  [
    'unconventional',
    (ar, en, index) => ({ id: `W-${index}`, WILAYAT: en, الولاية: ` ${ar} ` }),
  ],
])('reads both names from %s properties', (_, buildProperties) => {
  const areas = listAreas(
    NAMES.map(({ nameAr, nameEn }, index) =>
      buildProperties(nameAr, nameEn, index),
    ),
  );

  expect(areas).toMatchObject(NAMES);
});

test.each([
  [
    'GADM',
    en => ({
      NAME_1: 'Muscat',
      NL_NAME_1: 'مسقط',
      NAME_2: en,
      VARNAME_2: 'NA',
      NL_NAME_2: 'NA',
    }),
  ],
  ['geoBoundaries', en => ({ shapeName: en, shapeGroup: 'OMN' })],
  ['undecodable', en => ({ name_en: en, name_ar: '\uFFFD\uFFFD' })],
])('leaves the Arabic name empty for %s properties', (_, buildProperties) => {
  const areas = listAreas(NAMES.map(({ nameEn }) => buildProperties(nameEn)));

  expect(areas).toMatchObject(
    NAMES.map(({ nameEn }) => ({ nameAr: '', nameEn })),
  );
});

test('merges features that have the same name', () => {
  const areas = listAreas([
    { name: 'Coast' },
    { name: 'Hills' },
    { name: 'Coast' },
  ]);

  expect(areas.map(({ polygons }) => polygons)).toEqual([[0, 2], [1]]);
});

test.each([{}, { name: 'Untitled Polygon' }])(
  'keeps features apart when all have the properties %j',
  properties => {
    expect(listAreas([properties, properties])).toHaveLength(2);
  },
);
