import type { settings as english } from '../en/settings';
import type { ArabicTranslation } from '../translationTypes';

export const settings: ArabicTranslation<typeof english> = {
  title: 'الإعدادات',
  governorate: 'المحافظة',
  timeZone: 'المنطقة الزمنية',
  timeZoneHint: 'لا يمكن تغييرها مع وجود مواعيد محجوزة.',
  timeZoneLocked: 'مقفلة حتى تنتهي المواعيد المحجوزة أو تُلغى.',
  workingDays: 'أيام العمل',
  workingDaysHint: 'تُحسب مدة المعالجة بهذه الأيام.',
  serviceArea: 'نطاق الخدمة',
  centerHint: 'بالنقر على الخريطة يُحدَّد المركز الذي تُفتح عنده الخرائط.',
  centerOutside: 'يجب أن يقع المركز داخل الحدود. يمكن نقله بالنقر على الخريطة.',
  latitude: 'خط عرض المركز',
  longitude: 'خط طول المركز',
  contact: 'بيانات التواصل',
  contactPhone: 'رقم التواصل',
  contactEmail: 'البريد الإلكتروني (اختياري)',
  emergencyPhone: 'رقم الطوارئ',
  signIn: 'رسائل تسجيل الدخول',
  phoneRegion: 'رمز الدولة',
  phoneRegionHint:
    'حرفان بالإنجليزية (ISO 3166). تُنسب إليها الأرقام المكتوبة دون علامة +.',
  domesticBudget: 'حد الرسائل اليومي للأرقام المحلية',
  foreignBudget: 'حد الرسائل اليومي للأرقام الدولية',
  reservedBudget: 'الاحتياطي اليومي للأجهزة المعروفة',
  reservedBudgetHint:
    'عند بلوغ أحد الحدّين أعلاه، تُرسل الرموز من هذا الاحتياطي إلى الهواتف التي سبق الدخول منها.',
  addressLimit: 'حد الرموز في الساعة لعنوان الإنترنت الواحد',
  addressLimitHint:
    'يُفضّل إبقاؤه مرتفعًا، لأن هواتف كثيرة تشترك في عنوان واحد على شبكات الاتصالات.',
  otherMessages: 'الرسائل النصية الأخرى',
  queuedBudget: 'الحد اليومي للرسائل الأخرى',
  queuedBudgetHint:
    'مثل رسائل إلغاء المواعيد. ما يزيد على الحد يُرسل في اليوم التالي.',
  refusals: {
    'invalid-service-area': 'نطاق الخدمة غير صحيح.',
    'invalid-time-zone': 'يرجى اختيار منطقة زمنية من القائمة',
    'has-future-bookings':
      'توجد مواعيد محجوزة بالتوقيت الحالي، وتغييره يتيح حجز أوقاتها مرتين. يمكن تغييره بعد انتهائها أو إلغائها.',
    'invalid-phone-region': 'يرجى إدخال رمز دولة من حرفين',
  },
};
