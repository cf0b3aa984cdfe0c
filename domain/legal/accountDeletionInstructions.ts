import type { Language } from '../language';
import type { LegalDocument, LegalSection } from './legalDocument';

/** Also part of the privacy policy. */
export const DELETION_EFFECT_SECTIONS: Record<Language, LegalSection[]> = {
  ar: [
    {
      heading: 'ما يُحذف مع حسابك',
      paragraphs: [
        'يُحذف اسمك ورقم هاتفك وإشعاراتك، وإعلاناتك في المفقودات ورسائلك وتذاكر الدعم الفني مع صورها، وقائمة من حظرتهم.',
        'تُحذف من شكاواك التسجيلات الصوتية ومقاطع الفيديو وملاحظات العنوان. وتُلغى مواعيدك القادمة، ويُزال تأييدك لشكاوى الآخرين. وتُحذف الأسباب التي كتبها الموظفون لإلغاء مواعيدك أو إخفاء محتوى لك أو إيقاف حسابك.',
      ],
    },
    {
      heading: 'ما يبقى بعد حذف حسابك',
      paragraphs: [
        'تبقى شكاواك بنصها وموقعها وصورها وردودها وملاحظاتها الداخلية ضمن سجلات المحافظة دون ربطها بك، لتتمكن الجهة المختصة من إكمال معالجتها. وتبقى الشكوى العامة وموقعها على الخريطة ظاهرين للجميع، ما لم تختر جعل شكاواك خاصة عند حذف الحساب. لا يزيل حذف الحساب ما كتبته فيها عن نفسك أو كتبه الموظفون عنك. وتسري عليها مدة الحفظ إن حدّدتها المحافظة.',
        'تبقى مواعيدك السابقة وبلاغاتك عن المحتوى المخالف دون اسمك أو رقم هاتفك. ويبقى معرّف داخلي لحسابك، دون اسم أو رقم هاتف، في سجلات مثل سجل إجراءات الموظفين ومحادثات الآخرين. وإن كنت موظفًا بقي اسمك مع إجراءاتك في سجل الإجراءات. لا تُحذف هذه السجلات تلقائيًا.',
        'لمنع إساءة الاستخدام، نحتفظ بنسخة مرمّزة من رقم هاتفك مع ما على حسابك من قيود: إيقافه إن كان موقوفًا، وحظر الآخرين لك، وما استهلكته من حدود الاستخدام اليومية. تسري هذه القيود على أي حساب جديد بالرقم نفسه مدة لا تتجاوز 90 يومًا من الحذف، ثم تُحذف.',
        'إذا كان هناك بلاغ لم يُراجَع بعد عن محتوى كتبته، يبقى فيه النص المُبلَّغ عنه، دون اسمك أو رقم هاتفك، إلى أن يراجعه مسؤول النظام.',
        'قد تبقى البيانات المحذوفة في النسخ الاحتياطية إلى أن تنتهي مدة حفظها.',
      ],
    },
  ],
  en: [
    {
      heading: 'What is deleted with your account',
      paragraphs: [
        'Your name, mobile number and notifications are deleted, as are your lost and found posts, messages and technical support tickets with their photos, and the list of people you blocked.',
        'Voice recordings, videos and address notes are deleted from your complaints. Your upcoming appointments are cancelled, and your support for other people’s complaints is removed. The reasons that staff gave for cancelling your appointments, hiding your content or suspending your account are deleted.',
      ],
    },
    {
      heading: 'What is kept after you delete your account',
      paragraphs: [
        'Your complaints stay in the governorate’s records with their text, location, photos, replies and the department’s internal notes, no longer linked to you, so that the department can finish its work. A public complaint and its pin stay public, unless you choose to make your complaints private when you delete the account. Deleting the account does not remove anything that you or staff wrote about you in them. The retention period, if the governorate has chosen one, still applies to them.',
        'Your past appointments and your reports of abusive content are kept without your name or number. An internal identifier of your account, with no name or number, stays in records such as the log of staff actions and other people’s conversations. If you were a staff member, that log keeps your name with your actions. These records are not deleted automatically.',
        'To prevent misuse, we keep a one-way hash of your number with any restrictions on your account: an active suspension, other people’s blocks against you, and what you have used of the daily limits. They apply to a new account with the same number for at most 90 days after the deletion, and are then deleted.',
        'If a report about something you wrote is still open, it keeps the reported text, without your name or number, until an administrator has reviewed it.',
        'Deleted data can remain in backups until those backups expire.',
      ],
    },
  ],
};

export const ACCOUNT_DELETION_INSTRUCTIONS: Record<Language, LegalDocument> = {
  ar: {
    title: 'حذف حسابك في جوار',
    sections: [
      {
        heading: 'من التطبيق',
        paragraphs: [
          'سجّل الدخول، وافتح «المزيد»، واختر «حذف الحساب»، ثم أكّد. يُغلق حسابك فورًا، ويبدأ حذف بياناتك مباشرة.',
          'لا يمكن التراجع عن الحذف. إذا سجّلت الدخول بالرقم نفسه لاحقًا فستبدأ بحساب جديد فارغ.',
        ],
      },
      {
        heading: 'دون التطبيق',
        paragraphs: [
          'تواصل مع المحافظة واطلب حذف حسابك في جوار، واذكر رقم الهاتف النقال الذي تسجّل به الدخول. سيُطلب منك إثبات أن الرقم لك.',
        ],
      },
      ...DELETION_EFFECT_SECTIONS.ar,
    ],
  },
  en: {
    title: 'Deleting your Jiwar account',
    sections: [
      {
        heading: 'In the app',
        paragraphs: [
          'Sign in, open More, choose Delete account and confirm. Your account closes at once, and the deletion of your data starts straight away.',
          'This cannot be undone. If you sign in with the same number later, you start with a new, empty account.',
        ],
      },
      {
        heading: 'Without the app',
        paragraphs: [
          'Contact the governorate, ask for your Jiwar account to be deleted, and give the mobile number that you sign in with. You will be asked to show that the number is yours.',
        ],
      },
      ...DELETION_EFFECT_SECTIONS.en,
    ],
  },
};
