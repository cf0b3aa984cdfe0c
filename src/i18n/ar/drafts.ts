import type { drafts as english } from '../en/drafts';
import type { ArabicTranslation } from '../translationTypes';

export const drafts: ArabicTranslation<typeof english> = {
  status: {
    unfinished: 'مسودة غير مكتملة',
    waiting: 'مسودة بانتظار الإرسال',
    sending: 'جارٍ الإرسال',
    needsAttention: 'تحتاج إلى مراجعتك',
  },
  untitled: 'شكوى بلا موضوع',
  open: 'فتح المسودة',
  resume: 'إكمال المسودة',
  delete: 'حذف المسودة',
  deleteTitle: 'حذف المسودة؟',
  deleteMessage: 'سيُحذف نصها ومرفقاتها من هذا الهاتف.',
  deleteUnansweredMessage:
    'ربما وصلت هذه الشكوى إلى الجهة المختصة. حذف المسودة من هذا الهاتف لا يسحبها.',
  keptDrafts_zero: 'لا توجد مسودات على هذا الهاتف.',
  keptDrafts_one: 'بقيت مسودة واحدة على هذا الهاتف.',
  keptDrafts_two: 'بقيت مسودتان على هذا الهاتف.',
  keptDrafts_few: 'بقيت {{count}} مسودات على هذا الهاتف.',
  keptDrafts_many: 'بقيت {{count}} مسودة على هذا الهاتف.',
  keptDrafts_other: 'بقيت {{count}} مسودة على هذا الهاتف.',
  formClosed: 'أُغلق النموذج المفتوح، ويلزم إدخال ما لم يُرسل منه مرة أخرى.',
  sessionEnded: {
    title: 'تم تسجيل خروجك',
    nextStep: 'يتوقف الإرسال حتى تسجيل الدخول مجددًا بالرقم نفسه.',
  },
  roleChanged: {
    title: 'تغيّرت صلاحيتك',
    nextStep:
      'لم يعد إرسال مسودات صلاحيتك السابقة ممكنًا، وهي في قائمة «المزيد».',
  },
  formerRole: 'مسودات صلاحيتك السابقة',
  formerRoleMessage:
    'لا يمكن إرسالها إلا إذا أُعيدت إليك تلك الصلاحية، وتبقى على هذا الهاتف حتى حذفها أو تسجيل الخروج.',
  staffDraft: 'شكوى بدأتها بصفتك الوظيفية',
  resolutionOf: 'تقرير معالجة {{refNo}}',
  notSent: 'لم تُرسل شكواك. يرجى فتح مسودتها في الشكاوى لمراجعتها.',
  sent: 'أُرسلت شكواك. الرقم المرجعي {{refNo}}',
};
