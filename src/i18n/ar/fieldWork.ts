import type { fieldWork as english } from '../en/fieldWork';
import type { ArabicTranslation } from '../translationTypes';

export const fieldWork: ArabicTranslation<typeof english> = {
  correctCategory: 'تصحيح التصنيف',
  correctCategoryHint:
    'يظهر التغيير لمقدّم الشكوى، والتصنيف العاجل يجعل الشكوى عاجلة.',
  correctPin: 'تصحيح الموقع',
  correctPinHint: 'يظهر لمقدّم الشكوى أن الموقع قد صُحّح.',
  categoryCorrected: 'تم تصحيح التصنيف',
  pinCorrected: 'تم تصحيح الموقع',
  categoryAndPinCorrected: 'تم تصحيح التصنيف والموقع',
  newCategory: 'التصنيف الجديد: {{name}}',
  previousCategory: 'التصنيف السابق: {{name}}',
  previousPin: 'الموقع السابق: {{coordinates}}',
  reviseDueDate: 'تعديل التاريخ المتوقع',
  revisedDueDate: 'التاريخ المتوقع الجديد',
  currentDueDate: 'التاريخ الحالي {{date}}. تعتمد الإحصاءات التاريخ الأول.',
  revisionReasonHint: 'يظهر التاريخ الجديد وهذا السبب لمقدّم الشكوى.',
  dueDateRevised: 'تغيّر التاريخ المتوقع إلى {{date}}',
  setUrgent: 'تحديد كعاجلة',
  setUrgentMessage:
    'يُنبَّه الموظفون المختصون بموقعها والمشرفون، وقد يُقدَّم تاريخها المتوقع.',
  clearUrgent: 'إلغاء صفة الاستعجال',
  clearUrgentMessage: 'تخرج الشكوى من قائمة الشكاوى العاجلة.',
  shareSummary: 'مشاركة ملخص المهمة',
  urgentJob: 'عاجلة',
  callOwner: 'الاتصال بمقدّم الشكوى',
  callOwnerMessage:
    'سمح مقدّم الشكوى بالاتصال به بشأنها، ويُسجَّل اطلاعك على رقمه في سجل التدقيق.',
  call: 'اتصال',
  useTemplate: 'استخدام قالب',
  searchTemplates: 'بحث في القوالب',
  addTemplate: 'قالب جديد',
  editTemplate: 'تعديل القالب',
  deleteTemplateTitle: 'حذف هذا القالب؟',
  templateText: 'نص القالب',
  templateHint: 'يمكن لجميع موظفي جهتك استخدامه.',
  saveResolution: 'حفظ للإرسال لاحقًا',
  resolutionSaved: 'تم الحفظ دون إرسال',
  resolutionOffline:
    'لا يوجد اتصال. تبقى الملاحظة والصورة على هذا الهاتف إلى حين إرسالهما.',
  resolutionUnsent: 'تقرير المعالجة محفوظ على هذا الهاتف ولم يُرسل بعد.',
  resolutionUnconfirmed:
    'لم يتأكد وصول تقرير المعالجة. وهو محفوظ على هذا الهاتف، وإعادة إرساله لا تكرّره.',
  resolutionObsolete:
    'لم يعد بإمكانك إنهاء معالجة هذه الشكوى، ويبقى تقريرك على هذا الهاتف إلى حين حذفه.',
  resolutionNotStored:
    'تعذّر حفظ تقرير المعالجة على الهاتف، وسيُفقد عند إغلاق التطبيق. يرجى إخلاء بعض مساحة التخزين.',
  reviewResolution: 'مراجعة وإرسال',
  discardResolution: 'حذف',
  discardResolutionTitle: 'حذف تقرير المعالجة؟',
  discardResolutionMessage: 'ستُحذف ملاحظته وصورته من هذا الهاتف.',
  discardUnconfirmedMessage:
    'ستُحذف ملاحظته وصورته من هذا الهاتف. وإن كان قد وصل فلن تتغيّر حالة الشكوى.',
  hasPhoto: 'مع صورة',
  unsentResolutions: 'تقارير معالجة لم تُرسل',
  unsentResolutionCount_zero: 'لا تقارير معالجة بانتظار إرسالك',
  unsentResolutionCount_one: 'تقرير معالجة واحد بانتظار إرسالك',
  unsentResolutionCount_two: 'تقريرا معالجة بانتظار إرسالك',
  unsentResolutionCount_few: '{{count}} تقارير معالجة بانتظار إرسالك',
  unsentResolutionCount_many: '{{count}} تقرير معالجة بانتظار إرسالك',
  unsentResolutionCount_other: '{{count}} تقرير معالجة بانتظار إرسالك',
  unsentResolutionWarning_zero: 'لا توجد تقارير معالجة غير مرسلة.',
  unsentResolutionWarning_one: 'سيُحذف من هذا الهاتف تقرير معالجة لم يُرسل.',
  unsentResolutionWarning_two: 'سيُحذف من هذا الهاتف تقريرا معالجة لم يُرسلا.',
  unsentResolutionWarning_few:
    'ستُحذف من هذا الهاتف {{count}} تقارير معالجة لم تُرسل.',
  unsentResolutionWarning_many:
    'سيُحذف من هذا الهاتف {{count}} تقرير معالجة لم يُرسل.',
  unsentResolutionWarning_other:
    'سيُحذف من هذا الهاتف {{count}} تقرير معالجة لم يُرسل.',
  refusals: {
    'call-not-allowed': 'لم يسمح مقدّم الشكوى بالاتصال به بشأنها.',
    'invalid-due-date': 'يرجى اختيار تاريخ بين اليوم وسنة من الآن.',
    'same-due-date': 'هذا هو التاريخ المتوقع الحالي. يرجى اختيار غيره.',
  },
};
