import type { tabs as english } from '../en/tabs';
import type { ArabicTranslation } from '../translationTypes';

export const tabs: ArabicTranslation<typeof english> = {
  home: 'الرئيسية',
  complaints: 'الشكاوى',
  more: 'المزيد',
  appointments: 'المواعيد',
  lostFound: 'المفقودات',
  announcements: 'الأخبار',
  overview: 'نظرة عامة',
  moderation: 'الإشراف',
  tickets: 'الدعم',
};
