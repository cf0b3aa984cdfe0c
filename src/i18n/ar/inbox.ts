import type { inbox as english } from '../en/inbox';
import type { ArabicTranslation } from '../translationTypes';

export const inbox: ArabicTranslation<typeof english> = {
  title: 'الإشعارات',
  titleWithUnread: 'الإشعارات، غير المقروءة: {{badge}}',
  unread: 'غير مقروء',
  unreadMessages: 'رسائل غير مقروءة',
  titleWithUnreadMessages: '{{title}}، رسائل غير مقروءة',
  markAllRead: 'تحديد الكل كمقروء',
  unknownTarget: 'يلزم تحديث التطبيق لفتح هذا الإشعار.',
  emptyTitle: 'لا توجد إشعارات',
  emptyMessage: 'تظهر هنا التحديثات والردود والتذكيرات.',
};
