import type { Language } from '../language';
import type { LegalDocument } from './legalDocument';

export const TERMS_OF_USE: Record<Language, LegalDocument> = {
  ar: {
    title: 'شروط الاستخدام',
    sections: [
      {
        heading: 'عن الخدمة',
        paragraphs: [
          'جوار خدمة مجانية تقدمها المحافظة لسكانها وزوارها لتقديم الشكاوى وحجز المواعيد ومتابعة الأخبار ونشر إعلانات المفقودات. استخدامك للتطبيق يعني موافقتك على هذه الشروط.',
          'التطبيق ليس للحالات الطارئة. إذا كان هناك خطر على الأرواح أو الممتلكات فاتصل برقم الطوارئ.',
        ],
      },
      {
        heading: 'حسابك',
        paragraphs: [
          'سجّل الدخول برقم هاتف نقال يخصك، ولا تشارك رمز التحقق مع أحد. أنت مسؤول عما يُرسل من حسابك، ويمكنك حذفه من «المزيد».',
        ],
      },
      {
        heading: 'الاستخدام المقبول',
        paragraphs: [
          'قدّم معلومات صحيحة، ولا ترسل إلا ما يحق لك مشاركته. لا تنشر صور الوثائق الثبوتية أو البيانات الشخصية للآخرين.',
          'يُمنع منعًا باتًا المحتوى المسيء أو الفاحش أو المخالف للقانون، والتهديد والمضايقة وخطاب الكراهية والاحتيال وانتحال الشخصية والإعلانات التجارية.',
        ],
      },
      {
        heading: 'المحتوى الذي ترسله',
        paragraphs: [
          'يبقى المحتوى ملكك. وتأذن للمحافظة بحفظه واستخدامه لمعالجة طلبك وإحالته إلى الجهة المختصة، وبعرض ما اخترت نشره. تبقى الشكاوى بعد حذف الحساب دون ربطها بك، كما توضح سياسة الخصوصية.',
        ],
      },
      {
        heading: 'الإشراف على المحتوى',
        paragraphs: [
          'يمكنك الإبلاغ عن شكوى أو إعلان أو رسالة مخالفة، وحظر مستخدم في المفقودات. ولمسؤولي النظام إخفاء المحتوى المخالف وإيقاف حساب صاحبه. وتُطبق حدود يومية على الشكاوى والإعلانات والرسائل والمرفقات.',
        ],
      },
      {
        heading: 'حدود الخدمة',
        paragraphs: [
          'التاريخ المتوقع لمعالجة الشكوى تقديري. يمكنك إلغاء موعدك أو تغييره حتى ساعتين قبل بدئه، وقد تلغيه الجهة عند الإغلاق أو تغيّر ساعات العمل مع إشعارك بذلك.',
          'لا تتحقق المحافظة من إعلانات المفقودات، فتأكد من ملكية الغرض قبل تسليمه، وليكن اللقاء في مكان عام.',
          'قد تتوقف الخدمة مؤقتًا، وقد تُحدَّث هذه الشروط. للاستفسار، تواصل مع الدعم الفني في التطبيق أو مع المحافظة.',
        ],
      },
    ],
  },
  en: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'About the service',
        paragraphs: [
          'Jiwar is a free service from the governorate for its residents and visitors to submit complaints, book appointments, follow news and post lost and found notices. By using the app, you agree to these terms.',
          'The app is not for emergencies. If life or property is in danger, call the emergency number.',
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'Sign in with a mobile number that is yours, and never share your verification code. You are responsible for what is sent from your account. You can delete it in More.',
        ],
      },
      {
        heading: 'Acceptable use',
        paragraphs: [
          'Give accurate information, and send only what you have the right to share. Do not publish identity documents or other people’s personal details.',
          'There is no tolerance for abusive, obscene or unlawful content, threats, harassment, hate speech, fraud, impersonation or advertising.',
        ],
      },
      {
        heading: 'Your content',
        paragraphs: [
          'Your content remains yours. You allow the governorate to store it, use it to handle your request, pass it to the responsible department, and show what you choose to publish. After you delete your account, complaints are kept without a link to you, as the privacy policy explains.',
        ],
      },
      {
        heading: 'Moderation',
        paragraphs: [
          'You can report a complaint, post or message, and block a user in lost and found. Administrators can hide content that breaks these terms and suspend its author’s account. Daily limits apply to complaints, posts, messages and attachments.',
        ],
      },
      {
        heading: 'Limits of the service',
        paragraphs: [
          'A complaint’s expected date is an estimate. You can cancel or change an appointment until 2 hours before it starts. A department can cancel it when the office closes or its hours change, and you will be notified.',
          'The governorate does not verify lost and found posts. Check who owns an item before handing it over, and meet in a public place.',
          'The service can be interrupted, and these terms can be updated. For questions, contact technical support in the app, or the governorate.',
        ],
      },
    ],
  },
};
