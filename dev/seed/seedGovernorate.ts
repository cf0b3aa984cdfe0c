import { userSchema, type User } from '../../domain/users/user';
import { renewCatalogueRevision } from '../../functions/src/catalogue/renewCatalogueRevision';
import type { AccountContext } from '../../functions/src/users/accountContext';
import { setRoleClaims } from '../../functions/src/users/accounts';
import { TEST_ACCOUNTS, type TestAccount } from '../testAccounts';
import { DEMO_CATEGORIES } from './demoCategories';
import { DEMO_DEPARTMENTS, DEMO_SETTINGS } from './governorate';

const ACCOUNT_CREATED_AT = new Date('2026-01-01T00:00:00Z');

export function buildUser({ uid, ...account }: TestAccount): User {
  return userSchema.parse({
    ...account,
    id: uid,
    language: 'ar',
    createdAt: ACCOUNT_CREATED_AT,
  });
}

export function getTestUser(uid: string): User {
  const account = TEST_ACCOUNTS.find(candidate => candidate.uid === uid);
  if (!account) {
    throw new Error(`uid=${uid} is not a test account`);
  }
  return buildUser(account);
}

export async function seedAccount(
  context: AccountContext,
  account: TestAccount,
): Promise<User> {
  const user = buildUser(account);
  await context.auth.createUser({ uid: user.id, phoneNumber: user.phone });
  await Promise.all([
    setRoleClaims(context, user),
    context.firestore.doc(`users/${user.id}`).set(user),
  ]);
  return user;
}

/** Writes the settings, departments, categories and test accounts. */
export async function seedGovernorate(
  context: AccountContext,
  { departments = DEMO_DEPARTMENTS, categories = DEMO_CATEGORIES } = {},
): Promise<void> {
  const { firestore } = context;
  const batch = firestore.batch();
  batch.set(firestore.doc('settings/public'), DEMO_SETTINGS);
  for (const department of departments) {
    batch.set(firestore.doc(`departments/${department.id}`), department);
  }
  for (const category of categories) {
    batch.set(firestore.doc(`categories/${category.id}`), category);
  }
  renewCatalogueRevision(context, batch);
  await Promise.all([
    batch.commit(),
    ...TEST_ACCOUNTS.map(account => seedAccount(context, account)),
  ]);
}
