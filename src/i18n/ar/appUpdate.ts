import type { appUpdate as english } from '../en/appUpdate';
import type { ArabicTranslation } from '../translationTypes';

export const appUpdate: ArabicTranslation<typeof english> = {
  title: 'يلزم تحديث جِوار',
  explanation:
    'لم يعد هذا الإصدار مدعومًا. يرجى تحديثه من متجر التطبيقات للمتابعة.',
  savedDrafts_zero: 'لا توجد مسودات.',
  savedDrafts_one:
    'مسودتك محفوظة على هذا الهاتف. للاحتفاظ بها يرجى التحديث دون حذف التطبيق.',
  savedDrafts_two:
    'مسودتاك محفوظتان على هذا الهاتف. للاحتفاظ بهما يرجى التحديث دون حذف التطبيق.',
  savedDrafts_few:
    'لديك {{count}} مسودات محفوظة على هذا الهاتف. للاحتفاظ بها يرجى التحديث دون حذف التطبيق.',
  savedDrafts_many:
    'لديك {{count}} مسودة محفوظة على هذا الهاتف. للاحتفاظ بها يرجى التحديث دون حذف التطبيق.',
  savedDrafts_other:
    'لديك {{count}} مسودة محفوظة على هذا الهاتف. للاحتفاظ بها يرجى التحديث دون حذف التطبيق.',
  versions: 'إصدارك: {{version}} · المطلوب: {{minimumAppVersion}}',
  openStore: 'التحديث الآن',
  adminSignIn: 'دخول مسؤول النظام',
  continueAsAdmin: 'المتابعة كمسؤول النظام',
  settingsHeading: 'تحديث التطبيق',
  minimumVersion: 'أدنى إصدار للتطبيق (اختياري)',
  minimumVersionHint:
    'تتوقف الإصدارات الأقدم حتى تُحدَّث، فلا يُحدَّد إلا بعد توفره في كل المتاجر. إصدارك {{version}}.',
  androidStoreUrl: 'رابط المتجر لأجهزة أندرويد',
  iosStoreUrl: 'رابط المتجر لأجهزة آيفون',
  refusals: {
    'invalid-app-version': 'يرجى إدخال رقم إصدار، مثل 1.2.0',
    'app-version-too-new':
      'هذا الإصدار أحدث من تطبيقك. يرجى تحديث تطبيقك أولًا.',
    'invalid-store-url': 'يرجى لصق رابط https لصفحة التطبيق في المتجر',
    'store-url-required': 'يرجى إضافة رابط متجر ليتمكن المستخدمون من التحديث',
  },
};
