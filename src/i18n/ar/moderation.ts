import type { moderation as english } from '../en/moderation';
import type { ArabicTranslation } from '../translationTypes';

export const moderation: ArabicTranslation<typeof english> = {
  section: {
    reported: 'المُبلَّغ عنها',
    complaints: 'الشكاوى العامة',
    posts: 'المفقودات',
  },
  visible: 'ظاهر',
  hidden: 'مخفي',
  hide: 'إخفاء',
  hideTitle: 'إخفاء عن العامة',
  hideHint: 'يظهر السبب لصاحب المحتوى.',
  restore: 'إعادة الإظهار',
  wasHidden: 'تم الإخفاء عن العامة',
  wasRestored: 'عاد المحتوى ظاهرًا للعامة',
  hidePhoto: 'إخفاء الصورة',
  restorePhoto: 'إظهار الصورة',
  hiddenNotice: 'أخفى مسؤول النظام هذا المحتوى عن العامة. السبب: {{reason}}',
  defaultReason: 'مخالفة شروط الاستخدام',
  report: 'الإبلاغ عن محتوى مخالف',
  sendReport: 'إرسال البلاغ',
  reportHint: 'سيراجعه مسؤول النظام، ولن يعرف صاحبه من أبلغ عنه.',
  messageReportHint:
    'سيطّلع مسؤول النظام على هذه الرسالة وحدها دون بقية المحادثة.',
  reportSent: 'شكرًا لك، تم إرسال البلاغ.',
  category: {
    offensive: 'محتوى مسيء',
    personal_data: 'بيانات شخصية',
    fraud: 'احتيال',
    spam: 'إزعاج أو دعاية',
    other: 'سبب آخر',
  },
  review: 'مراجعة',
  dismiss: 'إغلاق البلاغ',
  suspendAuthor: 'إيقاف صاحب المحتوى',
  suspend: 'إيقاف',
  suspendTitle: 'إيقاف هذا الحساب؟',
  suspendMessage:
    'يبقى التصفح متاحًا له دون إرسال أو تعديل. ويمكن رفع الإيقاف من «الموظفون والحسابات».',
  wasSuspended: 'تم إيقاف الحساب',
  noReportsTitle: 'لا توجد بلاغات',
  noReportsMessage: 'يظهر هنا المحتوى الذي يُبلغ عنه المستخدمون.',
  emptyTitle: 'لا يوجد محتوى',
  noVisibleMessage: 'يظهر هنا المحتوى العام فور نشره.',
  noHiddenMessage: 'يظهر هنا المحتوى المخفي، ويمكن إعادة إظهاره.',
  refusals: {
    'cannot-suspend-admin': 'لا يمكن إيقاف مسؤول نظام. يلزم سحب صلاحيته أولًا.',
    'own-content': 'لا يمكنك الإبلاغ عن محتواك.',
    'report-quota-exceeded':
      'الحد الأقصى 20 بلاغًا في اليوم. يمكن إعادة المحاولة بعد {{retryAt}}.',
    'moderation-reason-required': 'يرجى كتابة سبب الإخفاء',
  },
};
