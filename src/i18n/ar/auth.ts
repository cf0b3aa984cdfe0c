import type { auth as english } from '../en/auth';
import type { ArabicTranslation } from '../translationTypes';

export const auth: ArabicTranslation<typeof english> = {
  greeting: 'مرحبًا بك في',
  tagline: 'شكاواك ومواعيدك وأخبار محافظتك في مكان واحد.',
  signIn: 'تسجيل الدخول',
  continueAsGuest: 'المتابعة دون تسجيل',
  phone: 'رقم الهاتف النقال',
  phoneExplanation: 'سنرسل رمز تحقق في رسالة نصية لتأكيد رقمك.',
  phoneHint: 'للأرقام من خارج الدولة، يُكتب رمز الدولة مسبوقًا بعلامة +.',
  internationalPhoneHint: 'يُكتب الرقم مع رمز الدولة مسبوقًا بعلامة +.',
  sendCode: 'إرسال الرمز',
  haveCode: 'لديّ رمز بالفعل',
  code: 'رمز التحقق',
  codeTitle: 'إدخال الرمز',
  codeExplanation: 'أرسلنا رمزًا من 6 أرقام، صالحًا لمدة 5 دقائق، إلى',
  verify: 'تأكيد',
  resend: 'إرسال رمز جديد',
  resendIn: 'إرسال رمز جديد بعد {{duration}}',
  newCodeRequired:
    'انتهت صلاحية هذا الرمز أو استُنفدت محاولاته. يلزم طلب رمز جديد.',
  displayName: 'الاسم',
  displayNameTitle: 'ما اسمك؟',
  displayNameExplanation:
    'يظهر اسمك للجهة التي تعالج طلبك ولمن تراسلهم، ولا يُعرض للعامة.',
  promptTitle: 'يلزم تسجيل الدخول',
  promptMessage: 'يكفي رقم هاتفك النقال، وبعدها نكمل من حيث توقفت.',
  refusals: {
    'invalid-phone': 'يرجى إدخال رقم هاتف نقال صحيح',
    'invalid-code': 'رمز التحقق غير صحيح أو انتهت صلاحيته',
    'sms-unavailable':
      'تسجيل الدخول غير متاح حاليًا لتعذّر إرسال الرسائل النصية. يرجى المحاولة لاحقًا.',
  },
  guestTitle: 'لم يُسجَّل دخولك بعد',
};
