import type { wizard as english } from '../en/wizard';
import type { ArabicTranslation } from '../translationTypes';

export const wizard: ArabicTranslation<typeof english> = {
  saveAndClose: 'حفظ المسودة والإغلاق',
  draftSaved: 'حُفظت المسودة في «شكاواي»',
  storageFailure:
    'تعذّر حفظ المسودة على الهاتف. يرجى تفريغ مساحة وإبقاء التطبيق مفتوحًا حتى تُرسل.',
  departmentHeading: 'ما الجهة المختصة؟',
  categoryHeading: 'ما نوع المشكلة؟',
  changeDepartment: 'تغيير الجهة',
  emergency: 'للحالات الطارئة: الاتصال على {{phone}}',
  detailsHeading: 'ما المشكلة؟',
  titlePlaceholder: 'حفرة عميقة قرب المدرسة',
  descriptionHint: 'ماذا لاحظت؟ ومنذ متى؟ ومن المتضرر؟',
  locationHeading: 'أين الموقع؟',
  addressNote: 'وصف العنوان (اختياري)',
  addressNotePlaceholder: 'الشارع أو المبنى أو أقرب معلم',
  defaultPinTitle: 'هل الدبوس في المكان الصحيح؟',
  defaultPinMessage:
    'ما زال الدبوس في مركز المحافظة، وسيتوجه الفريق إلى موضعه.',
  approximatePinMessage:
    'حدّد هاتفك موقعًا تقريبيًا فقط، وسيتوجه الفريق إلى موضع الدبوس.',
  keepPin: 'نعم، هنا',
  movePin: 'تحريك الدبوس',
  attachmentsHeading: 'إضافة مرفقات (اختياري)',
  attachmentLimits:
    'حتى 5 صور، وفيديو واحد لا يتجاوز 60 ثانية، وتسجيل صوتي لا يتجاوز دقيقتين.',
  visibilityHeading: 'من يمكنه رؤيتها؟',
  privateExplanation: 'لا يراها غيرك وغير الجهة المختصة ومسؤولي النظام.',
  publicExplanation:
    'يمكن للجميع تأييدها ورؤية رقمها المرجعي وعنوانها ووصفها وجهتها وتصنيفها وموقعها الدقيق وصورها وسجل حالاتها وإثبات معالجتها.',
  neverPublic:
    'لا يظهر للعامة أبدًا اسمك ورقم هاتفك ووصف العنوان والفيديو والتسجيل الصوتي والردود والتقييم.',
  reviewHeading: 'المراجعة والإرسال',
  submit: 'إرسال الشكوى',
  sending: 'جارٍ إرسال شكواك، ويستمر الإرسال عند مغادرة هذه الشاشة.',
  waiting: 'حُفظت المسودة، وستُرسل تلقائيًا فور توفر الاتصال.',
  uploadFailed: 'تعذّر رفع أحد الملفات، فلم تُرسل شكواك بعد. المسودة محفوظة.',
  submitWithoutFailedFiles: 'الإرسال من دونه',
  submittedTitle: 'تم تقديم الشكوى',
  submittedMessage: 'سيصلك إشعار عند كل تغيير في حالتها.',
  viewComplaint: 'عرض الشكوى',
  duplicatesHeading: 'شكاوى مشابهة بالقرب من الموقع',
  supportInstead: 'تأييدها بدل تقديم شكوى جديدة',
  supportInsteadMessage:
    'يرفع تأييدك أولويتها لدى الجهة المختصة، وسيصلك إشعار عند معالجتها. وستُحذف مسودتك.',
};
