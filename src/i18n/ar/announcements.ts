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
    'english-text-incomplete':
      'يلزم إدخال العنوان والنص بالإنجليزية معًا أو تركهما معًا',
  },
};
