import type { following as english } from '../en/following';
import type { ArabicTranslation } from '../translationTypes';

export const following: ArabicTranslation<typeof english> = {
  progress: 'سير المعالجة: {{steps}}',
  latestReply: 'آخر رد من الجهة المختصة',
  unreadMark: 'تحديث جديد',
  overdueMark: 'متأخرة',
  unpublishedEventTitle: 'أُزيلت من القائمة العامة',
  escalation: {
    offer: 'تأخرت معالجة هذه الشكوى، ويمكنك طلب تدخل المشرف.',
    action: 'التصعيد إلى المشرف',
    explanation:
      'يصل إشعار إلى المشرفين فورًا، ويظهر ردهم هنا. يمكن تصعيد الشكوى مرة واحدة فقط.',
    textLabel: 'رسالة إلى المشرف (اختياري)',
    submit: 'تصعيد',
    escalatedOn: 'صعّدت هذه الشكوى في {{date}}.',
    eventTitle: 'صُعّدت إلى المشرف',
    adminHint:
      'لا يرد على مقدّم الشكوى إلا موظفو الجهة. يمكنك إسنادها أو إضافة ملاحظة داخلية، فيصلهم إشعار بذلك.',
    unstaffedHint:
      'لا يوجد لدى هذه الجهة موظف يرد على مقدّم الشكوى. يمكنك إضافة موظف أو إحالة الشكوى.',
    addOfficer: 'إضافة موظف',
  },
  supported: {
    filter: 'أيّدتها',
    emptyTitle: 'لا توجد شكاوى أيّدتها',
    emptyMessage: 'تأييد شكوى عامة يرفع أولويتها، ويتيح متابعتها هنا.',
    browse: 'تصفح الشكاوى العامة',
    unpublishedTitle: 'لم تعد هذه الشكوى عامة',
    unpublishedMessage:
      'لن تصلك تحديثات أخرى عنها. إن كانت المشكلة قائمة فيمكنك تقديم شكوى باسمك.',
    rejectedMessage:
      'رُفضت هذه الشكوى. إن كانت المشكلة تمسّك فيمكنك تقديم شكوى باسمك بتفاصيل أوفى.',
    draftKept: 'مسودتك السابقة جاهزة للمتابعة.',
    fileOwn: 'تقديم شكوى باسمي',
  },
  overdueSummary: {
    title: 'الشكاوى المتأخرة',
    assigned: 'الشكاوى المسندة إليك التي كانت متأخرة في {{date}}.',
    supervised:
      'شكاوى كانت متأخرة في {{date}}، ولم تكن مسندة أو تجاوز تأخرها 3 أيام عمل.',
    transferred: 'لم تعد هذه الشكوى لدى جهتك.',
    unavailable: 'لم تُحمّل هذه الشكوى.',
  },
  refusals: {
    'complaint-not-overdue': 'هذه الشكوى غير متأخرة، فلا يمكن تصعيدها.',
    'complaint-already-escalated':
      'سبق تصعيد هذه الشكوى. يمكن إرسال أي إضافة في رد.',
  },
};
