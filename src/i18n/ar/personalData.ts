import type { personalData as english } from '../en/personalData';
import type { ArabicTranslation } from '../translationTypes';

export const personalData: ArabicTranslation<typeof english> = {
  retentionTitle: 'مدة حفظ البيانات',
  retentionTask: 'اختيار مدة حفظ البيانات الشخصية',
  settingsRequired: 'يلزم إدخال إعدادات المحافظة أولًا.',
  notChosen: 'لم تُحدَّد مدة بعد، فلا يُمحى شيء.',
  period: 'مدة الحفظ',
  monthCount_zero: '{{count}} شهر',
  monthCount_one: 'شهر واحد',
  monthCount_two: 'شهران',
  monthCount_few: '{{count}} أشهر',
  monthCount_many: '{{count}} شهرًا',
  monthCount_other: '{{count}} شهر',
  yearCount_zero: '{{count}} سنة',
  yearCount_one: 'سنة واحدة',
  yearCount_two: 'سنتان',
  yearCount_few: '{{count}} سنوات',
  yearCount_many: '{{count}} سنة',
  yearCount_other: '{{count}} سنة',
  effectsHeading: 'بعد انقضاء المدة',
  anonymised:
    'تُفصل الشكاوى المنتهية والمواعيد السابقة عن أصحابها، وتُحذف الردود والملاحظات والمرفقات غير العامة. ويُحذف من الشكوى غير العامة نصها وموقعها الدقيق أيضًا.',
  deleted:
    'تُحذف المحادثات وطلبات الدعم المُجاب عنها أو المغلقة ومحتوى البلاغات المغلقة وأسباب الإخفاء والإيقاف في السجل، وتُحسب مدتها من آخر نشاط فيها.',
  kept: 'تبقى الإحصاءات ونصوص الشكاوى العامة ومواقعها وصورها كما هي.',
  anonymisedPublicComplaint:
    'انقضت مدة الحفظ، فمُحيت بيانات مقدّم الشكوى والردود والملاحظات والمرفقات غير العامة.',
  anonymisedPrivateComplaint:
    'انقضت مدة الحفظ، فمُحيت بيانات مقدّم الشكوى ونصها وردودها وملاحظاتها ومرفقاتها. الموقع على الخريطة تقريبي.',
  confirmTitle: 'اعتماد مدة الحفظ؟',
  confirmMessage:
    'يبدأ المحو خلال يوم، ولا يمكن التراجع عنه. هذه السجلات تجاوزت المدة:',
  noExpiredMessage:
    'لم يتجاوز أي سجل هذه المدة بعد. يُمحى كل سجل عند بلوغها، ولا يمكن استعادته.',
  confirm: 'بدء المحو',
  expiredCount: {
    complaints: 'شكاوى تُفصل عن أصحابها',
    appointments: 'مواعيد تُفصل عن أصحابها',
    threads: 'محادثات تُحذف',
    supportTickets: 'طلبات دعم تُحذف',
    moderationCases: 'بلاغات يُحذف محتواها',
    auditLog: 'إجراءات يُحذف سببها من السجل',
  },
  export: 'تصدير بياناتي',
  exportMessage:
    'يضم الملف بيانات حسابك وشكاواك ومواعيدك وإعلاناتك وطلبات الدعم والرسائل التي كتبتها. وفيه قائمة بصورك وتسجيلاتك دون ملفاتها.',
  exportWarning: 'في الملف رقمك ومواقعك، فيُرجى حفظه في مكان خاص.',
  exportConfirm: 'إنشاء الملف',
  staysPublic:
    'تبقى شكاواك العامة ظاهرة للجميع بنصوصها وصورها ومواقعها على الخريطة، ولا يمكن تغيير ذلك بعد الحذف.',
  becomesPrivate: 'ستُزال شكاواك العامة ومواقعها من القائمة العامة والخريطة.',
  makePrivate: 'جعل شكاواي العامة خاصة',
};
