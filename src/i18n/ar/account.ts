import type { account as english } from '../en/account';
import type { ArabicTranslation } from '../translationTypes';

export const account: ArabicTranslation<typeof english> = {
  profile: 'الملف الشخصي',
  account: 'الحساب',
  language: 'اللغة',
  guestMessage: 'بتسجيل الدخول يمكنك تقديم الشكاوى وحجز المواعيد ومتابعتها.',
  signOut: 'تسجيل الخروج',
  signOutTitle: 'تسجيل الخروج؟',
  signOutMessage:
    'ستُحذف بياناتك المحفوظة من هذا الهاتف، ويبقى ما أرسلته في حسابك.',
  signOutOtherDevices: 'تسجيل الخروج من الأجهزة الأخرى',
  signOutOtherDevicesTitle: 'تسجيل الخروج من الأجهزة الأخرى؟',
  signOutOtherDevicesMessage:
    'يبقى حسابك مفتوحًا على هذا الهاتف، ويحتاج أي جهاز آخر إلى رمز تحقق جديد. وإن فقدت هاتفًا فيرجى إيقاف شريحته أيضًا.',
  signOutOtherDevicesConfirm: 'تسجيل خروج الأجهزة',
  otherDevicesSignedOut: 'تم تسجيل الخروج من أجهزتك الأخرى',
  sessionRevoked:
    'تم تسجيل خروج هذا الهاتف بطلب من جهاز آخر أو من مسؤول النظام.',
  unsentDraftWarning_zero: 'لا توجد مسودات.',
  unsentDraftWarning_one: 'ستُحذف مسودة واحدة لم تُرسل.',
  unsentDraftWarning_two: 'ستُحذف مسودتان لم تُرسلا.',
  unsentDraftWarning_few: 'ستُحذف {{count}} مسودات لم تُرسل.',
  unsentDraftWarning_many: 'ستُحذف {{count}} مسودة لم تُرسل.',
  unsentDraftWarning_other: 'ستُحذف {{count}} مسودة لم تُرسل.',
  version: 'جِوار، الإصدار {{version}}',
  editName: 'تغيير الاسم',
  alerts: 'تنبيهات الهاتف (تبقى كلها في الإشعارات)',
  topic: {
    serviceNotices: 'التنويهات الخدمية',
    complaints: 'تحديثات الشكاوى',
    outcomeSms: 'رسالة نصية إذا فاتني إشعار المعالجة أو الرفض',
    appointments: 'تنبيهات المواعيد',
    lostFound: 'تنبيهات المفقودات',
    supportTickets: 'ردود الدعم الفني',
  },
  help: 'المساعدة والمعلومات',
  privacy: 'سياسة الخصوصية',
  terms: 'شروط الاستخدام',
  delete: 'حذف الحساب',
  deleteTitle: 'حذف حسابك نهائيًا؟',
  deleteMessage:
    'يُحذف اسمك ورقمك وإعلاناتك ورسائلك وطلبات الدعم ومسوداتك وتأييداتك، وتُلغى مواعيدك القادمة. لا يمكن التراجع عن ذلك.',
  keptData:
    'تبقى شكاواك بنصوصها وصورها وردودها، وكذلك مواعيدك السابقة، دون أي ارتباط بك. وتُحذف منها مقاطع الفيديو والتسجيلات الصوتية ووصف العنوان. ويبقى أي إيقاف أو حظر ساريًا على رقمك مدة أقصاها 90 يومًا.',
  wasDeleted: 'تم حذف حسابك',
};
