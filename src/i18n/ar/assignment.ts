import type { assignment as english } from '../en/assignment';
import type { ArabicTranslation } from '../translationTypes';

export const assignment: ArabicTranslation<typeof english> = {
  assignTo: 'إسناد إلى',
  self: '{{name}} (أنت)',
  nobody: 'دون إسناد',
  unnamedOfficer: 'أحد الموظفين',
  refusals: {
    'invalid-assignee':
      'لا يمكن إسناد الشكوى إلى هذا الموظف. يرجى اختيار زميل آخر.',
    'already-assigned': 'تولّى أحد الزملاء هذه الشكوى للتو.',
  },
};
