import type { staff as english } from '../en/staff';
import type { ArabicTranslation } from '../translationTypes';

export const staff: ArabicTranslation<typeof english> = {
  title: 'الموظفون والحسابات',
  group: {
    officer: 'الموظفون',
    admin: 'المسؤولون',
    suspended: 'الموقوفون',
  },
  role: {
    citizen: 'مستخدم',
    officer: 'الموظف المختص',
    admin: 'مسؤول النظام',
  },
  roleLabel: 'الصلاحية',
  add: 'إضافة موظف',
  changeRole: 'تعديل أو نقل',
  currentRole: 'الصلاحية الحالية: {{role}}',
  noAccount: 'لا يوجد حساب بهذا الرقم بعد',
  accountDeleted: 'تم حذف هذا الحساب.',
  confirmTitle: 'هل هذا هو الشخص المقصود؟',
  officerGrant:
    'سيُمنح هذا الحساب صلاحية موظف في {{department}}، مع الاطلاع على كل شكاواها ومواعيدها.',
  adminGrant:
    'سيُمنح هذا الحساب صلاحية مسؤول النظام، مع الاطلاع على كل الشكاوى والحسابات وتغيير الصلاحيات والإعدادات.',
  demotion: 'سيفقد هذا الحساب صلاحية مسؤول النظام.',
  confirmRole: 'منح الصلاحية',
  revoke: 'سحب الصلاحية',
  revokeTitle: 'سحب الصلاحية؟',
  revokeMessage:
    'تُسحب صلاحيات الموظف فورًا، ويبقى له حساب عادي، ويُلغى إسناد شكاواه. وإذا مُنح صلاحية لاحقًا فعليه تسجيل الدخول من جديد.',
  signOutDevices: 'تسجيل الخروج من الأجهزة',
  signOutDevicesTitle: 'تسجيل الخروج من كل الأجهزة؟',
  signOutDevicesMessage:
    'ينتهي دخول كل الأجهزة فورًا، ويلزم رمز تحقق جديد للدخول. إذا فُقد الهاتف فيجب إيقاف شريحته أيضًا.',
  devicesSignedOut: 'تم تسجيل الخروج من كل أجهزة هذا الحساب',
  liftSuspension: 'رفع الإيقاف',
  notSignedIn: 'لم يسجّل الدخول بعد',
  phoneHint: 'يُضاف الموظف برقم هاتفه النقال، ولو لم يسجّل الدخول من قبل.',
  searchPlaceholder: 'الاسم أو الهاتف أو الجهة',
  noMatchesMessage: 'يمكن البحث بكلمات أقل أو في تبويب آخر.',
  emptyTitle: 'لا توجد حسابات',
  noSuspendedMessage: 'تظهر هنا الحسابات الموقوفة.',
  refusals: {
    'department-required': 'يرجى اختيار جهة الموظف',
    'last-admin':
      'هذا مسؤول النظام الوحيد الذي سجّل الدخول. يلزم إضافة مسؤول آخر وانتظار أول دخول له.',
  },
};
