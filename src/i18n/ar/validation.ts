import type { validation as english } from '../en/validation';
import type { ArabicTranslation } from '../translationTypes';

export const validation: ArabicTranslation<typeof english> = {
  required: 'هذا الحقل مطلوب',
  letterOrDigitRequired: 'يجب أن يتضمن النص حرفًا أو رقمًا على الأقل',
  invalid: 'القيمة غير صحيحة',
  minLength_zero: 'هذا الحقل مطلوب',
  minLength_one: 'يلزم حرف واحد على الأقل',
  minLength_two: 'يلزم حرفان على الأقل',
  minLength_few: 'يلزم {{count}} أحرف على الأقل',
  minLength_many: 'يلزم {{count}} حرفًا على الأقل',
  minLength_other: 'يلزم {{count}} حرف على الأقل',
  maxLength_zero: 'يجب ترك الحقل فارغًا',
  maxLength_one: 'الحد الأقصى حرف واحد',
  maxLength_two: 'الحد الأقصى حرفان',
  maxLength_few: 'الحد الأقصى {{count}} أحرف',
  maxLength_many: 'الحد الأقصى {{count}} حرفًا',
  maxLength_other: 'الحد الأقصى {{count}} حرف',
  numberFormat: {
    integer: 'يرجى إدخال عدد دون كسور',
    decimal: 'يرجى إدخال رقم',
  },
  minValue: 'يجب ألا تقل القيمة عن {{minimum}}',
  maxValue: 'يجب ألا تزيد القيمة على {{maximum}}',
  restrictedTitle: 'غير متاح حاليًا',
  checkFields: 'يرجى مراجعة الحقول المحددة بالأحمر',
};
