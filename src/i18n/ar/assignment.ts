import type { assignment as english } from '../en/assignment';
import type { ArabicTranslation } from '../translationTypes';

export const assignment: ArabicTranslation<typeof english> = {
  assignTo: 'إسناد إلى',
  self: '{{name}} (أنت)',
  nobody: 'دون إسناد',
  unnamedOfficer: 'أحد الموظفين',
  unassigned: 'غير مسندة',
  assignedTo: 'مسندة إلى {{name}}',
  assignedToYou: 'مسندة إليك',
  take: 'تولّي الشكوى',
  assign: 'إسناد',
  reassign: 'تغيير الإسناد',
  urgent: 'عاجلة',
  event: {
    assigned: 'أُسندت إلى {{name}}',
    taken: 'أصبحت في عهدة {{name}}',
    unassigned: 'أُلغي إسنادها إلى {{name}}',
    urgency_set: 'صُنّفت عاجلة',
    urgency_cleared: 'لم تعد عاجلة',
    linked: 'رُبطت بشكوى رئيسية',
    unlinked: 'أُلغي ربطها',
  },
  dueDateMovedByClosure:
    'تغيّر التاريخ المتوقع إلى {{date}} بعد تعديل أيام إغلاق المكاتب',
  unstaffedWarning:
    'لا يوجد موظف مختص لدى «{{department}}»، فلن يعمل أحد على هذه الشكوى حتى يُضاف موظف. سيُبلَّغ مسؤولو النظام بذلك.',
  transferAnyway: 'الإحالة رغم ذلك',
  supervisor: 'المشرف',
  supervisorHint:
    'يطّلع على حجم عمل كل زميل، وتصله رسالة نصية بالشكاوى العاجلة.',
  coverage: 'نطاق التغطية',
  coverageHint: 'يُنبَّه الموظف إلى الشكاوى العاجلة في هذا النطاق.',
  releaseNotice:
    'ستعود الشكاوى المسندة إلى هذا الموظف إلى قائمة «{{department}}» دون إسناد.',
  team: 'توزيع العمل',
  view: { open: 'مفتوحة', unassigned: 'غير مسندة', overdue: 'متأخرة' },
  noColleagues: 'يمكن لمسؤول النظام إضافة موظفين إلى جهتك.',
  countLabel: '{{name}}، شكاوى {{view}}: {{number}}',
  supervisorsOnlyTitle: 'للمشرفين فقط',
  supervisorsOnlyMessage: 'يمكن لمسؤول النظام منحك صفة المشرف.',
  refusals: {
    'department-unstaffed': 'لم تتم الإحالة: لا يوجد موظف مختص لدى هذه الجهة.',
    'invalid-assignee':
      'لا يمكن إسناد الشكوى إلى هذا الموظف. يرجى اختيار زميل آخر.',
    'already-assigned': 'تولّى أحد الزملاء هذه الشكوى للتو.',
  },
};
