import type { threads as english } from '../en/threads';
import type { ArabicTranslation } from '../translationTypes';

export const threads: ArabicTranslation<typeof english> = {
  title: 'الرسائل',
  write: 'كتابة رسالة',
  unsavedMessages_zero: 'لا يشمل ذلك أي رسالة.',
  unsavedMessages_one: 'ويشمل ذلك رسالة واحدة.',
  unsavedMessages_two: 'ويشمل ذلك رسالتين.',
  unsavedMessages_few: 'ويشمل ذلك {{count}} رسائل.',
  unsavedMessages_many: 'ويشمل ذلك {{count}} رسالة.',
  unsavedMessages_other: 'ويشمل ذلك {{count}} رسالة.',
  open: 'فتح المحادثة',
  postOwner: 'صاحب الإعلان',
  deletedPost: 'إعلان محذوف',
  block: 'حظر المستخدم',
  blockTitle: 'حظر هذا المستخدم؟',
  blockMessage:
    'لن يتمكن أي منكما من مراسلة الآخر بشأن أي إعلان حتى إلغاء الحظر.',
  unblock: 'إلغاء الحظر',
  unblockTitle: 'إلغاء حظر هذا المستخدم؟',
  unblockMessage: 'سيتمكن من مراسلتك من جديد.',
  blockedUsers: 'المحظورون',
  blockedOn: 'حُظر في {{date}}',
  noBlocksTitle: 'لا يوجد محظورون',
  noBlocksMessage: 'يمكن حظر أي مستخدم من داخل المحادثة معه.',
  postOutcome: {
    resolved: 'تم استرداد الغرض',
    expired: 'انتهت مدة نشر الإعلان',
    hidden: 'لم يعد الإعلان ظاهرًا للعامة',
    deleted: 'حُذف هذا الإعلان',
  },
  emptyTitle: 'لا توجد رسائل حتى الآن',
  emptyMessage: 'تظهر هنا محادثاتك الخاصة بشأن إعلانات المفقودات والمعثورات.',
  refusals: {
    'message-quota-exceeded':
      'الحد الأقصى 200 رسالة في اليوم. يمكن إعادة المحاولة بعد {{retryAt}}.',
    'thread-closed': 'انتهت هذه المحادثة.',
    'recipient-blocked': 'هذا المستخدم محظور لديك.',
    'recipient-unavailable': 'يتعذّر إيصال رسائلك إلى هذا المستخدم.',
  },
};
