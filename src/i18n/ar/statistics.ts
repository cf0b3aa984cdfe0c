import type { statistics as english } from '../en/statistics';
import type { ArabicTranslation } from '../translationTypes';

export const statistics: ArabicTranslation<typeof english> = {
  title: 'أداء الجهات',
  received: 'الواردة',
  resolved: 'المعالَجة',
  onTime: 'المعالَجة في موعدها (من {{sampleSize}})',
  meanRating: 'متوسط التقييم (من {{sampleSize}})',
  meanDays: 'متوسط أيام المعالجة (من {{sampleSize}})',
  method:
    'آخر تحديث في {{date}}. تظهر المتوسطات والنسب عند توفر 5 حالات على الأقل، والرقم بين القوسين هو حجم العينة.',
  emptyTitle: 'لا توجد أرقام لهذا الشهر',
  emptyMessage: 'تُحدَّث الأرقام مرة كل يوم. يمكن اختيار شهر آخر.',
};
