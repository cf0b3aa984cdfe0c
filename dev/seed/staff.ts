import type { User } from '../../domain/users/user';
import type { ServerContext } from '../../functions/src/runtime/context';
import type { TestAccount } from '../testAccounts';
import { buildUser, getTestUser, seedAccount } from './seedGovernorate';

/** Each `uid` starts with `officer` or `supervisor`, then the department id. */
const STAFF_MEMBERS = [
  {
    uid: 'officer-roads-2',
    displayName: 'منى الحارثية',
    districtIds: ['seeb'],
  },
  {
    uid: 'officer-roads-3',
    displayName: 'سعيد بن حمد المعولي',
    districtIds: ['amerat', 'muttrah'],
  },
  {
    uid: 'officer-water-2',
    displayName: 'هلال الجابري',
    districtIds: ['seeb'],
  },
  { uid: 'supervisor-water', displayName: 'عبدالله الشكيلي' },
  { uid: 'officer-lighting', displayName: 'حمود الغافري' },
  { uid: 'supervisor-lighting', displayName: 'سمية الفارسية' },
  { uid: 'officer-waste', displayName: 'راشد الحوسني' },
  {
    uid: 'officer-waste-2',
    displayName: 'عائشة الزدجالية',
    districtIds: ['muttrah'],
  },
  { uid: 'supervisor-waste', displayName: 'سلطان البوسعيدي' },
  { uid: 'officer-parks', displayName: 'ليلى الخروصية' },
  { uid: 'supervisor-parks', displayName: 'يعقوب النبهاني' },
  { uid: 'officer-health', displayName: 'مازن الرحبي' },
  { uid: 'supervisor-health', displayName: 'أسماء العبرية' },
  { uid: 'officer-inspection', displayName: 'قيس السيابي' },
  { uid: 'supervisor-inspection', displayName: 'بثينة الرواحية' },
];

const STAFF_ACCOUNTS: TestAccount[] = STAFF_MEMBERS.map((member, index) => ({
  ...member,
  phone: `+968${92000201 + index}`,
  role: 'officer',
  departmentId: member.uid.split('-')[1],
  isSupervisor: member.uid.startsWith('supervisor'),
}));

export function getDepartmentOfficer(departmentId: string): User {
  const uid = `officer-${departmentId}`;
  const account = STAFF_ACCOUNTS.find(candidate => candidate.uid === uid);
  return account ? buildUser(account) : getTestUser(uid);
}

/** With the test accounts, these give every department an officer and a supervisor. */
export async function seedStaff(context: ServerContext): Promise<void> {
  await Promise.all(
    STAFF_ACCOUNTS.map(account => seedAccount(context, account)),
  );
}
