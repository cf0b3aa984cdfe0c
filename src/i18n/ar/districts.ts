import type { districts as english } from '../en/districts';
import type { ArabicTranslation } from '../translationTypes';

export const districts: ArabicTranslation<typeof english> = {
  title: 'التقسيم الإداري',
  map: 'الحدود على الخريطة',
  emptyTitle: 'لا يوجد تقسيم إداري بعد',
  emptyMessage:
    'بعد استيراد ملف التقسيم الإداري يظهر على كل شكوى ومنشور اسم منطقته.',
  importFile: 'استيراد من ملف',
  importIntroduction:
    'تُضاف كل منطقة في الملف إلى التقسيم الإداري، بحد أقصى 200 منطقة. يمكن مراجعة الأسماء قبل الحفظ.',
  import: 'استيراد',
  imported: 'تم استيراد التقسيم الإداري',
  names: 'الأسماء',
  showOnMap: 'عرض على الخريطة: {{name}}',
  replaced:
    'تُحدَّث أسماء هذه المناطق وحدودها، ويبقى متابعوها وموظفوها: {{names}}',
  removeOthers: 'حذف المناطق غير المستوردة',
  removeOthersHint: 'تُزال عندئذ من قوائم متابعيها وموظفيها: {{names}}',
  someOutside: 'عدد المناطق البعيدة عن نطاق الخدمة: {{outsideCount}}',
  omitOutside: 'استبعادها',
  allOutside:
    'كل هذه المناطق خارج نطاق الخدمة. يرجى التأكد من الملف ومن عدم تبديل خطي الطول والعرض.',
  edit: 'تعديل المنطقة',
  deleteMessage:
    'تُنسب شكاواها ومنشوراتها إلى أقرب منطقة، وتُزال من قوائم متابعيها وموظفيها.',
  deleteLastMessage:
    'لن يظهر اسم منطقة على الشكاوى والمنشورات، وتُزال من قوائم متابعيها.',
  backfillRunning:
    'جارٍ تحديث الشكاوى والمنشورات السابقة. يمكن مغادرة هذه الشاشة.',
  backfillComplete: 'تم تحديث الشكاوى والمنشورات السابقة.',
  termAr: 'مسمّى الوحدة الإدارية بالعربية',
  termEn: 'مسمّى الوحدة الإدارية بالإنجليزية',
  termHint: 'يظهر في التصفية وعلى الشكاوى، مثل: الولاية أو القضاء أو الحي.',
  searchForMore: 'تظهر بقية الخيارات بالبحث.',
  refusals: {
    'too-many-districts':
      'الحد الأقصى 200 منطقة. يرجى تحديد عدد أقل أو حذف بعض المناطق.',
    'duplicate-district-name': 'هذا الاسم مستخدم لمنطقة أخرى',
    'boundary-required': 'يرجى اختيار ملف الحدود',
  },
};
