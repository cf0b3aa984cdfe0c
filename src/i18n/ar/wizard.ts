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
    'يمكن للجميع تأييدها ورؤية رقمها المرجعي وموضوعها ووصفها وجهتها وتصنيفها وموقعها الدقيق وصورها وسجل حالاتها وإثبات معالجتها.',
  neverPublic:
    'لا يظهر للعامة أبدًا اسمك ورقم هاتفك ووصف العنوان والفيديو والتسجيل الصوتي والردود والتقييم.',
  reviewHeading: 'المراجعة والإرسال',
  submit: 'إرسال الشكوى',
  sending: 'جارٍ إرسال شكواك، ويستمر الإرسال عند مغادرة هذه الشاشة.',
  waiting: 'حُفظت المسودة، وستُرسل تلقائيًا فور توفر الاتصال.',
  uploadFailed_zero:
    'تعذّر رفع {{count}} ملف، فلم تُرسل شكواك بعد. المسودة محفوظة.',
  uploadFailed_one: 'تعذّر رفع ملف واحد، فلم تُرسل شكواك بعد. المسودة محفوظة.',
  uploadFailed_two: 'تعذّر رفع ملفين، فلم تُرسل شكواك بعد. المسودة محفوظة.',
  uploadFailed_few:
    'تعذّر رفع {{count}} ملفات، فلم تُرسل شكواك بعد. المسودة محفوظة.',
  uploadFailed_many:
    'تعذّر رفع {{count}} ملفًا، فلم تُرسل شكواك بعد. المسودة محفوظة.',
  uploadFailed_other:
    'تعذّر رفع {{count}} ملف، فلم تُرسل شكواك بعد. المسودة محفوظة.',
  submitWithoutFailedFiles_zero: 'إزالة {{count}} ملف والإرسال',
  submitWithoutFailedFiles_one: 'الإرسال من دونه',
  submitWithoutFailedFiles_two: 'إزالة ملفين والإرسال',
  submitWithoutFailedFiles_few: 'إزالة {{count}} ملفات والإرسال',
  submitWithoutFailedFiles_many: 'إزالة {{count}} ملفًا والإرسال',
  submitWithoutFailedFiles_other: 'إزالة {{count}} ملف والإرسال',
  submittedTitle: 'تم تقديم الشكوى',
  submittedMessage: 'سيصلك إشعار عند كل تغيير في حالتها.',
  viewComplaint: 'عرض الشكوى',
  duplicatesHeading: 'شكاوى مشابهة بالقرب من الموقع',
  supportInstead: 'تأييدها بدل تقديم شكوى جديدة',
  supportInsteadMessage:
    'يرفع تأييدك أولويتها لدى الجهة المختصة، وسيصلك إشعار عند معالجتها. وستُحذف مسودتك.',
};
