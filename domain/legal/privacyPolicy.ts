import type { Language } from '../language';
import { DELETION_EFFECT_SECTIONS } from './accountDeletionInstructions';
import type { LegalDocument } from './legalDocument';

export const PRIVACY_POLICY: Record<Language, LegalDocument> = {
  ar: {
    title: 'سياسة الخصوصية',
    sections: [
      {
        heading: 'المسؤول عن بياناتك',
        paragraphs: [
          'تدير المحافظة تطبيق جوار، وهي المسؤولة عن البيانات المحفوظة فيه. نستخدم بياناتك لتقديم خدمات التطبيق ومنع إساءة استخدامه وإعداد إحصاءات لا تكشف هويتك. لا نبيعها، وليس في التطبيق إعلانات تجارية أو تتبّع إعلاني.',
        ],
      },
      {
        heading: 'البيانات التي نحفظها',
        paragraphs: [
          'حسابك: رقم هاتفك النقال واسمك ولغتك والمناطق التي تتابعها وإعدادات التنبيهات وإشعاراتك، ومعرّف لهاتفك إذا استُخدمت خدمة لإيصال التنبيهات. يمكنك تصفح المحتوى العام دون حساب.',
          'الشكاوى: النص والموقع على الخريطة وملاحظة العنوان والصور والفيديو والتسجيل الصوتي والردود والتقييم، والملاحظات الداخلية للجهة المختصة، والشكاوى التي أيّدتها.',
          'عبر الهاتف أو بالحضور: إذا سجّل لك موظف شكوى أو حجز لك موعدًا، نحفظ مع ذلك الاسم الذي ذكرته. وإذا ذكرت رقم هاتفك، ننشئ له حسابًا إن لم يكن له حساب.',
          'الخدمات الأخرى: مواعيدك، وإعلاناتك في المفقودات بمواقعها وصورها، ورسائلك، وتذاكر الدعم الفني، وبلاغاتك عن المحتوى المخالف، ومن حظرتهم مع الاسم وموضوع الإعلان كما ظهرا في المحادثة.',
          'تسجيل الدخول: نسخة مرمّزة من معرّف عشوائي يُنشئه التطبيق على هاتفك، حتى لا يستطيع غيرك تعطيل دخولك من هاتف سبق أن استخدمته. وعند دخول موظف من هاتف جديد يُسجَّل ذلك ويُبلَّغ مسؤولو النظام.',
          'الموظفون: يُحفظ اسمك مع كل شكوى تعمل عليها حتى تحذف حسابك، ولا يطّلع عليه إلا الجهة المختصة ومسؤولو النظام. ويبقى اسمك مع إجراءاتك في سجل إجراءات الموظفين، الذي يطّلع عليه مسؤولو النظام، حتى بعد حذف حسابك.',
          'السجلات التقنية: أوقات طلباتك الأخيرة لتطبيق حدود الاستخدام، وسجلات الخوادم التي تتضمن عنوان الإنترنت (IP).',
        ],
      },
      {
        heading: 'من يطّلع عليها',
        paragraphs: [
          'يطّلع موظفو الجهة المختصة على اسمك وعلى شكاواك ومواعيدك لديها، دون رقم هاتفك. وإذا سمحت بالاتصال بك بشأن شكوى، أمكنهم الاطلاع على رقمك إلى حين إغلاقها أو سحبها، ويُسجَّل كل اطلاع. ويطّلع مسؤولو النظام على الحسابات وأرقام هواتفها، والشكاوى والمواعيد والإعلانات وتذاكر الدعم الفني والبلاغات.',
          'يمكن للمحافظة ربط أنظمتها الأخرى، مثل أوامر العمل والخرائط. تتلقى هذه الأنظمة نص الشكوى وموقعها وحالتها حتى لو كانت خاصة، دون اسمك أو رقم هاتفك.',
          'إذا جعلت الشكوى عامة، يرى الجميع رقمها المرجعي ونصها وموقعها وصورها وحالتها ونتيجة معالجتها. ولا يُنشر اسمك أو رقم هاتفك أو ملاحظة العنوان أو الردود أو الفيديو أو التسجيل الصوتي.',
          'إعلانات المفقودات عامة، وتظهر دون اسمك أو رقم هاتفك. ولا يقرأ المحادثة حول الإعلان في التطبيق إلا طرفاها، ولا يظهر اسم أحدهما للآخر إلا بعد أن يرسل رسالته الأولى. وإذا أُبلغ عن رسالة اطّلع مسؤولو النظام على تلك الرسالة وحدها. ويحتفظ مسؤولو النظام بنسخة من أي نص أو صور أُبلغ عنها، ولو عدّلتها أو حذفتها، مع الإجراء المتخذ وسببه.',
        ],
      },
      {
        heading: 'أذونات الهاتف',
        paragraphs: [
          'يُستخدم موقعك أثناء فتح التطبيق فقط، لوضع العلامة على الخريطة وعرض الشكاوى القريبة. وتُستخدم الكاميرا والميكروفون عند إضافة مرفق فقط. جميع الأذونات اختيارية.',
          'تُزال بيانات الموقع والكاميرا من الصور ومقاطع الفيديو عند إرفاقها.',
          'تُحفظ المسودات ونسخ من القوائم على هاتفك لاستخدامها دون اتصال، ويُزال ما يخص حسابك منها عند تسجيل الخروج.',
        ],
      },
      {
        heading: 'مزوّدو الخدمات',
        paragraphs: [
          'تُحفظ الحسابات والبيانات لدى Google Firebase، وقد يُعالَج بعضها خارج البلاد. وتُحفظ المرفقات في خدمة تخزين تختارها المحافظة. وتتلقى خرائط Google المنطقة التي تعرضها وبيانات تقنية عن جهازك.',
          'يتلقى مزوّد الرسائل النصية رقم هاتفك ونص الرسالة لإيصال رموز التحقق والأرقام المرجعية للشكاوى ونتائجها ورموز الحجز وإشعارات إلغاء المواعيد. وقد يُرسل تقرير تقني إلى Sentry عند حدوث عطل، دون اسمك أو رقم هاتفك أو موقعك أو ما كتبته.',
        ],
      },
      {
        heading: 'مدة الحفظ',
        paragraphs: [
          'تنتهي صلاحية رمز التحقق بعد 5 دقائق. ويُحذف سجل الهاتف بعد سنة من آخر دخول منه. ويُحذف رقمك ونص الرسالة النصية من قائمة الإرسال فور إرسالها أو تعذّره. وتُحذف الإشعارات بعد 180 يومًا، والملفات التي رفعتها ولم ترسلها بعد نحو 7 أيام.',
          'تحدّد المحافظة مدة لحفظ البيانات. وبعد انقضائها من آخر نشاط، تُفصل الشكاوى المنتهية والمواعيد السابقة عن حسابك، وتُحذف من الشكوى الردود وملاحظة العنوان والملاحظات الداخلية وقائمة المؤيدين وكل مرفق غير عام. وإن لم تكن عامة حُذف نصها أيضًا وقُرّب موقعها إلى نحو كيلومتر. أما الشكوى العامة فتبقى ظاهرة للجميع، بما في ذلك ما كتبته فيها عن نفسك، ولا يمكنك بعد ذلك جعلها خاصة. وتُحذف المحادثات، وتذاكر الدعم الفني المُجاب عنها أو المغلقة، ونسخ المحتوى في البلاغات التي تمت مراجعتها، مع صورها. وتُحذف كذلك الأسباب التي كتبها الموظفون لإلغاء موعد أو إخفاء محتوى أو إيقاف حساب، إلا إذا ظل الإعلان مخفيًا أو الحساب موقوفًا.',
          'تبقى البيانات الأخرى إلى أن تحذفها أو تحذف حسابك، باستثناء ما هو مبيّن أدناه.',
        ],
        describeRetention: monthCount =>
          monthCount === null
            ? 'لا تسري أي مدة حفظ قبل أن تحدّدها المحافظة.'
            : `مدة الحفظ بالأشهر: ${monthCount}.`,
      },
      ...DELETION_EFFECT_SECTIONS.ar,
      {
        heading: 'خياراتك',
        paragraphs: [
          'يمكنك من «المزيد» تغيير اسمك ولغتك وتنبيهاتك أو تصدير بياناتك أو حذف حسابك، ويمكنك جعل شكواك خاصة ما دامت مرتبطة بحسابك. للاستفسار عن بياناتك، تواصل مع الدعم الفني في التطبيق أو مع المحافظة.',
        ],
      },
    ],
  },
  en: {
    title: 'Privacy policy',
    sections: [
      {
        heading: 'Who is responsible for your data',
        paragraphs: [
          'The governorate runs Jiwar and is responsible for the data in it. We use your data to provide the app’s services, prevent misuse and produce statistics that do not identify you. We do not sell it, and the app has no advertising or advertising trackers.',
        ],
      },
      {
        heading: 'What we store',
        paragraphs: [
          'Your account: your mobile number, name, language, followed areas, alert settings and notifications, and an identifier for your phone if an alert delivery service is used. You can browse public content without an account.',
          'Complaints: the text, map location, address note, photos, video, voice recording, replies and rating, the department’s internal notes, and the complaints that you support.',
          'By telephone or in person: if a staff member files a complaint or books an appointment for you, we store the name that you gave with it. If you gave your number, we create an account for it if it has none.',
          'Other services: your appointments, lost and found posts with their locations and photos, messages, technical support tickets, reports of abusive content, and the people you block, with the name and post title that the conversation showed.',
          'Sign-in: a one-way hash of a random identifier that the app creates on your phone, so that nobody else can block your sign-in on a phone you have used before. When a staff member signs in on a new phone, this is recorded and administrators are told.',
          'Staff: your name is kept with each complaint that you handle, until you delete your account. Only the responsible department and administrators see it. The log of staff actions, which administrators read, keeps your name with each of your actions even after that.',
          'Technical records: the times of your recent requests, to apply usage limits, and server logs, which include your internet (IP) address.',
        ],
      },
      {
        heading: 'Who can see it',
        paragraphs: [
          'A department’s officers see your name and your complaints and appointments with that department, but not your number. If you allow calls about a complaint, they can look up your number until it is closed or withdrawn, and each lookup is recorded. Administrators see accounts and their numbers, complaints, appointments, posts, technical support tickets and reports.',
          'The governorate can connect its other systems, such as work orders and maps. They receive a complaint’s text, location and status, even if it is private, but not your name or number.',
          'If you make a complaint public, everyone sees its reference number, text, location, photos, status and outcome. Your name, number, address note, replies, video and voice recording are never published.',
          'Lost and found posts are public, without your name or number. In the app, only its two participants can read a conversation about a post, and each sees the other’s name after that person’s first message. If a message is reported, administrators see that message alone. Administrators keep a copy of any reported text and photos, even after you edit or delete them, with what they did and why.',
        ],
      },
      {
        heading: 'Phone permissions',
        paragraphs: [
          'Your location is used only while the app is open, to place the map pin and show nearby complaints. The camera and microphone are used only when you add an attachment. Every permission is optional.',
          'Location and camera details are removed from photos and videos when you attach them.',
          'Drafts and copies of lists are saved on your phone for offline use. Signing out removes those of your account.',
        ],
      },
      {
        heading: 'Service providers',
        paragraphs: [
          'Accounts and data are held in Google Firebase, which may process some of them outside the country. Attachments are held in storage that the governorate chooses. Google Maps receives the area that you view and technical details of your device.',
          'An SMS provider receives your number and the message text, to deliver verification codes, complaint references and outcomes, booking codes and appointment cancellations. When the app fails, a technical report may go to Sentry, without your name, number, location or anything you wrote.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'A verification code expires after 5 minutes. The record of a phone is deleted a year after you last signed in on it. Your number and a text message’s content leave the sending queue as soon as it is sent or has failed. Notifications are deleted after 180 days, and files that you uploaded but never submitted after about 7 days.',
          'The governorate chooses a retention period. When it has passed since their last activity, finished complaints and past appointments are no longer linked to you. Such a complaint loses its replies, address note, internal notes, list of supporters and every attachment that is not public. If it is not public, it also loses its text, and its location is rounded to about a kilometre. A public complaint stays public, including anything you wrote about yourself in it, and you can no longer make it private. Conversations, answered or closed technical support tickets, and the copies of content in reviewed reports are deleted with their photos. So are the reasons that staff gave for cancelling an appointment, hiding content or suspending an account, unless the post is still hidden or the account is still suspended.',
          'Other data stays until you delete it or your account, except as described below.',
        ],
        describeRetention: monthCount =>
          monthCount === null
            ? 'No retention period applies until the governorate has chosen one.'
            : `The retention period is ${monthCount} months.`,
      },
      ...DELETION_EFFECT_SECTIONS.en,
      {
        heading: 'Your choices',
        paragraphs: [
          'In More, you can change your name, language and alerts, export your data, or delete your account. You can make a complaint private for as long as it is linked to you. For questions about your data, contact technical support in the app, or the governorate.',
        ],
      },
    ],
  },
};
