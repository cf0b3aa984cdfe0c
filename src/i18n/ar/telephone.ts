import type { telephone as english } from '../en/telephone';
import type { ArabicTranslation } from '../translationTypes';

export const telephone: ArabicTranslation<typeof english> = {
  refusals: {
    'staff-complaint-quota-exceeded':
      'لا يمكن تسجيل أكثر من 100 شكوى خلال 24 ساعة. تُحفظ أي شكوى إضافية عند تسجيلها، وتُرسل بعد {{retryAt}}.',
    'owner-not-detachable':
      'قدّم هذه الشكوى صاحبها بنفسه، فلا يمكن فصل رقمه عنها.',
  },
};
