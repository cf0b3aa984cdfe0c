import type { reception as english } from '../en/reception';
import type { ArabicTranslation } from '../translationTypes';

export const reception: ArabicTranslation<typeof english> = {
  title: 'الاستقبال',
  noDepartments: 'لا توجد جهات حتى الآن',
  noDepartmentsMessage: 'يرجى إضافة جهة وخدماتها أولًا.',
  section: {
    expected: 'بانتظار الحضور',
    done: 'المنتهية',
    cancelled: 'الملغاة',
  },
  totals:
    'بالانتظار\u00A0{{expectedCount}} · الحضور\u00A0{{attendedCount}} · الغياب\u00A0{{noShowCount}}',
  service: 'الخدمة',
  cancelledFilter: 'الملغاة ({{cancelledCount}})',
  filteredOut: 'عدد الحجوزات التي تخفيها التصفية: {{hiddenCount}}',
  showFilteredOut: 'عرضها',
  noMatchMessage: 'يرجى التحقق من الرمز أو الاسم، أو البحث في يوم آخر.',
  markAttended: 'حضور',
  marked: 'موعد {{name}}: {{status}}',
  noShowFrom: 'يُتاح من الساعة {{time}}',
  cancelSubject: '{{name}} · {{service}} · {{date}} الساعة {{time}}',
  cancelHint: 'يصل هذا السبب إلى المراجع في رسالة نصية وفي التطبيق.',
  cancelWithoutNumberHint:
    'ليس لهذا الحجز رقم هاتف، فيرجى إبلاغ المراجع مباشرة.',
  book: 'حجز موعد لمراجع',
  explanation:
    'يمكن الحجز لمتصل أو لمراجع حضر دون موعد، ويصله رمز الحجز في رسالة نصية، دون حاجة إلى التطبيق.',
  withoutNumber: 'الحجز دون رقم هاتف',
  withoutNumberHint: 'لمراجع ليس لديه هاتف نقال.',
  visitorName: 'اسم المراجع',
  noNumber: 'دون رقم هاتف',
  confirmSlot: 'حجز {{date}} الساعة {{time}}',
  unconfirmed: 'ربما تم الحجز. يرجى إعادة المحاولة للتأكد، ولن يتكرر الحجز.',
  alreadyBooked:
    'لهذا الرقم موعد قائم لهذه الخدمة. لتغيير وقته يرجى إلغاؤه أولًا.',
  bookedWithSms:
    'موعد {{name}} يوم {{date}} الساعة {{time}}. سيُرسل الرمز في رسالة نصية إلى {{phone}}.',
  bookedWithoutSms:
    'موعد {{name}} يوم {{date}} الساعة {{time}}. يرجى إعطاء المراجع هذا الرمز.',
  finishBooking: 'العودة إلى القائمة',
  refusals: {
    'no-show-too-early': 'لا يمكن تسجيل الغياب قبل بدء الموعد.',
    'appointment-rescheduled':
      'نقل المراجع هذا الموعد إلى وقت آخر، فلم يتم إلغاؤه.',
  },
};
