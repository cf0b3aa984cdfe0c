import type { publicComplaints as english } from '../en/publicComplaints';
import type { ArabicTranslation } from '../translationTypes';

export const publicComplaints: ArabicTranslation<typeof english> = {
  detailTitle: 'شكوى عامة',
  support: 'تأييد',
  removeSupport: 'إلغاء التأييد',
  yours: 'هذه شكواك',
  notOpen: 'لم تعد تقبل التأييد',
  open: 'المفتوحة',
  noneOpen: 'لا توجد شكاوى عامة مفتوحة',
  metresAway: '{{distance}} م',
  kilometresAway: '{{distance}} كم',
  showDistances: 'عرض المسافات',
  distancesUnavailable:
    'يلزم موقعك لعرض المسافات. يرجى تشغيل الموقع والسماح به للتطبيق من إعدادات الهاتف.',
  nearby: 'ضمن 5 كم',
  showMap: 'عرض الخريطة',
  showList: 'عرض القائمة',
  map: 'خريطة الشكاوى العامة',
  statusHistory: 'سجل الحالات',
  complaintCount_zero: 'لا شكاوى',
  complaintCount_one: 'شكوى واحدة',
  complaintCount_two: 'شكويان',
  complaintCount_few: '{{count}} شكاوى',
  complaintCount_many: '{{count}} شكوى',
  complaintCount_other: '{{count}} شكوى',
  usingMapCentre: 'موقعك غير متاح، لذا تُحسب المسافة من مركز الخريطة.',
  positionUnavailable:
    'موقعك غير متاح. يمكن تحريك الخريطة إلى المنطقة المطلوبة.',
  truncatedList:
    'الشكاوى القريبة أكثر مما يمكن عرضه. يمكن اختيار جهة أو حالة لعرض البقية.',
  truncatedMap:
    'يظهر جزء من شكاوى هذه المنطقة فقط. يمكن تكبير الخريطة لعرض البقية.',
  incompleteSearch: 'لم يشمل البحث المنطقة كلها',
  noneNearby: 'لا توجد شكاوى ضمن 5 كم',
  noneInArea: 'لا توجد شكاوى عامة في هذه المنطقة.',
  emptyTitle: 'لا توجد شكاوى عامة',
  emptyMessage: 'تظهر هنا الشكاوى التي ينشرها أصحابها ليؤيدها الآخرون.',
};
