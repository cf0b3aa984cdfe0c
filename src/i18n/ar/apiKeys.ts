import type { apiKeys as english } from '../en/apiKeys';
import type { ArabicTranslation } from '../translationTypes';

export const apiKeys: ArabicTranslation<typeof english> = {
  title: 'مفاتيح الربط',
  introduction:
    'يتيح المفتاح لنظام آخر، مثل أوامر العمل أو نظم المعلومات الجغرافية، قراءة الشكاوى وتحديثها عبر Open311.',
  emptyTitle: 'لا توجد مفاتيح بعد',
  add: 'مفتاح جديد',
  name: 'اسم النظام',
  nameHint: 'يظهر هذا الاسم للموظفين مع تحديثاته، ويرى السكان اسم الجهة فقط.',
  departmentAccess:
    'يستطيع النظام قراءة شكاوى هذه الجهة وتسجيلها وتحديثها، بما فيها الخاصة، دون أسماء أصحابها أو أرقامهم.',
  fullAccess:
    'يستطيع النظام قراءة شكاوى كل الجهات وتسجيلها وتحديثها، بما فيها الخاصة، دون أسماء أصحابها أو أرقامهم.',
  create: 'إنشاء المفتاح',
  createdTitle: 'يرجى نسخ المفتاح الآن',
  createdMessage:
    'يظهر المفتاح مرة واحدة فقط. يرجى تسليمه لفريق النظام بوسيلة آمنة.',
  key: 'المفتاح',
  endpointUrl: 'عنوان واجهة الربط',
  copyKey: 'نسخ المفتاح',
  keyCopied: 'تم نسخ المفتاح',
  copyUrl: 'نسخ العنوان',
  urlCopied: 'تم نسخ العنوان',
  done: 'إنهاء',
  uncopiedWarning: 'لم يُنسخ المفتاح بعد، ولا يمكن عرضه مرة أخرى.',
  closeWithoutCopying: 'إغلاق دون نسخ',
  createdOn: 'أُنشئ في {{date}}',
  revokedOn: 'أُبطل في {{date}}',
  revoked: 'مُبطَل',
  revoke: 'إبطال المفتاح',
  revokeTitle: 'إبطال هذا المفتاح؟',
  revokeMessage:
    'يفقد النظام الوصول فورًا، ولا يمكن استعادة المفتاح. تبقى شكاواه وتحديثاته.',
  filedBySystem: 'وردت من نظام آخر',
};
