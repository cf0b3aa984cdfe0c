import type { location as english } from '../en/location';
import type { ArabicTranslation } from '../translationTypes';

export const location: ArabicTranslation<typeof english> = {
  map: 'الخريطة. يتحرك الدبوس بالسحب أو بالنقر',
  pin: 'الموقع المحدد',
  thumbnail: 'الموقع على الخريطة',
  dragHint: 'يتحرك الدبوس بالسحب أو بالنقر',
  useMyPosition: 'استخدام موقعي',
  locating: 'جارٍ تحديد موقعك',
  approximate:
    'حدّد هاتفك موقعًا تقريبيًا فقط. يرجى التحقق من الدبوس وتحريكه إلى المكان الصحيح.',
  denied: 'إذن الموقع غير مفعّل، لذا يرجى وضع الدبوس يدويًا.',
  unavailable: 'تعذّر تحديد موقعك. يرجى وضع الدبوس يدويًا.',
};
