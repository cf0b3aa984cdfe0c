import type { visit as english } from '../en/visit';
import type { ArabicTranslation } from '../translationTypes';

export const visit: ArabicTranslation<typeof english> = {
  office: 'مكتب تقديم الخدمة',
  phone: 'هاتف المكتب',
  requiredDocuments: 'المستندات المطلوبة',
  fee: 'الرسوم',
  call: 'اتصال',
  addToCalendar: 'إضافة إلى التقويم',
  dateAndTime: '{{date}} الساعة {{time}}',
  deadlineWarning:
    'بقي على هذا الموعد أقل من ساعتين، لذا لا يمكن تغييره أو إلغاؤه بعد الحجز.',
  overlapWarning:
    'يتعارض هذا الوقت مع موعدك لخدمة «{{serviceName}}» الساعة {{time}}.',
  rescheduledMessage:
    'يرجى ذكر هذا الرمز عند الوصول. إن كان الموعد في تقويمك فيرجى إضافته من جديد لتحديثه.',
  cancelledTitle: 'أُلغي هذا الموعد',
  removeFromCalendar: 'إن كان الموعد في تقويمك فيرجى حذفه منه.',
  bookAgain: 'الحجز من جديد',
  dayStatus: { full: 'مكتمل', closed: 'مغلق', ended: 'انتهى' },
  dayMessage: {
    full: 'حُجزت كل مواعيد هذا اليوم. يرجى اختيار يوم آخر.',
    closed: 'لا تُقدَّم هذه الخدمة في هذا اليوم. يرجى اختيار يوم آخر.',
    ended: 'انتهت مواعيد اليوم. يرجى اختيار يوم آخر.',
  },
  closureMessage: 'المكتب مغلق في هذا اليوم: {{reason}}',
  fields: {
    officeName: { ar: 'اسم المكتب بالعربية', en: 'اسم المكتب بالإنجليزية' },
    address: { ar: 'العنوان بالعربية', en: 'العنوان بالإنجليزية' },
    requiredDocuments: {
      ar: 'المستندات بالعربية',
      en: 'المستندات بالإنجليزية',
    },
    fee: { ar: 'الرسوم بالعربية', en: 'الرسوم بالإنجليزية' },
  },
  documentsHint: 'يُكتب كل مستند في سطر.',
  feeHint: 'للعلم فقط، فلا يُدفع أي مبلغ عبر التطبيق.',
  addPin: 'تحديد الموقع على الخريطة',
  removePin: 'إزالة الموقع',
  pinUnset: 'لن يُحفظ الموقع قبل تحريك الدبوس.',
  noOffice: 'لم يُحدَّد المكتب',
};
