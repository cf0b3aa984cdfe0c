import type { Category, Department } from '../../domain/catalogue/catalogue';
import { buildCategory, DEMO_CATEGORIES } from './demoCategories';
import { DEMO_DEPARTMENTS } from './governorate';

const ADDITIONAL_DEPARTMENT: Department = {
  id: 'inspection',
  nameAr: 'الرقابة البلدية',
  nameEn: 'Municipal Inspection',
  icon: 'buildings',
  active: true,
};

const ADDITIONAL_CATEGORIES: Category[] = [
  {
    id: 'water-outage',
    nameAr: 'انقطاع المياه أو ضعفها',
    nameEn: 'No water or low pressure',
    targetWorkingDays: 1,
    keywordLists: [
      'مقطوع، منقطع، انقطع، قطع، ماء، ماي، موية، ضغط، ضعيف، صهريج، تنكر',
      'cut, outage, off, supply, weak, tanker',
    ],
    phrasesAr: [
      'المياه منقطعة منذ أكثر من يوم.',
      'المياه منقطعة عن الجيران أيضًا.',
    ],
    phrasesEn: [
      'The water has been off for over a day.',
      'The neighbours have no water either.',
    ],
  },
  {
    id: 'water-quality',
    nameAr: 'جودة المياه',
    nameEn: 'Water quality',
    targetWorkingDays: 2,
    keywordLists: [
      'عكرة، ملوثة، صفراء، مالحة، طعم، لون، شرب، ماء، ماي، موية',
      'dirty, cloudy, brown, yellow, salty, taste, colour, drinking, tap',
    ],
  },
  {
    id: 'waste-sweeping',
    nameAr: 'كنس الشوارع',
    nameEn: 'Street sweeping',
    targetWorkingDays: 3,
    keywordLists: [
      'شارع، وسخ، متسخ، أوساخ، تنظيف، أتربة، رمال، زجاج',
      'dirty, cleaning, sweep, sand, glass, leaves',
    ],
  },
  {
    id: 'waste-carcass',
    nameAr: 'حيوان نافق',
    nameEn: 'Dead animal',
    targetWorkingDays: 1,
    keywordLists: ['ميت، جيفة، مدهوس، قطة، كلب', 'carcass, roadkill, cat, dog'],
  },
  {
    id: 'parks-facilities',
    nameAr: 'مرافق الشواطئ والحدائق',
    nameEn: 'Beach and park facilities',
    targetWorkingDays: 7,
    keywordLists: [
      'شاطئ، بحر، حديقة، دورة مياه، حمام، مقعد، كرسي، مظلة',
      'toilet, restroom, shower, bench, shade, sea',
    ],
  },
  {
    id: 'health-strays',
    nameAr: 'كلاب ضالة وحيوانات سائبة',
    nameEn: 'Stray dogs and animals',
    targetWorkingDays: 3,
    keywordLists: [
      'كلب، ضال، قطط، قطة، نباح، ماعز، أغنام، غنم، جمال، حمير',
      'cat, barking, bite, goat, camel, donkey, livestock',
    ],
    phrasesAr: ['تتجمع الكلاب قرب المنازل ليلًا.', 'تطارد الأطفال والمارة.'],
    phrasesEn: [
      'The dogs gather near the houses at night.',
      'They chase children and passers-by.',
    ],
  },
  {
    id: 'health-smoke',
    nameAr: 'دخان أو غبار',
    nameEn: 'Smoke or dust',
    targetWorkingDays: 3,
    keywordLists: [
      'حرق، أدخنة، مدخنة، تلوث، هواء',
      'burning, fumes, chimney, air pollution',
    ],
  },
  {
    id: 'inspection-building',
    nameAr: 'مخالفة بناء',
    nameEn: 'Building violation',
    targetWorkingDays: 10,
    keywordLists: [
      'مخالف، مبنى، ترخيص، تصريح، إباحة، تعدي، ملحق، طابق، آيل للسقوط، بيت مهجور',
      'illegal construction, permit, unlicensed, extension, encroachment, unsafe, derelict, abandoned',
    ],
    phrasesAr: ['لا توجد لوحة ترخيص في الموقع.', 'يتجاوز البناء حدود الأرض.'],
    phrasesEn: [
      'No permit is displayed at the site.',
      'The building extends beyond its plot.',
    ],
  },
  {
    id: 'inspection-noise',
    nameAr: 'إزعاج وضوضاء',
    nameEn: 'Noise',
    targetWorkingDays: 3,
    keywordLists: [
      'ضجيج، صوت عالي، أصوات، مزعج، موسيقى، مولد، ورشة، جيران',
      'noisy, loud, music, generator, workshop, neighbours',
    ],
    phrasesAr: ['يستمر الضجيج بعد منتصف الليل.', 'يتكرر الإزعاج كل يوم.'],
    phrasesEn: ['The noise goes on after midnight.', 'It happens every day.'],
  },
  {
    id: 'inspection-vehicle',
    nameAr: 'مركبة مهملة',
    nameEn: 'Abandoned vehicle',
    targetWorkingDays: 10,
    keywordLists: [
      'سيارة، مهجورة، متروكة، خربانة، سكراب، شاحنة، قارب',
      'car, wreck, scrap, truck, boat',
    ],
    phrasesAr: ['لم تتحرك المركبة منذ أشهر.', 'المركبة دون لوحات.'],
    phrasesEn: ['It has not moved for months.', 'It has no number plates.'],
  },
  {
    id: 'inspection-obstruction',
    nameAr: 'إشغال الأماكن العامة',
    nameEn: 'Obstruction or parking',
    targetWorkingDays: 5,
    keywordLists: [
      'مواقف، موقف، وقوف خاطئ، حواجز، بسطة، بائع، باعة متجولون، بضائع',
      'parked, illegal, barrier, vendor, hawker, stall, goods',
    ],
  },
].map(buildCategory);

/** The catalogue of `npm run dev`. Tests seed only `DEMO_DEPARTMENTS` and `DEMO_CATEGORIES`, which is faster. */
export const FULL_CATALOGUE = {
  departments: [...DEMO_DEPARTMENTS, ADDITIONAL_DEPARTMENT],
  categories: [...DEMO_CATEGORIES, ...ADDITIONAL_CATEGORIES],
};
