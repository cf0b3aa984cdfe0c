import { splitSearchWords } from './searchWords';

/*
 * Related words of complaints and lost items that no affix rule can derive safely: the pattern of
 * «أشجار» also fits «إسعاف», which is no plural of «سعف». Commas and line feeds separate the families.
 * A form with a second common meaning is omitted, such as «قطع», «سلوك» or "fell".
 */

const ARABIC_PLURALS = `
  عمود أعمدة عواميد عامود، رصيف أرصفة، طريق طرق طرقات، جسر جسور، نفق أنفاق، خط خطوط، زقاق أزقة
  سلك أسلاك، ضوء أضواء، أنبوب أنبوبة أنابيب، ماسورة مواسير، غطاء أغطية، بالوعة بلاليع بواليع
  ماء مياه، بئر آبار، فلج أفلاج، وادي أودية وديان، سيل سيول، مطر أمطار، قناة قنوات، مجرى مجاري
  شجرة شجر أشجار، غصن أغصان، نخلة نخل نخيل، عشب أعشاب، جذع جذوع، زهرة أزهار زهور، لعبة ألعاب
  كلب كلاب، فأر فئران، جرذ جرذان، طير طيور طائر، غنم أغنام، حمار حمير، صرصور صراصير، أفعى أفاعي
  رمل رمال، تراب أتربة، حجر أحجار حجارة، صخرة صخر صخور، كيس أكياس، برميل براميل، صندوق صناديق، وسخ أوساخ
  مبنى مباني، بيت بيوت، جدار جدران، سور أسوار، باب أبواب، سقف أسقف سقوف، سطح أسطح، أرض أراضي
  سوق أسواق، مقهى مقاهي، كرسي كراسي، صوت أصوات، سعر أسعار، فاتورة فواتير، رخصة تراخيص ترخيص
  طفل أطفال، ولد أولاد، عامل عمال، طعام أطعمة، غذاء أغذية، دواء أدوية
  ورقة ورق أوراق، كتاب كتب، قلم أقلام، جهاز أجهزة، حذاء أحذية، سوار أساور إسوارة، قرط أقراط، ثوب ثياب`;

const ARABIC_VERBAL_NOUNS = `
  تسرب تسريب يتسرب تتسرب متسرب، انقطاع مقطوع منقطع انقطع انقطعت ينقطع تنقطع، انسداد مسدود منسد
  مكسور كسر تكسر تكسير مكسر متكسر انكسر، معطل عطل أعطال تعطل متعطل عطلان، تالف تلف إتلاف
  متضرر ضرر أضرار تضرر، تشقق شقوق متشقق، انفجار انفجر منفجر، انهيار منهار، سقوط سقط سقطت ساقط تساقط
  طفح طافح، تراكم متراكم، امتلاء ممتلئ، مطفأ مطفي منطفئ انطفاء طافي، حريق حرق احتراق محروق محترق
  إزعاج مزعج، ازدحام زحام زحمة مزدحم، تلوث ملوث، تنظيف نظافة، تصريف صرف، سرقة مسروق، إصلاح تصليح`;

const ENGLISH_FORMS = `
  child children, woman women, mouse mice, knife knives, scarf scarves, shelf shelves
  break broke broken, fall fallen, steal stole stolen, dig dug, burn burnt, sunk sunken, parking parked
  leak leakage leaky, block blockage, drain drainage, sewer sewage sewerage, smell smelly, noise noisy`;

/** Built on first use, so that a cold start does not normalise the lists. */
let headByWord: Map<string, string> | undefined;

function buildHeadIndex(): Map<string, string> {
  return new Map(
    [ARABIC_PLURALS, ARABIC_VERBAL_NOUNS, ENGLISH_FORMS]
      .flatMap(list => list.split(/[,،\n]/))
      .map(splitSearchWords)
      .flatMap(family => family.map(word => [word, family[0]] as const)),
  );
}

/** Returns the first word of the family that has `word`, which is an output of `splitSearchWords`. */
export function findFamilyHead(word: string): string | undefined {
  headByWord ??= buildHeadIndex();
  return headByWord.get(word);
}
