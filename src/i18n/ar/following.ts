import type { following as english } from '../en/following';
import type { ArabicTranslation } from '../translationTypes';

export const following: ArabicTranslation<typeof english> = {
  progress: 'سير المعالجة: {{steps}}',
  latestReply: 'آخر رد من الجهة المختصة',
};
