import { DEMO_CATEGORIES } from '../../dev/seed/demoCategories';
import {
  buildCategoryIndex,
  searchCategories,
} from '../../domain/catalogue/searchCategories';

const index = buildCategoryIndex(DEMO_CATEGORIES);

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

test.each(['passport', 'جواز', '؟!', ''])(
  '"%s" finds no category',
  searchText => {
    expect(searchCategories(index, searchText)).toEqual([]);
  },
);

test('only the last word matches as a prefix', () => {
  expect(searchCategories(index, 'po passport')).toEqual([]);
});
