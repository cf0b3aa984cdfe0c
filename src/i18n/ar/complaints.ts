import type { complaints as english } from '../en/complaints';
import type { ArabicTranslation } from '../translationTypes';

export const complaints: ArabicTranslation<typeof english> = {
  newComplaint: 'تقديم شكوى',
  detailTitle: 'تفاصيل الشكوى',
  refNo: 'الرقم المرجعي',
  addressNote: 'وصف العنوان',
  visibility: 'الظهور',
  public: 'عامة',
  private: 'خاصة',
  timeline: 'سجل المتابعة',
  reply: 'رد',
  reopened: 'أُعيد فتحها',
  transferredTo: 'أُحيلت إلى {{department}}',
  emptyTitle: 'لا توجد شكاوى حتى الآن',
  emptyMessage: 'تظهر هنا شكاواك لمتابعتها حتى تُعالج.',
  guestMessage: 'تظهر هنا شكاواك والردود عليها.',
  status: {
    submitted: 'تم التقديم',
    received: 'تم الاستلام',
    in_progress: 'قيد المعالجة',
    resolved: 'تمت المعالجة',
    rejected: 'مرفوضة',
    closed: 'مغلقة',
    withdrawn: 'مسحوبة',
  },
  author: {
    citizen: 'مقدّم الشكوى',
    admin: 'مسؤول النظام',
    system: 'تلقائيًا',
  },
  refusals: {
    'complaint-quota-exceeded':
      'لا يمكن تقديم أكثر من 10 شكاوى خلال 24 ساعة. حُفظت هذه الشكوى وستُرسل بعد {{retryAt}}.',
    'invalid-transition': 'لا يمكن إجراء هذا التغيير على الحالة.',
    'stale-status': 'تغيّرت حالة الشكوى للتو. يرجى مراجعة حالتها الجديدة.',
    'reply-required': 'يرجى كتابة السبب',
    'reopen-deadline-exceeded': 'انتهت مهلة إعادة فتح الشكوى، وهي 14 يومًا.',
    'complaint-closed': 'الشكوى مغلقة ولا تقبل ردودًا جديدة.',
    'complaint-not-open': 'لم تعد هذه الشكوى مفتوحة.',
  },
};
