import { DEMO_CATEGORIES } from '../../dev/seed/demoCategories';
import { FULL_CATALOGUE } from '../../dev/seed/fullCatalogue';
import {
  buildCategoryIndex,
  searchCategories,
} from '../../domain/catalogue/searchCategories';

const index = buildCategoryIndex(DEMO_CATEGORIES);
const fullIndex = buildCategoryIndex(FULL_CATALOGUE.categories);

test.each([
  ['pothole', 'roads-pothole'],
  ['POT HOLES', 'roads-pothole'],
  ['poth', 'roads-pothole'],
  ['there is a big pothole in front of my house', 'roads-pothole'],
  ['street light is broken', 'lighting-outage'],
  ['broken pipe', 'water-burst'],
  ['garbage not collected', 'waste-bin'],
  ['ماسورة مكسورة', 'water-burst'],
  ['الماسوره مكسوره', 'water-burst'],
  ['ماسو', 'water-burst'],
  ['حُفْرَة', 'roads-pothole'],
  ['في حفره كبيره قدام البيت', 'roads-pothole'],
  ['اللمبة محروقة', 'lighting-outage'],
  ['ريحة المجاري', 'water-sewage'],
  ['الزباله', 'waste-bin'],
])('"%s" ranks %s first', (searchText, expectedId) => {
  expect(searchCategories(index, searchText)[0].id).toBe(expectedId);
});

test.each([
  ['stray dogs', 'health-strays'],
  ['كلاب ضالة', 'health-strays'],
  ['water cut', 'water-outage'],
  ['no water since yesterday', 'water-outage'],
  ['انقطاع المياه', 'water-outage'],
  ['الماي مقطوع', 'water-outage'],
  ['water is leaking', 'water-leak'],
  ['dirty water', 'water-quality'],
  ['mosquitoes', 'health-pests'],
  ['البعوض', 'health-pests'],
  ['sewage', 'water-sewage'],
  ['noisy neighbours', 'inspection-noise'],
  ['ضوضاء', 'inspection-noise'],
  ['abandoned car', 'inspection-vehicle'],
  ['سيارات مهجورة', 'inspection-vehicle'],
  ['building without a permit', 'inspection-building'],
  ['بناء بدون ترخيص', 'inspection-building'],
  ['illegal parking', 'inspection-obstruction'],
  ['dead cat', 'waste-carcass'],
  ['قطة ميتة', 'waste-carcass'],
  ['street light is broken', 'lighting-outage'],
])('"%s" ranks %s first in the full catalogue', (searchText, expectedId) => {
  expect(searchCategories(fullIndex, searchText)[0].id).toBe(expectedId);
});

test.each(['passport', 'جواز', '؟!', ''])(
  '"%s" finds no category',
  searchText => {
    expect(searchCategories(index, searchText)).toEqual([]);
  },
);

test('only the last word matches as a prefix', () => {
  expect(searchCategories(index, 'po passport')).toEqual([]);
});
