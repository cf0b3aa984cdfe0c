import type { supportTickets as english } from '../en/supportTickets';
import type { ArabicTranslation } from '../translationTypes';

export const supportTickets: ArabicTranslation<typeof english> = {
  title: 'الدعم الفني',
  detailTitle: 'طلب الدعم',
  myTickets: 'طلباتي',
  newTicket: 'طلب دعم جديد',
  subject: 'الموضوع',
  message: 'الرسالة',
  messageHint: 'ما الذي حاولت فعله؟ وماذا حدث؟',
  screenshot: 'لقطة الشاشة',
  optionalScreenshot: 'لقطة شاشة (اختياري)',
  call: 'الاتصال بنا',
  email: 'مراسلتنا بالبريد',
  close: 'إغلاق الطلب',
  closeTitle: 'إغلاق طلب الدعم؟',
  closeMessage: 'يبقى متاحًا للقراءة، ولا يقبل رسائل جديدة.',
  status: {
    open: 'مفتوح',
    answered: 'تم الرد',
    closed: 'مغلق',
  },
  emptyTitle: 'لا توجد طلبات دعم',
  emptyMessage: 'تواجه صعوبة في التطبيق؟ يسعدنا أن نساعدك.',
  emptyQueueMessage: 'لا توجد طلبات بهذه الحالة.',
  guestMessage:
    'يلزم تسجيل الدخول لفتح طلب دعم. وإن تعذّر ذلك فبيانات التواصل أعلاه.',
  refusals: {
    'ticket-quota-exceeded':
      'الحد الأقصى 5 طلبات دعم في اليوم. يمكن إعادة المحاولة بعد {{retryAt}}.',
    'ticket-closed': 'طلب الدعم هذا مغلق.',
    'ticket-not-editable':
      'وصل طلبك قبل هذه التعديلات وجرت متابعته. يمكن فتحه من «الدعم الفني».',
  },
};
