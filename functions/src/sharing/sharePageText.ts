import type { Language } from '../../../domain/language';

const ENGLISH_TEXT = {
  appName: 'Jiwar',
  languageName: 'English',
  openInApp: 'Open in the app',
  appHint: 'This needs the Jiwar app on your phone.',
  photo: 'Photo',
  complaint: 'Public complaint',
  refNo: 'Reference number',
  department: 'Department',
  category: 'Category',
  area: 'Area',
  submittedOn: 'Submitted on',
  supportCount: 'Supporters',
  resolution: 'What was done',
  announcementType: { news: 'News', service: 'Service notice' },
  noticePhase: {
    upcoming: 'Upcoming',
    active: 'In effect now',
    ended: 'Ended',
  },
  publishedOn: 'Published on',
  periodStart: 'From',
  periodEnd: 'Until',
  postType: { lost: 'Lost', found: 'Found' },
  postStatus: { resolved: 'Resolved', expired: 'Expired' },
  itemDate: { lost: 'Lost on', found: 'Found on' },
  notFound: {
    title: 'This page is not available',
    body: 'The item was removed or is no longer public, or the link is incomplete.',
  },
  rateLimited: {
    title: 'Too many requests',
    body: 'Please try again in a minute.',
  },
  serverError: {
    title: 'This page could not be loaded',
    body: 'Please try again in a minute.',
  },
};

const ARABIC_TEXT: typeof ENGLISH_TEXT = {
  appName: 'جوار',
  languageName: 'العربية',
  openInApp: 'فتح في التطبيق',
  appHint: 'يلزم وجود تطبيق جوار على الهاتف.',
  photo: 'صورة',
  complaint: 'شكوى عامة',
  refNo: 'الرقم المرجعي',
  department: 'الجهة المختصة',
  category: 'التصنيف',
  area: 'المنطقة',
  submittedOn: 'تاريخ التقديم',
  supportCount: 'عدد المؤيدين',
  resolution: 'ما تم إنجازه',
  announcementType: { news: 'خبر', service: 'تنويه خدمي' },
  noticePhase: { upcoming: 'قادم', active: 'سارٍ الآن', ended: 'انتهى' },
  publishedOn: 'تاريخ النشر',
  periodStart: 'من',
  periodEnd: 'إلى',
  postType: { lost: 'مفقود', found: 'معثور عليه' },
  postStatus: { resolved: 'تم الاسترداد', expired: 'انتهت مدة النشر' },
  itemDate: { lost: 'تاريخ الفقد', found: 'تاريخ العثور' },
  notFound: {
    title: 'هذه الصفحة غير متاحة',
    body: 'حُذف المحتوى أو لم يعد عامًا، أو أن الرابط غير مكتمل.',
  },
  rateLimited: {
    title: 'الطلبات كثيرة',
    body: 'يرجى إعادة المحاولة بعد دقيقة.',
  },
  serverError: {
    title: 'تعذّر تحميل هذه الصفحة',
    body: 'يرجى إعادة المحاولة بعد دقيقة.',
  },
};

export const SHARE_PAGE_TEXT: Record<Language, typeof ENGLISH_TEXT> = {
  ar: ARABIC_TEXT,
  en: ENGLISH_TEXT,
};
