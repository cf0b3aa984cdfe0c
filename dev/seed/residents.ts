import type { User } from '../../domain/users/user';
import type { ServerContext } from '../../functions/src/runtime/context';
import { buildUser, seedAccount } from './seedGovernorate';

const RESIDENT_NAMES = [
  'ناصر الحبسي',
  'فاطمة اللواتية',
  'Priya Nair',
  'يوسف المعمري',
  'شيخة الوهيبية',
  'James Carter',
  'بدر الهنائي',
  'زينب العامرية',
];

/** Citizens who are not test accounts. They author and support the sample content. */
export const RESIDENTS: User[] = RESIDENT_NAMES.map((displayName, index) =>
  buildUser({
    uid: `resident-${index}`,
    phone: `+9689200010${index}`,
    displayName,
    role: 'citizen',
    departmentId: null,
  }),
);

export async function seedResidents(context: ServerContext): Promise<void> {
  await Promise.all(
    RESIDENTS.map(resident =>
      seedAccount(context, { ...resident, uid: resident.id }),
    ),
  );
}
