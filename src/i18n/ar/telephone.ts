import type { telephone as english } from '../en/telephone';
import type { ArabicTranslation } from '../translationTypes';

export const telephone: ArabicTranslation<typeof english> = {
  title: 'تسجيل شكوى لمتصل',
  explanation:
    'تُسجَّل الشكوى برقم المتصل، ويصله رقمها المرجعي في رسالة نصية، دون حاجة إلى التطبيق.',
  caller: 'المتصل',
  phone: 'رقم الهاتف النقال للمتصل',
  displayName: 'اسم المتصل',
  confirmTitle: 'قراءة الرقم على المتصل',
  confirmMessage:
    'يرجى التحقق من كل خانة مع المتصل، فصاحب هذا الرقم تصله الرسالة النصية ويمكنه الاطلاع على التفاصيل في التطبيق.',
  confirmNumber: 'الرقم صحيح',
  withoutNumber: 'التسجيل دون رقم هاتف',
  withoutNumberHint: 'لمشكلة رصدتها بنفسك، أو لمتصل ليس لديه هاتف نقال.',
  addCaller: 'إضافة رقم المتصل',
  noOwner: 'سجّلها موظف، دون مقدّم',
  filedFor: '{{name}} · سجّلها موظف',
  filedWithoutNumber: '{{name}} · سجّلها موظف، دون رقم هاتف',
  privateNotice:
    'الشكوى خاصة، ولا يراها إلا المتصل والجهة المختصة ومسؤولو النظام.',
  noOwnerNotice:
    'ليس للشكوى مقدّم، فلا يراها إلا الموظفون ولا يُشعَر بها أحد من السكان.',
  allowCall: 'يوافق المتصل على الاتصال به',
  allowCallHint: 'يمكن عندئذٍ لموظفي الجهة المختصة الاطلاع على رقمه.',
  drafts: 'لم تُرسل بعد',
  draftCount_zero: 'لا شكاوى بانتظار الإرسال',
  draftCount_one: 'شكوى واحدة لم تُرسل بعد',
  draftCount_two: 'شكويان لم تُرسلا بعد',
  draftCount_few: '{{count}} شكاوى لم تُرسل بعد',
  draftCount_many: '{{count}} شكوى لم تُرسل بعد',
  draftCount_other: '{{count}} شكوى لم تُرسل بعد',
  draftSaved: 'حُفظت المسودة في «تسجيل شكوى لمتصل»',
  sent: 'أُرسلت الشكوى. الرقم المرجعي {{refNo}}',
  notSent: 'لم تُرسل إحدى الشكاوى. يرجى فتح مسودتها في «تسجيل شكوى لمتصل».',
  receiptMessage: 'سيُرسل الرقم المرجعي في رسالة نصية إلى {{phone}}.',
  fileAnother: 'تسجيل شكوى أخرى',
  detachNumber: 'فصل رقم خاطئ',
  detachTitle: 'فصل الرقم عن هذه الشكوى؟',
  detachMessage:
    'لن يرى صاحب ذلك الرقم الشكوى ولن تصله إشعاراتها، وتستمر الجهة المختصة في معالجتها. يمكن بعد ذلك إضافة الرقم الصحيح.',
  detach: 'فصل الرقم',
  detached: 'تم فصل الرقم',
  attachNumber: 'إضافة الرقم الصحيح',
  attached: 'تمت إضافة الرقم، وسيُرسل إليه الرقم المرجعي في رسالة نصية.',
  refusals: {
    'owner-not-detached':
      'سبقت إضافة رقم إلى هذه الشكوى. إن كان خاطئًا فيرجى فصله أولًا.',
    'previous-owner-has-events':
      'لصاحب الرقم السابق ردّ أو إجراء على هذه الشكوى، فلا يمكن نقلها إلى غيره. يرجى تسجيل شكوى جديدة للمتصل.',
    'staff-complaint-quota-exceeded':
      'لا يمكن تسجيل أكثر من 100 شكوى خلال 24 ساعة. تُحفظ أي شكوى إضافية عند تسجيلها، وتُرسل بعد {{retryAt}}.',
    'owner-not-detachable':
      'قدّم هذه الشكوى صاحبها بنفسه، فلا يمكن فصل رقمه عنها.',
  },
};
