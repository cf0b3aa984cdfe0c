import type { categoryForm as english } from '../en/categoryForm';
import type { ArabicTranslation } from '../translationTypes';

export const categoryForm: ArabicTranslation<typeof english> = {
  filingHeading: 'عند تقديم الشكوى',
  keywords: 'كلمات البحث',
  keywordsHint:
    'الكلمات التي يصف بها السكان هذه المشكلة، بالعربية والإنجليزية، وبينها فواصل.',
  phrasesAr: 'عبارات جاهزة بالعربية',
  phrasesEn: 'عبارات جاهزة بالإنجليزية',
  phrasesHint: 'جملة واحدة في كل سطر، يضيفها مقدّم الشكوى بنقرة.',
  isCommon: 'مشكلة شائعة',
  isCommonHint: 'تظهر كبطاقة في الخطوة الأولى.',
  isFallback: 'يستقبل خيار «لا أعرف»',
  isFallbackHint: 'لمن لا يجد مشكلته بين التصنيفات.',
  replacesFallback: 'يستقبله تصنيف واحد فقط، وعند التفعيل يحل محل «{{name}}».',
  isUrgent: 'عاجل',
  isUrgentHint: 'تُنبَّه الجهة فورًا، وتظهر إرشادات السلامة لمقدّم الشكوى أولًا.',
  targetHours: 'مدة المعالجة بالساعات',
  targetHoursHint: 'تحل محل أيام العمل، وتشمل الليل والعطلات.',
  hourCount_zero: '{{count}} ساعة',
  hourCount_one: 'ساعة واحدة',
  hourCount_two: 'ساعتان',
  hourCount_few: '{{count}} ساعات',
  hourCount_many: '{{count}} ساعة',
  hourCount_other: '{{count}} ساعة',
  safetyTextAr: 'إرشادات السلامة بالعربية',
  safetyTextEn: 'إرشادات السلامة بالإنجليزية',
  hotline: 'الخط الساخن (اختياري)',
  hotlineHint: 'إن تُرك فارغًا يظهر رقم الطوارئ.',
  tooManyItems: 'العدد أكبر من المسموح. الحد الأقصى {{maximum}}',
  itemTooLong: 'إحداها أطول من {{maximum}} حرفًا',
};
