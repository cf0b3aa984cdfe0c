import type { officer as english } from '../en/officer';
import type { ArabicTranslation } from '../translationTypes';

export const officer: ArabicTranslation<typeof english> = {
  unansweredReply: 'رسالة بانتظار الرد',
  reply: 'رد',
  replyHint: 'لا يراه إلا مقدّم الشكوى والموظفون، ويظهر باسم الجهة.',
  rejectionReason: 'سبب الرفض',
  rejectionReasonRequired: 'يرجى كتابة سبب الرفض',
  resolutionNote: 'ملاحظة المعالجة (اختياري)',
  resolutionPhoto: 'صورة بعد المعالجة (اختياري)',
  proofIsPublic: 'شكوى عامة: ستظهر ملاحظة المعالجة والصورة للجميع.',
  proofIsPrivate: 'شكوى خاصة: لن تظهر الملاحظة والصورة إلا لمقدّمها وللموظفين.',
  proofIsHidden:
    'شكوى مخفية: لن تظهر الملاحظة والصورة للجميع إلا إذا أُعيد إظهارها.',
  transfer: 'إحالة',
  transferTitle: 'إحالة إلى جهة أخرى',
  transferHint: 'يظهر السبب لمقدّم الشكوى وللجهة الجديدة.',
  internalNotes: 'ملاحظات داخلية',
  internalNotesHint: 'لا تظهر لمقدّم الشكوى.',
  addNote: 'إضافة ملاحظة',
  complaintUnavailable: 'لم تعد هذه الشكوى لدى جهتك، ونصّك باقٍ هنا لنسخه.',
  noteUnavailable:
    'لم يعد بإمكانك إضافة ملاحظات إلى هذه الشكوى، ونصّك باقٍ هنا لنسخه.',
  templates: 'قوالب الردود',
  saveTemplate: 'حفظ كقالب',
  noTemplatesTitle: 'لا توجد قوالب بعد',
  noTemplatesMessage: 'عند كتابة رد يمكن حفظه قالبًا يستخدمه جميع موظفي جهتك.',
  deleteTemplateMessage: 'سيُحذف القالب لدى جميع موظفي جهتك.',
  export: 'تصدير الشكاوى',
  exportCsv: 'تصدير ملف CSV',
  exportWarning: 'يشمل الملف الشكاوى الخاصة، بموضوعاتها ومواقعها الدقيقة.',
  exportExplanation:
    'تُصدَّر الشكاوى المقدّمة خلال هذه الفترة بحد أقصى 5000 شكوى، دون أسماء أو أرقام هواتف أو أوصاف.',
  exportEmpty: 'لم تُقدَّم أي شكوى خلال هذه الفترة.',
  refusals: {
    'too-many-templates': 'الحد الأقصى 30 قالبًا لكل جهة. يرجى حذف أحدها أولًا.',
    'export-too-large':
      'في هذه الفترة أكثر من 5000 شكوى. يرجى اختيار فترة أقصر، أو جلبها عبر واجهة الربط Open311 بمفتاح من مسؤول النظام.',
  },
};
