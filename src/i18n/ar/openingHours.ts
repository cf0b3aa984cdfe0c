import type { openingHours as english } from '../en/openingHours';
import type { ArabicTranslation } from '../translationTypes';

export const openingHours: ArabicTranslation<typeof english> = {
  addSpecialPeriod: 'إضافة فترة خاصة',
  removePeriod: 'إزالة الفترة {{hours}}',
  datesHint:
    'تسري الفترات الخاصة وحدها في هذه التواريخ، ويُغلق كل يوم ليست له فترة خاصة.',
  notOffered: 'غير متاحة للحجز: لا ساعات عمل',
  reviewTitle: 'مراجعة الساعات الجديدة',
  reviewMessage: 'تزيد ساعات العمل أو تنقص في هذه الأيام.',
  saveHours: 'حفظ الساعات',
  fromDate: 'ابتداءً من {{date}}',
  previousHours: 'حاليًا: {{hours}}',
  nextHours: 'بعد الحفظ: {{hours}}',
  changeKind: {
    closed: 'إغلاق كامل',
    opened: 'فتح للحجز',
    reduced: 'ساعات أقل',
    extended: 'ساعات أكثر',
    shifted: 'ساعات مختلفة',
  },
};
