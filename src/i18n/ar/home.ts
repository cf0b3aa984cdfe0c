import type { home as english } from '../en/home';
import type { ArabicTranslation } from '../translationTypes';

export const home: ArabicTranslation<typeof english> = {
  greeting: 'أهلًا، {{name}}',
  guestGreeting: 'أهلًا بك في جِوار',
  draftNotSent: 'لم تُرسل هذه الشكوى بعد',
  publicComplaints: 'الشكاوى العامة',
  openComplaints: 'الشكاوى المفتوحة',
  unsentDrafts_zero: 'لا مسودات',
  unsentDrafts_one: 'مسودة لم تُرسل',
  unsentDrafts_two: 'مسودتان لم تُرسلا',
  unsentDrafts_few: '{{count}} مسودات لم تُرسل',
  unsentDrafts_many: '{{count}} مسودة لم تُرسل',
  unsentDrafts_other: '{{count}} مسودة لم تُرسل',
  book: 'حجز موعد',
  technicalSupport: 'الدعم الفني',
  nextAppointment: 'الموعد القادم',
  noAppointment: 'لا يوجد موعد',
};
