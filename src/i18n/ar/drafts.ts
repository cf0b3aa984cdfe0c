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
  notSent: 'لم تُرسل شكواك. يرجى فتح مسودتها في الشكاوى لمراجعتها.',
  sent: 'أُرسلت شكواك. الرقم المرجعي {{refNo}}',
};
