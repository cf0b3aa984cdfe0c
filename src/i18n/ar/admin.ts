import type { admin as english } from '../en/admin';
import type { ArabicTranslation } from '../translationTypes';

export const admin: ArabicTranslation<typeof english> = {
  searchPlaceholder: 'البحث عن شكوى',
  tools: 'الأدوات',
  catalogueTools: 'تنظيم الخدمات',
  systemTools: 'إدارة النظام',
  openComplaints: 'شكاوى مفتوحة',
  openReports: 'بلاغات للمراجعة',
  openTickets: 'طلبات دعم مفتوحة',
  checklist: 'إكمال الإعداد',
  notOpenNotice:
    'لا تتاح الخدمة للسكان حتى تكتمل الإعدادات وتُضاف جهة لها تصنيف.',
  missingSettings: 'إدخال إعدادات المحافظة',
  missingDepartment: 'إضافة أول جهة',
  missingCategory: 'إضافة تصنيف إلى {{department}}',
  missingOfficer: 'إضافة موظف إلى {{department}}',
};
