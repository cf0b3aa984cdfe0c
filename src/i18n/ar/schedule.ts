import type { schedule as english } from '../en/schedule';
import type { ArabicTranslation } from '../translationTypes';

export const schedule: ArabicTranslation<typeof english> = {
  services: 'الخدمات وأوقاتها',
  addService: 'إضافة خدمة',
  editService: 'تعديل الخدمة',
  slotMinutes: 'المدة بالدقائق',
  capacity: 'السعة لكل موعد',
  openingHours: 'ساعات العمل',
  addHours: 'إضافة ساعات عمل',
  editHours: 'تعديل ساعات العمل',
  regular: 'كل أسبوع',
  dated: 'فترة خاصة',
  weekdays: 'الأيام',
  startTime: 'من الساعة',
  endTime: 'إلى الساعة',
  datesHeading: 'فترة خاصة (اختياري)',
  datesHint:
    'الساعات المحددة بتواريخ تحل محل الساعات المعتادة في تلك الفترة، كما في رمضان.',
  noHoursTitle: 'لا توجد ساعات عمل',
  noHoursMessage: 'يتاح حجز هذه الخدمة بعد إضافة ساعات عملها.',
  deleteHoursMessage:
    'لن تُتاح هذه الساعات للحجز. وإن كانت فيها حجوزات فستُعرض عليك أولًا.',
  closures: 'أيام الإغلاق',
  addClosure: 'إضافة إغلاق',
  editClosure: 'تعديل الإغلاق',
  closureReasonHint: 'يُرسل إلى كل من يُلغى حجزه.',
  noClosuresTitle: 'لا توجد أيام إغلاق',
  noClosuresMessage:
    'تُضاف هنا الإجازات الرسمية والأيام التي لا يتاح فيها الحجز.',
  deleteClosureMessage:
    'يعود الحجز متاحًا في هذه الأيام، ولا تُستعاد الحجوزات الملغاة.',
  affectedTitle_zero: 'لن يُلغى أي حجز',
  affectedTitle_one: 'سيُلغى حجز واحد',
  affectedTitle_two: 'سيُلغى حجزان',
  affectedTitle_few: 'ستُلغى {{count}} حجوزات',
  affectedTitle_many: 'سيُلغى {{count}} حجزًا',
  affectedTitle_other: 'سيُلغى {{count}} حجز',
  affectedMessage: 'يصل السبب إلى كل صاحب حجز في الإشعارات وبرسالة نصية.',
  affectedTruncated: 'تُعرض أول {{listedCount}} منها فقط.',
  cancelBookings: {
    save: 'الحفظ وإلغاء الحجوزات',
    delete: 'الحذف وإلغاء الحجوزات',
  },
  bookingsCancelled: {
    save: 'تم الحفظ، وأُلغيت الحجوزات وأُشعر أصحابها.',
    delete: 'تم الحذف، وأُلغيت الحجوزات وأُشعر أصحابها.',
  },
  refusals: {
    'service-in-use': 'يتعذّر الحذف لوجود حجوزات مرتبطة.',
    'service-department-immutable': 'لا يمكن نقل الخدمة إلى جهة أخرى.',
    'template-overlap': 'تتداخل هذه الساعات مع ساعات عمل أخرى للخدمة.',
    'template-limit-exceeded':
      'الحد الأقصى 20 فترة عمل لكل خدمة. يرجى حذف إحداها أولًا.',
    'invalid-time-range': 'يجب أن يكون وقت النهاية بعد وقت البداية',
    'invalid-date-range': 'لا يمكن أن يسبق تاريخ النهاية تاريخ البداية',
  },
};
