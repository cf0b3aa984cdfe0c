import type { duplicates as english } from '../en/duplicates';
import type { ArabicTranslation } from '../translationTypes';

export const duplicates: ArabicTranslation<typeof english> = {
  similarTitle: 'شكاوى مشابهة قريبة',
  similarHint:
    'شكاوى مفتوحة من التصنيف نفسه ضمن {{radius}} م. يمكن ربط ما يخص المشكلة نفسها.',
  distance: '{{metres}} م',
  open: 'فتح الشكوى {{refNo}}',
  moreNearby: 'قد توجد شكاوى قريبة أخرى، وتظهر بعد ربط هذه الشكاوى.',
  selectAll: 'تحديد الكل',
  clearSelection: 'إلغاء التحديد',
  showAll: 'عرض الكل ({{total}})',
  link_zero: 'ربط كشكوى مكررة',
  link_one: 'ربط كشكوى مكررة',
  link_two: 'ربط شكويين مكررتين',
  link_few: 'ربط {{count}} شكاوى مكررة',
  link_many: 'ربط {{count}} شكوى مكررة',
  link_other: 'ربط {{count}} شكوى مكررة',
  linkEffect:
    'تبقى {{refNo}} وحدها في قائمة العمل، وتتبع البقية حالتها، ويُشعَر أصحابها بكل تغيير.',
  linked: 'تم الربط بالشكوى {{refNo}}',
  groupTitle: 'الشكاوى المرتبطة',
  duplicateCount_zero: 'لا شكاوى مرتبطة',
  duplicateCount_one: 'شكوى مرتبطة واحدة',
  duplicateCount_two: 'شكويان مرتبطتان',
  duplicateCount_few: '{{count}} شكاوى مرتبطة',
  duplicateCount_many: '{{count}} شكوى مرتبطة',
  duplicateCount_other: '{{count}} شكوى مرتبطة',
  primaryHint: 'تتبع هذه الشكوى، ولا يرى كل مقدّم إلا شكواه.',
  emptyGroupTitle: 'لا توجد شكاوى مرتبطة',
  emptyGroupMessage: 'أُلغي ربطها، أو أصبحت تتبع شكوى أخرى.',
  duplicateTitle: 'مرتبطة كشكوى مكررة',
  duplicateHint:
    'تتبع الشكوى الرئيسية ولا تظهر في قائمة العمل. إنهاء معالجتها أو رفضها أو إحالتها من هنا يخصّها وحدها ويلغي ربطها.',
  endedDuplicateHint: 'جرى التعامل معها ضمن الشكوى الرئيسية.',
  awaitingAnswer: 'بانتظار الرد',
  unlink: 'إلغاء الربط',
  unlinkTitle: 'إلغاء ربط الشكوى {{refNo}}؟',
  unlinkMessage: 'تعود إلى قائمة العمل، ولا تتبع الشكوى الرئيسية بعد ذلك.',
  unlinked: 'عادت الشكوى {{refNo}} إلى قائمة العمل',
  share_zero: 'المشاركة مع الشكاوى المرتبطة',
  share_one: 'المشاركة مع الشكوى المرتبطة',
  share_two: 'المشاركة مع الشكويين المرتبطتين',
  share_few: 'المشاركة مع {{count}} شكاوى مرتبطة',
  share_many: 'المشاركة مع {{count}} شكوى مرتبطة',
  share_other: 'المشاركة مع {{count}} شكوى مرتبطة',
  publicDuplicates_zero:
    'ليس بين الشكاوى المرتبطة شكوى عامة، فلن يرى الملاحظة والصورة إلا أصحابها والموظفون.',
  publicDuplicates_one:
    'بين الشكاوى المرتبطة شكوى عامة، لذا سيرى الجميع الملاحظة والصورة.',
  publicDuplicates_two:
    'بين الشكاوى المرتبطة شكويان عامتان، لذا سيرى الجميع الملاحظة والصورة.',
  publicDuplicates_few:
    'بين الشكاوى المرتبطة {{count}} شكاوى عامة، لذا سيرى الجميع الملاحظة والصورة.',
  publicDuplicates_many:
    'بين الشكاوى المرتبطة {{count}} شكوى عامة، لذا سيرى الجميع الملاحظة والصورة.',
  publicDuplicates_other:
    'بين الشكاوى المرتبطة {{count}} شكوى عامة، لذا سيرى الجميع الملاحظة والصورة.',
  noPublicDuplicates:
    'ليس بين الشكاوى المرتبطة شكوى عامة، فلن يرى الملاحظة والصورة إلا أصحابها والموظفون.',
  unknownPublicDuplicates:
    'إن كانت بين الشكاوى المرتبطة شكوى عامة فسيرى الجميع الملاحظة والصورة.',
  shared: {
    reply:
      'سيرى أصحابها هذا الرد أيضًا، فيرجى عدم ذكر ما يخص مقدّم هذه الشكوى. ولا يظهر الرد للجمهور.',
    resolution:
      'سيرى أصحابها الملاحظة والصورة أيضًا، فيرجى عدم ذكر ما يخص مقدّم هذه الشكوى.',
  },
  unshared: {
    reply: 'لن يرى أصحابها هذا الرد، ولا يظهر للجمهور.',
    resolution: 'تنتهي معالجتها أيضًا ويُشعَر أصحابها، دون الملاحظة والصورة.',
  },
  rejectionScope: 'ما الشكاوى التي يشملها الرفض؟',
  rejectionScopeRequired: 'يرجى اختيار الشكاوى التي يشملها الرفض',
  rejectOne: 'هذه الشكوى فقط',
  rejectAll: 'الكل ({{total}})',
  rejectionEffect: {
    one: 'تبقى الشكاوى المرتبطة مفتوحة، وتحل أقدمها محلها في قائمة العمل.',
    all: 'سيرى جميع أصحابها السبب. ولا يمكن رفض شكوى قيد المعالجة، فتعود إلى قائمة العمل.',
  },
  transferGroup_zero: 'لا شكاوى مرتبطة تُحال معها.',
  transferGroup_one: 'تُحال معها الشكوى المرتبطة، ويُشعَر صاحبها دون ذكر السبب.',
  transferGroup_two:
    'تُحال معها الشكويان المرتبطتان، ويُشعَر صاحباهما دون ذكر السبب.',
  transferGroup_few:
    'تُحال معها {{count}} شكاوى مرتبطة، ويُشعَر أصحابها دون ذكر السبب.',
  transferGroup_many:
    'تُحال معها {{count}} شكوى مرتبطة، ويُشعَر أصحابها دون ذكر السبب.',
  transferGroup_other:
    'تُحال معها {{count}} شكوى مرتبطة، ويُشعَر أصحابها دون ذكر السبب.',
  refusals: {
    'complaint-already-linked':
      'رُبطت إحدى الشكاوى بشكوى أخرى للتو. يرجى مراجعتها وإعادة المحاولة.',
    'groups-too-large':
      'يرتبط بالشكاوى المحددة أكثر من 100 شكوى. يرجى تحديد عدد أقل.',
    'group-update-pending':
      'ما زال تحديث بعض الشكاوى المرتبطة جاريًا. يرجى إعادة المحاولة بعد قليل.',
  },
};
