import { COMPLAINT_STATUS_NAMES } from '../../../domain/complaints/complaintStatusNames';
import type { complaints as english } from '../en/complaints';
import type { ArabicTranslation } from '../translationTypes';

export const complaints: ArabicTranslation<typeof english> = {
  newComplaint: 'تقديم شكوى',
  detailTitle: 'تفاصيل الشكوى',
  refNo: 'الرقم المرجعي',
  titleLabel: 'موضوع الشكوى',
  addressNote: 'وصف العنوان',
  visibility: 'الظهور',
  public: 'عامة',
  private: 'خاصة',
  hiddenFromPublic: 'مخفية عن الجمهور',
  noLongerPublic: 'لم تعد عامة',
  timeline: 'سجل المتابعة',
  reply: 'رد',
  unknownEvent: 'تحديث على الشكوى',
  reopened: 'أُعيد فتحها',
  transferredTo: 'أُحيلت إلى {{department}}',
  emptyTitle: 'لا توجد شكاوى حتى الآن',
  emptyMessage: 'تظهر هنا شكاواك لمتابعتها حتى تُعالج.',
  guestMessage: 'تظهر هنا شكاواك والردود عليها.',
  status: COMPLAINT_STATUS_NAMES.ar,
  author: {
    citizen: 'مقدّم الشكوى',
    admin: 'مسؤول النظام',
    system: 'تلقائيًا',
  },
  refusals: {
    'draft-recovered':
      'تعذّرت قراءة جزء من هذه المسودة. يرجى مراجعة كل خطوة قبل إرسالها.',
    'recording-removed':
      'كان التسجيل هو وصف الشكوى. يرجى التسجيل من جديد أو كتابة وصف للمشكلة.',
    'complaint-quota-exceeded':
      'لا يمكن تقديم أكثر من 10 شكاوى خلال 24 ساعة. تُحفظ أي شكوى إضافية عند تقديمها، وتُرسل بعد {{retryAt}}.',
    'invalid-transition': 'لا يمكن إجراء هذا التغيير على الحالة.',
    'stale-status': 'تغيّرت حالة الشكوى للتو. يرجى مراجعة حالتها الجديدة.',
    'change-already-saved':
      'حُفظت محاولتك السابقة دون التعديلات التي تلتها، وهي باقية هنا لنسخها.',
    'reply-required': 'يرجى كتابة السبب',
    'reopen-deadline-exceeded': 'انتهت مهلة إعادة فتح الشكوى، وهي 14 يومًا.',
    'complaint-closed': 'الشكوى مغلقة ولا تقبل ردودًا جديدة.',
    'complaint-not-open': 'لم تعد هذه الشكوى مفتوحة.',
    'same-department': 'الشكوى لدى هذه الجهة بالفعل.',
    'complaint-support-quota-exceeded':
      'الحد الأقصى 50 تأييدًا في اليوم. يمكن إعادة المحاولة بعد {{retryAt}}.',
    'own-complaint': 'لا يمكنك تأييد شكواك.',
  },
  section: {
    own: 'شكاواي',
    public: 'الشكاوى العامة',
  },
  expectedBy: 'المعالجة متوقعة بحلول {{date}}',
  overdueSince: 'متأخرة: كانت متوقعة بحلول {{date}}',
  supporterCount_zero: 'لا مؤيدين',
  supporterCount_one: 'مؤيد واحد',
  supporterCount_two: 'مؤيدان',
  supporterCount_few: '{{count}} مؤيدين',
  supporterCount_many: '{{count}} مؤيدًا',
  supporterCount_other: '{{count}} مؤيد',
  ratingOf: '{{rating}} من 5',
  ratingPrompt: 'ما تقييمك للمعالجة؟',
  proofOfFix: 'إثبات المعالجة',
  before: 'قبل',
  after: 'بعد',
  writeReply: 'كتابة رد',
  replySent: 'تم إرسال الرد',
  submitAgain: 'إعادة التقديم',
  reopenHint: 'ما الذي لم يُعالج بعد؟',
  reopenUntil: 'يمكن إعادة فتحها حتى {{deadline}}، وبعدها تُغلق تلقائيًا.',
  withdrawTitle: 'سحب الشكوى؟',
  withdrawMessage:
    'لن تعمل الجهة المختصة على معالجتها، ويمكن إعادة تقديمها لاحقًا.',
  makePrivate: 'تحويلها إلى خاصة',
  makePrivateTitle: 'تحويل الشكوى إلى خاصة؟',
  makePrivateMessage:
    'ستُزال من القائمة العامة والخريطة، ولا يمكن إعادتها عامة. وتستمر الجهة المختصة في معالجتها.',
  transition: {
    receive: 'استلام الشكوى',
    start: 'بدء المعالجة',
    resolve: 'إنهاء المعالجة',
    reject: 'رفض الشكوى',
    withdraw: 'سحب الشكوى',
    close: 'التقييم والإغلاق',
    reopen: 'إعادة فتح الشكوى',
  },
};
