import type { settings as english } from '../en/settings';
import type { ArabicTranslation } from '../translationTypes';

export const settings: ArabicTranslation<typeof english> = {
  title: 'الإعدادات',
  governorate: 'المحافظة',
  timeZone: 'المنطقة الزمنية',
  timeZoneHint: 'بصيغة IANA: القارة ثم شرطة مائلة ثم المدينة، بالإنجليزية.',
  workingDays: 'أيام العمل',
  workingDaysHint: 'تُحسب مدة المعالجة بهذه الأيام.',
  serviceArea: 'نطاق الخدمة',
  boundary: 'الحدود (GeoJSON)',
  boundaryHint:
    'تُلصق كما يصدّرها برنامج الخرائط، بحد أقصى 5000 نقطة و500 ألف حرف.',
  centerHint: 'بالنقر على الخريطة يُحدَّد المركز الذي تُفتح عنده الخرائط.',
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
  defect: {
    malformed: 'النص ليس بصيغة GeoJSON صحيحة. يرجى التأكد من لصقه كاملًا.',
    'no-polygon':
      'لا يحتوي النص على مساحة. يلزم تصدير الحدود بنوع Polygon أو MultiPolygon.',
    projected: 'الإحداثيات مُسقطة. يلزم تصديرها بخطوط الطول والعرض (EPSG:4326).',
    'too-large':
      'الحدود أكبر من المسموح. يلزم تبسيطها إلى 5000 نقطة و500 ألف حرف أو أقل.',
    'center-outside':
      'المركز خارج الحدود. يرجى نقله إلى داخلها والتأكد من عدم تبديل خطي الطول والعرض.',
  },
  refusals: {
    'invalid-service-area': 'نطاق الخدمة غير صحيح.',
    'invalid-time-zone': 'اسم المنطقة الزمنية غير صحيح',
    'invalid-phone-region': 'يرجى إدخال رمز دولة من حرفين',
  },
};
