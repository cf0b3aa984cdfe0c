import type { tabs as english } from '../en/tabs';
import type { ArabicTranslation } from '../translationTypes';

export const tabs: ArabicTranslation<typeof english> = {
  home: 'الرئيسية',
  complaints: 'الشكاوى',
  more: 'المزيد',
};
