import type { announcements as english } from '../en/announcements';
import type { ArabicTranslation } from '../translationTypes';

export const announcements: ArabicTranslation<typeof english> = {
  title: 'الأخبار والإعلانات',
  detailTitle: 'تفاصيل الإعلان',
  type: {
    news: 'خبر',
    service: 'تنويه خدمي',
  },
  compose: 'إعلان جديد',
  edit: 'تعديل الإعلان',
  preview: 'معاينة',
  arabicText: 'النص العربي',
  englishText: 'النص الإنجليزي (اختياري)',
  titleAr: 'العنوان بالعربية',
  bodyAr: 'النص بالعربية',
  titleEn: 'العنوان بالإنجليزية',
  bodyEn: 'النص بالإنجليزية',
  image: 'صورة (اختياري)',
  deleteMessage: 'سيُحذف الإعلان لدى الجميع.',
  openImage: 'تكبير الصورة',
  emptyTitle: 'لا توجد إعلانات',
  emptyMessage: 'تظهر هنا الأخبار والتنويهات الخدمية فور نشرها.',
  refusals: {
    'district-deleted': 'حُذفت إحدى المناطق المختارة. يرجى الاختيار من جديد',
    'notice-period-reversed': 'يجب أن تكون النهاية بعد البداية',
    'notice-period-ended': 'وقت النهاية قد مضى. يرجى اختيار وقت لاحق',
    'too-many-notice-districts':
      'يمكن اختيار 30 على الأكثر، أو ترك الحقل فارغًا للمحافظة كلها',
    'too-many-followed-districts': 'يمكن متابعة 25 منطقة على الأكثر',
    'english-text-incomplete':
      'يلزم إدخال العنوان والنص بالإنجليزية معًا أو تركهما معًا',
  },
};
