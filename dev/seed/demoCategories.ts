import {
  categorySchema,
  type Category,
} from '../../domain/catalogue/catalogue';

interface SampleCategory extends Partial<Omit<Category, 'keywords'>> {
  /** The part before the hyphen is the department id. */
  id: string;
  /** Lists that are separated by commas. */
  keywordLists?: string[];
}

/** The hotlines are fictitious. */
const SAMPLE_CATEGORIES: SampleCategory[] = [
  {
    id: 'roads-pothole',
    nameAr: 'حفرة في الطريق',
    nameEn: 'Pothole',
    targetWorkingDays: 5,
    isCommon: true,
    keywordLists: [
      'حفر، مطب، هبوط، أسفلت، زفت، تشققات، شارع مكسر',
      'hole, road, street, asphalt, tarmac, crack, bump',
    ],
    phrasesAr: [
      'الحفرة عميقة وتتلف إطارات السيارات.',
      'تنحرف السيارات فجأة لتفاديها.',
      'تتسع الحفرة منذ أكثر من أسبوع.',
    ],
    phrasesEn: [
      'It is deep enough to damage tyres.',
      'Cars swerve suddenly to avoid it.',
      'It has been growing for over a week.',
    ],
  },
  {
    id: 'roads-pavement',
    nameAr: 'رصيف متضرر',
    nameEn: 'Damaged pavement',
    targetWorkingDays: 10,
    keywordLists: [
      'أرصفة، إنترلوك، بلاط، ممر مشاة',
      'sidewalk, footpath, kerb, curb, interlock, tiles',
    ],
    phrasesAr: [
      'قد يتعثر به المشاة وكبار السن.',
      'لا يمكن المرور بكرسي متحرك.',
    ],
    phrasesEn: [
      'Pedestrians could trip on it.',
      'A wheelchair cannot get past.',
    ],
  },
  {
    id: 'roads-sign',
    nameAr: 'لوحات وعلامات مرورية',
    nameEn: 'Signs and markings',
    targetWorkingDays: 7,
    keywordLists: [
      'لوحة، لافتة، إشارة مرور، خطوط، خط عبور',
      'traffic signal, crossing, lane, paint',
    ],
  },
  {
    id: 'water-leak',
    nameAr: 'تسرب مياه',
    nameEn: 'Water leak',
    targetWorkingDays: 2,
    isCommon: true,
    keywordLists: [
      'تسريب، تهريب، ماء، ماي، موية، عداد، محبس، تنقيط',
      'leaking, dripping, meter, valve, tap',
    ],
    phrasesAr: [
      'تتسرب المياه إلى الشارع باستمرار.',
      'التسرب عند العداد خارج المنزل.',
    ],
    phrasesEn: [
      'Water keeps running into the street.',
      'The leak is at the meter outside the house.',
    ],
  },
  {
    id: 'water-sewage',
    nameAr: 'طفح الصرف الصحي',
    nameEn: 'Sewage overflow',
    targetWorkingDays: 1,
    isCommon: true,
    keywordLists: [
      'مجاري، بيارة، بالوعة، منهول، رائحة، انسداد',
      'sewer, drain, manhole, smell, blocked, septic',
    ],
    phrasesAr: [
      'الرائحة قوية وتصل إلى المنازل.',
      'تغطي المياه جزءًا من الطريق.',
    ],
    phrasesEn: [
      'The smell reaches the houses nearby.',
      'It covers part of the road.',
    ],
  },
  {
    id: 'lighting-outage',
    nameAr: 'إنارة معطلة',
    nameEn: 'Light not working',
    targetWorkingDays: 3,
    isCommon: true,
    keywordLists: [
      'لمبة محروقة، ليت، مصباح، كشاف، ظلام، إضاءة، نور، طافي، مطفأة، شارع مظلم',
      'streetlight, street lamp, bulb, dark, flickering, broken light',
    ],
    phrasesAr: [
      'الشارع مظلم تمامًا في الليل.',
      'عدة أعمدة متجاورة لا تعمل.',
      'المصباح يومض ثم ينطفئ.',
    ],
    phrasesEn: [
      'The street is completely dark at night.',
      'Several lights in a row are out.',
      'The light flickers on and off.',
    ],
  },
  {
    id: 'lighting-pole',
    nameAr: 'عمود متضرر',
    nameEn: 'Damaged pole',
    targetWorkingDays: 5,
    keywordLists: [
      'أعمدة، عامود، مائل، ساقط، صدأ',
      'lamppost, post, leaning, fallen, rust',
    ],
  },
  {
    id: 'waste-bin',
    nameAr: 'حاوية ممتلئة',
    nameEn: 'Overflowing bin',
    targetWorkingDays: 2,
    isCommon: true,
    keywordLists: [
      'زبالة، قمامة، نفايات، كشرة، درام، برميل، نظافة',
      'rubbish, garbage, trash, waste, litter, collection',
    ],
    phrasesAr: [
      'لم تُفرَّغ الحاوية منذ عدة أيام.',
      'النفايات متناثرة حول الحاوية.',
    ],
    phrasesEn: [
      'It has not been emptied for several days.',
      'Rubbish is scattered around it.',
    ],
  },
  {
    id: 'waste-dumping',
    nameAr: 'رمي مخلفات',
    nameEn: 'Illegal dumping',
    targetWorkingDays: 5,
    keywordLists: [
      'أنقاض، مخلفات بناء، أثاث، إطارات، خردة',
      'rubble, debris, furniture, tyres, construction waste',
    ],
  },
  {
    id: 'parks-playground',
    nameAr: 'ألعاب الأطفال',
    nameEn: 'Play equipment',
    targetWorkingDays: 7,
    keywordLists: [
      'حديقة، أرجوحة، مرجيحة، زحليقة، ملعب',
      'park, playground, swing, slide',
    ],
  },
  {
    id: 'parks-trees',
    nameAr: 'الأشجار والري',
    nameEn: 'Trees and irrigation',
    targetWorkingDays: 10,
    keywordLists: [
      'شجرة، نخلة، أغصان، تقليم، عشب، رشاش',
      'palm, branch, pruning, grass, sprinkler',
    ],
  },
  {
    id: 'health-pests',
    nameAr: 'حشرات وقوارض',
    nameEn: 'Insects and rodents',
    targetWorkingDays: 3,
    isCommon: true,
    keywordLists: [
      'بعوض، ناموس، فئران، فأر، جرذان، صراصير، ذباب، رش',
      'mosquito, mosquitoes, rats, mice, cockroaches, flies, pests',
    ],
    phrasesAr: ['يكثر البعوض حول مياه راكدة.', 'تظهر القوارض قرب المنازل.'],
    phrasesEn: [
      'Mosquitoes are breeding in standing water.',
      'There are rats near the houses.',
    ],
  },
  {
    id: 'health-food',
    nameAr: 'سلامة الغذاء',
    nameEn: 'Food safety',
    targetWorkingDays: 2,
    keywordLists: [
      'مطعم، مقهى، بقالة، أكل فاسد، طعام، تسمم، منتهي الصلاحية',
      'restaurant, cafe, grocery, expired, poisoning, hygiene',
    ],
  },
  {
    id: 'water-burst',
    nameAr: 'انفجار أنبوب مياه',
    nameEn: 'Burst pipe',
    targetWorkingDays: 1,
    isUrgent: true,
    targetHours: 4,
    hotline: '80000101',
    safetyTextAr:
      'يرجى الابتعاد عن المياه المتدفقة وعن أي مصدر كهرباء قريب منها، فقد تنهار الأرض حول الأنبوب.',
    safetyTextEn:
      'Keep away from the flowing water and anything electrical near it. The ground around the pipe can collapse.',
    keywordLists: [
      'ماسورة مكسورة، مواسير، بايب، أنابيب، كسر، تدفق',
      'broken pipe, water main, gushing',
    ],
    phrasesAr: [
      'تتدفق المياه بقوة وتغمر الشارع.',
      'وصلت المياه إلى مداخل المنازل.',
    ],
    phrasesEn: [
      'Water is gushing out and covering the street.',
      'The water has reached the houses.',
    ],
  },
  {
    id: 'lighting-wires',
    nameAr: 'أسلاك مكشوفة',
    nameEn: 'Exposed wires',
    targetWorkingDays: 1,
    isUrgent: true,
    targetHours: 2,
    hotline: '80000102',
    safetyTextAr:
      'يرجى عدم لمس الأسلاك أو العمود، والابتعاد عشرة أمتار على الأقل، وإبعاد الأطفال.',
    safetyTextEn:
      'Do not touch the wires or the pole. Stay at least 10 metres away, and keep children back.',
    keywordLists: [
      'سلك، كابل، كيبل، كهرباء، شرار، التماس',
      'cable, electricity, electric, sparks, shock',
    ],
    phrasesAr: ['الأسلاك في متناول الأطفال.', 'يخرج منها شرار أو دخان.'],
    phrasesEn: ['Children can reach the wires.', 'There are sparks or smoke.'],
  },
  {
    id: 'roads-flooding',
    nameAr: 'طريق مغمور',
    nameEn: 'Flooded road',
    targetWorkingDays: 1,
    isUrgent: true,
    targetHours: 6,
    safetyTextAr:
      'يرجى عدم عبور المياه مشيًا أو بالسيارة، والتوجه إلى مكان مرتفع.',
    safetyTextEn:
      'Do not walk or drive through the water. Move to higher ground.',
    keywordLists: [
      'سيول، سيل، وادي، أمطار، مطر، فيضان، تجمع مياه',
      'flood, flooding, wadi, rain',
    ],
  },
  {
    id: 'roads-other',
    nameAr: 'مشكلة أخرى',
    nameEn: 'Something else',
    targetWorkingDays: 10,
    isFallback: true,
  },
];

export function buildCategory({
  keywordLists = [],
  ...fields
}: SampleCategory): Category {
  return categorySchema.parse({
    ...fields,
    departmentId: fields.id.split('-')[0],
    keywords: keywordLists.flatMap(list => list.split(/[,،] /)),
  });
}

export const DEMO_CATEGORIES: Category[] = SAMPLE_CATEGORIES.map(buildCategory);
