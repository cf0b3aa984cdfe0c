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
  regular: 'كل أسبوع',
  dated: 'فترة خاصة',
  weekdays: 'الأيام',
  startTime: 'من الساعة',
  endTime: 'إلى الساعة',
  noHoursTitle: 'لا توجد ساعات عمل',
  noHoursMessage: 'يتاح حجز هذه الخدمة بعد إضافة ساعات عملها.',
  closures: 'أيام الإغلاق',
  addClosure: 'إضافة إغلاق',
  editClosure: 'تعديل الإغلاق',
  closureDatesHint:
    'لا يتاح الحجز في هذه الأيام، ولا تُحسب من مدة معالجة الشكاوى.',
  closureReasonHint: 'يظهر للجميع في أيام الإغلاق، ويُرسل إلى كل من يُلغى حجزه.',
  closureReasonAr: 'السبب بالعربية',
  closureReasonEn: 'السبب بالإنجليزية (اختياري)',
  noClosuresTitle: 'لا توجد أيام إغلاق',
  noClosuresMessage:
    'تُضاف هنا الإجازات الرسمية والأيام التي لا يتاح فيها الحجز.',
  deleteClosureMessage:
    'تعود الأيام القادمة متاحة للحجز وتُحسب من مدة المعالجة، ولا تُستعاد الحجوزات الملغاة.',
  affectedTitle_zero: 'لن يُلغى أي حجز',
  affectedTitle_one: 'سيُلغى حجز واحد',
  affectedTitle_two: 'سيُلغى حجزان',
  affectedTitle_few: 'ستُلغى {{count}} حجوزات',
  affectedTitle_many: 'سيُلغى {{count}} حجزًا',
  affectedTitle_other: 'سيُلغى {{count}} حجز',
  affectedMessage: 'يصل السبب إلى كل صاحب حجز في الإشعارات وبرسالة نصية.',
  affectedOwnerlessMessage:
    'عدد من لن يصلهم إشعار لعدم وجود رقم هاتف: {{ownerlessCount}}. يصل السبب إلى غيرهم في الإشعارات وبرسالة نصية.',
  affectedTruncated: 'تُعرض أول {{listedCount}} منها فقط.',
  cancelBookings: 'الحفظ وإلغاء الحجوزات',
  cancellations: 'الحجوزات الملغاة',
  noCancellationsTitle: 'لا توجد حجوزات ملغاة',
  noCancellationsMessage:
    'إذا أُلغيت حجوزات بسبب إغلاق أو تغيير في ساعات العمل، تبقى النتيجة هنا 30 يومًا.',
  hoursChanged: 'تغيّرت ساعات العمل',
  cancellationRunning: 'جارٍ الإلغاء',
  cancellationComplete: 'اكتمل الإلغاء',
  cancellationProgress: 'أُلغي {{cancelledCount}} من أصل {{totalCount}}',
  cancelledCount_zero: 'لم يُلغَ أي حجز',
  cancelledCount_one: 'أُلغي حجز واحد',
  cancelledCount_two: 'أُلغي حجزان',
  cancelledCount_few: 'أُلغيت {{count}} حجوزات',
  cancelledCount_many: 'أُلغي {{count}} حجزًا',
  cancelledCount_other: 'أُلغي {{count}} حجز',
  loadingSmsStatus: 'جارٍ التحقق من الرسائل النصية…',
  smsStatusUnavailable: 'تعذّر التحقق من حالة الرسائل النصية.',
  noFailedSms: 'لم يتعذّر إرسال أي رسالة نصية حتى الآن',
  failedSms_zero: 'لم يتعذّر إرسال أي رسالة نصية.',
  failedSms_one: 'تعذّر إرسال رسالة نصية واحدة. يجد صاحبها السبب في الإشعارات.',
  failedSms_two: 'تعذّر إرسال رسالتين نصيتين. يجد صاحباهما السبب في الإشعارات.',
  failedSms_few:
    'تعذّر إرسال {{count}} رسائل نصية. يجد أصحابها السبب في الإشعارات.',
  failedSms_many:
    'تعذّر إرسال {{count}} رسالة نصية. يجد أصحابها السبب في الإشعارات.',
  failedSms_other:
    'تعذّر إرسال {{count}} رسالة نصية. يجد أصحابها السبب في الإشعارات.',
  refusals: {
    'service-in-use': 'يتعذّر الحذف لوجود حجوزات مرتبطة.',
    'service-department-immutable': 'لا يمكن نقل الخدمة إلى جهة أخرى.',
    'template-overlap': 'تتداخل هذه الساعات مع ساعات عمل أخرى للخدمة.',
    'template-limit-exceeded':
      'الحد الأقصى 20 فترة عمل لكل خدمة. يرجى حذف إحداها أولًا.',
    'period-too-short': 'هذه الفترة أقصر من مدة موعد واحد',
    'slot-too-long':
      'إحدى فترات العمل أقصر من هذه المدة. يرجى تعديل ساعات العمل أولًا.',
    'closure-in-past': 'مضت هذه الأيام. يجب أن ينتهي الإغلاق اليوم أو بعده.',
    'translation-required': 'يرجى تعبئة هذا الحقل باللغتين أو تركه فارغًا فيهما',
    'invalid-time-range': 'يجب أن يكون وقت النهاية بعد وقت البداية',
    'invalid-date-range': 'لا يمكن أن يسبق تاريخ النهاية تاريخ البداية',
  },
};
