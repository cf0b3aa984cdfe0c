import type { catalogue as english } from '../en/catalogue';
import type { ArabicTranslation } from '../translationTypes';

export const catalogue: ArabicTranslation<typeof english> = {
  departments: 'الجهات',
  formerDepartment: 'جهة سابقة',
  categories: 'التصنيفات',
  addDepartment: 'إضافة جهة',
  editDepartment: 'تعديل الجهة',
  addCategory: 'إضافة تصنيف',
  editCategory: 'تعديل التصنيف',
  icon: 'الأيقونة',
  icons: {
    general: 'عام',
    roads: 'طرق',
    water: 'مياه',
    lighting: 'إنارة',
    waste: 'نظافة',
    parks: 'حدائق',
    health: 'صحة',
    buildings: 'مبانٍ',
    transport: 'نقل',
    markets: 'أسواق',
  },
  targetWorkingDays: 'مدة المعالجة بأيام العمل',
  targetHint: 'تحدد التاريخ المتوقع لمعالجة الشكاوى الجديدة.',
  workingDayCount_zero: '{{count}} يوم عمل',
  workingDayCount_one: 'يوم عمل واحد',
  workingDayCount_two: 'يوما عمل',
  workingDayCount_few: '{{count}} أيام عمل',
  workingDayCount_many: '{{count}} يوم عمل',
  workingDayCount_other: '{{count}} يوم عمل',
  activeHint:
    'عند إيقاف التفعيل لا يظهر للسكان ضمن الخيارات، وتبقى السجلات الحالية كما هي.',
  deleteMessage: {
    department: 'تُحذف معها قوالب ردودها وإحصاءاتها، ولا يمكن التراجع عن ذلك.',
    category:
      'تُحذف معه كلمات البحث والعبارات الجاهزة، ولا يمكن التراجع عن ذلك.',
    service: 'تُحذف معها ساعات عملها، ولا يمكن التراجع عن ذلك.',
  },
  deactivateHint: 'يمكن بدلًا من ذلك إيقاف خيار «مفعّل» ثم الحفظ.',
  emptyTitle: 'القائمة فارغة',
  emptyMessage: 'يختار السكان مما يُضاف هنا.',
  noMatchesMessage: 'يرجى التأكد من الكتابة، أو البحث بكلمات أقل.',
  refusals: {
    'duplicate-department-name': 'هذا الاسم مستخدم لجهة أخرى',
    'has-complaints': 'يتعذّر الحذف لوجود شكاوى مرتبطة.',
    'has-categories': 'يتعذّر الحذف لوجود تصنيفات مرتبطة.',
    'has-services': 'يتعذّر الحذف لوجود خدمات مرتبطة.',
    'has-officers': 'يتعذّر الحذف لوجود موظفين مرتبطين.',
    'has-announcements': 'يتعذّر الحذف لوجود إعلانات مرتبطة.',
    'has-closures': 'يتعذّر الحذف لوجود أيام إغلاق مرتبطة.',
  },
};
