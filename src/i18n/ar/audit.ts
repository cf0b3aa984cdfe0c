import type { audit as english } from '../en/audit';
import type { ArabicTranslation } from '../translationTypes';

export const audit: ArabicTranslation<typeof english> = {
  title: 'سجل التدقيق',
  operator: 'المشغّل',
  emptyTitle: 'السجل فارغ',
  emptyMessage:
    'تُسجَّل هنا تغييرات الصلاحيات والإعدادات والجهات والإشراف، وعمليات التصدير.',
  action: {
    created: 'إنشاء',
    updated: 'تعديل',
    deleted: 'حذف',
    hidden: 'إخفاء',
    restored: 'إعادة إظهار',
    photo_hidden: 'إخفاء صورة',
    photo_restored: 'إظهار صورة',
    role_changed: 'تغيير صلاحية',
    signed_in: 'دخول من جهاز جديد',
    sessions_revoked: 'تسجيل خروج الأجهزة',
    suspended: 'إيقاف حساب',
    unsuspended: 'رفع إيقاف',
    dismissed: 'إغلاق بلاغ',
    transferred: 'إحالة',
    exported: 'تصدير',
    unknown: 'إجراء آخر',
  },
  targetType: {
    settings: 'الإعدادات',
    department: 'جهة',
    category: 'تصنيف',
    service: 'خدمة',
    slotTemplate: 'ساعات العمل',
    officeClosure: 'إغلاق',
    user: 'حساب',
    complaint: 'شكوى',
    complaintExport: 'الشكاوى',
    lostFoundPost: 'إعلان مفقودات',
    message: 'رسالة',
    abuseReport: 'بلاغ',
    announcement: 'إعلان',
    unknown: 'عنصر آخر',
  },
};
