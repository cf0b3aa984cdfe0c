import type { oversight as english } from '../en/oversight';
import type { ArabicTranslation } from '../translationTypes';

export const oversight: ArabicTranslation<typeof english> = {
  unstaffedQueues: 'شكاوى لا يراها أي موظف',
  openCount_zero: 'لا توجد شكاوى مفتوحة لدى {{department}}',
  openCount_one: 'لدى {{department}} شكوى مفتوحة واحدة',
  openCount_two: 'لدى {{department}} شكويان مفتوحتان',
  openCount_few: 'لدى {{department}} {{count}} شكاوى مفتوحة',
  openCount_many: 'لدى {{department}} {{count}} شكوى مفتوحة',
  openCount_other: 'لدى {{department}} {{count}} شكوى مفتوحة',
  staffingUnavailable: 'تعذّر التحقق من وجود شكاوى لا يراها أي موظف.',
  unstaffed: 'ليس للجهة موظف نشط.',
  notSignedIn: 'لم يسجّل أي من موظفيها الدخول بعد.',
  lastOfficer:
    'هذا آخر موظف فيها، ولن يرى شكاواها أي موظف إلى حين إضافة موظف آخر أو إحالتها.',
  deactivation:
    'إيقاف الجهة لا يغلق شكاواها، ويبقى على موظفيها إنجازها ما لم تُحَل إلى جهة أخرى.',
  unstaffedDeactivation:
    'إيقاف الجهة لا يغلق شكاواها، وليس لها موظف. يرجى إحالة شكاواها إلى جهة أخرى.',
  checking: 'جارٍ التحقق من الشكاوى المفتوحة لدى {{department}}…',
  checkFailed:
    'تعذّر التحقق من وجود شكاوى مفتوحة لدى {{department}} تتأثر بهذا التغيير.',
};
