import type { personalItems as english } from '../en/personalItems';
import type { ArabicTranslation } from '../translationTypes';

export const personalItems: ArabicTranslation<typeof english> = {
  title: 'معاملاتي الشخصية',
  complaints: 'الشكاوى',
  appointments: 'المواعيد',
  posts: 'المفقودات',
  emptyTitle: 'لا يوجد شيء هنا',
  emptyMessage:
    'تظهر هنا شكاواك ومواعيدك القادمة وإعلاناتك التي سبقت انضمامك إلى الموظفين.',
  ownComplaint: 'هذه الشكوى مقدّمة منك، لذا يتولاها موظف آخر.',
  ownNumber: 'سُجّلت هذه الشكوى برقم هاتفك، لذا يتولاها موظف آخر.',
};
