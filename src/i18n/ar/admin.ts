import type { admin as english } from '../en/admin';
import type { ArabicTranslation } from '../translationTypes';

export const admin: ArabicTranslation<typeof english> = {
  tools: 'الأدوات',
  catalogueTools: 'تنظيم الخدمات',
  systemTools: 'إدارة النظام',
  openComplaints: 'شكاوى مفتوحة',
  openReports: 'بلاغات للمراجعة',
  openTickets: 'طلبات دعم مفتوحة',
  checklist: 'إكمال الإعداد',
  notOpenNotice:
    'تظهر الخدمة للمواطنين على أنها لم تبدأ حتى تكتمل الإعدادات وتُضاف جهة لها تصنيف.',
  missingSettings: 'إدخال إعدادات المحافظة',
  missingDepartment: 'إضافة أول جهة',
  missingCategory: 'إضافة تصنيف إلى {{department}}',
  missingOfficer: 'إضافة موظف إلى {{department}}',
};
