import { HOUR_MS } from '../../domain/dateTime';
import { getTestUser } from './seedGovernorate';
import type { StaffSubmission } from './seedSubmissions';

const SAMPLES = [
  {
    draftId: 'caller',
    phone: '+96892000301',
    displayName: 'أم سعيد',
    isCallAllowed: true,
    categoryId: 'roads-pavement',
    title: 'رصيف مكسور أمام المركز الصحي',
    description: 'أفادت المتصلة بأن البلاط المكسور يعيق الكراسي المتحركة.',
    lat: 23.566,
    lng: 58.421,
  },
  {
    draftId: 'inspection',
    categoryId: 'roads-sign',
    title: 'لوحة «قف» ساقطة عند المخرج',
    description: 'رُصدت اللوحة ساقطة على الأرض خلال الجولة الميدانية الصباحية.',
    lat: 23.561,
    lng: 58.402,
  },
];

/** A complaint of a caller who has never signed in, and one without an owner. */
export const STAFF_SUBMISSIONS: StaffSubmission[] = SAMPLES.map(
  (sample, index) => ({
    officer: getTestUser('officer-roads'),
    ageMs: (SAMPLES.length - index) * HOUR_MS,
    input: { ...sample, departmentId: 'roads', attachments: [] },
  }),
);
