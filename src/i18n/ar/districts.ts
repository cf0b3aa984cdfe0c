import type { districts as english } from '../en/districts';
import type { ArabicTranslation } from '../translationTypes';

export const districts: ArabicTranslation<typeof english> = {
  title: 'التقسيم الإداري',
};
