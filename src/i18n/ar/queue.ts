import type { queue as english } from '../en/queue';
import type { ArabicTranslation } from '../translationTypes';

export const queue: ArabicTranslation<typeof english> = {
  view: {
    open: 'المفتوحة',
    mine: 'المسندة إليّ',
    unassigned: 'غير المسندة',
    urgent: 'العاجلة',
    overdue: 'المتأخرة',
    unanswered: 'بانتظار الرد',
  },
  emptyTitle: 'لا توجد شكاوى هنا',
  emptyMessage: {
    open: 'لا توجد شكاوى مفتوحة، وتظهر الجديدة فور ورودها.',
    mine: 'لا توجد شكاوى مفتوحة مسندة إليك. يمكنك تولّي شكوى من «غير المسندة».',
    unassigned: 'كل الشكاوى المفتوحة مسندة إلى موظفين.',
    urgent: 'لا توجد شكاوى مفتوحة عاجلة.',
    overdue: 'لم تتجاوز أي شكوى مفتوحة موعدها.',
    unanswered: 'تم الرد على كل رسائل مقدّمي الشكاوى.',
  },
  filters: 'التصفية والترتيب',
  filtersWithCount: 'التصفية والترتيب، المفعّل: {{filterCount}}',
  sortTitle: 'الترتيب',
  sort: {
    priority: 'الأكثر تأييدًا أولًا',
    newest: 'الأحدث أولًا',
    dueDate: 'الأقرب موعدًا أولًا',
    lastUpdate: 'الأطول انتظارًا أولًا',
  },
  filterTitle: 'التصفية حسب',
  assignee: 'الموظف المكلّف',
  anyStatus: 'كل الحالات',
  anyOpenStatus: 'كل الحالات المفتوحة',
  showResults: 'عرض الشكاوى',
  urgentLink: 'عاجلة: {{urgentCount}}',
  allDepartments: 'كل الجهات',
  mark: {
    urgent: 'عاجلة',
    escalated: 'مصعّدة',
    assignee: 'مسندة إلى {{name}}',
  },
  dueOn: 'الموعد {{date}}',
  overdueSince: 'متأخرة · {{date}}',
  duplicate: 'مكررة',
  search: 'البحث في الشكاوى',
  searchLabel: 'كلمات أو رقم مرجعي',
  searchHint:
    'يمكن البحث بكلمات من الموضوع أو الوصف، أو بالأرقام الأخيرة من الرقم المرجعي.',
  searchEmpty:
    'لا توجد شكوى مطابقة ضمن صلاحياتك. يرجى تقليل الكلمات أو التحقق من الرقم.',
  map: 'الخريطة',
  mapLabel: 'خريطة شكاوى هذه القائمة',
  mapTruncated:
    'تعرض الخريطة أول {{maxCount}} شكوى من القائمة. يرجى التصفية لعرض البقية.',
  mapEmpty: 'لا توجد شكاوى في هذه القائمة.',
  select: 'تحديد',
  selectAll: 'تحديد الكل',
  endSelection: 'إلغاء التحديد',
  selectedCount: 'المحدد: {{selectedCount}}',
  selectionLimit:
    'حُدِّدت أول {{maxCount}} شكوى من القائمة. يرجى التصفية لتحديد البقية.',
  action: {
    receive: 'استلام',
    assign: 'إسناد',
    reply: 'رد',
    resolve: 'معالجة',
  },
  unavailable: {
    receive: 'ليس بينها شكوى جديدة.',
    assign: 'ليس بينها شكوى مفتوحة.',
    reply: 'كل الشكاوى المحددة مغلقة.',
    resolve: 'ليس بينها شكوى مفتوحة.',
  },
  // Genitive forms, because each use follows a verbal noun or a preposition.
  complaintCount_zero: '{{count}} شكوى',
  complaintCount_one: 'شكوى واحدة',
  complaintCount_two: 'شكويين',
  complaintCount_few: '{{count}} شكاوى',
  complaintCount_many: '{{count}} شكوى',
  complaintCount_other: '{{count}} شكوى',
  actionTitle: {
    receive: 'استلام {{complaints}}',
    assign: 'إسناد {{complaints}}',
    reply: 'الرد على {{complaints}}',
    resolve: 'إتمام معالجة {{complaints}}',
  },
  actionResult: {
    receive: 'تم استلام {{complaints}}',
    assign: 'تم إسناد {{complaints}}',
    unassign: 'تم إلغاء إسناد {{complaints}}',
    reply: 'تم الرد على {{complaints}}',
    resolve: 'تمت معالجة {{complaints}}',
  },
  ownersNotified: 'يصل إشعار إلى مقدّم كل شكوى.',
  receiveSkipped:
    'يصل إشعار إلى مقدّم كل شكوى. بقية الشكاوى المحددة ليست جديدة، وتبقى كما هي.',
  noteIsPrivate:
    'يصل إشعار إلى مقدّم كل شكوى، ولا تظهر الملاحظة إلا له وللموظفين.',
  noteIsPublic:
    'يصل إشعار إلى مقدّم كل شكوى، وتظهر الملاحظة للجميع في {{complaints}}.',
  progress: 'تم {{processedCount}} من {{totalCount}}',
  unconfirmedBatch: 'ربما تم بعضها، ولن يتكرر عند إعادة المحاولة.',
  refusedTitle: 'لم يُنفَّذ الإجراء على {{complaints}}',
  refusedText: 'نصّك، لنسخه',
};
