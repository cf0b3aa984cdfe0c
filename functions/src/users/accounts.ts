import type { Language } from '../../../domain/language';
import { userSchema, type User } from '../../../domain/users/user';
import { parseOptionalDocument } from '../database/documents';
import type { ServerContext } from '../runtime/context';

export type AccountContext = Pick<ServerContext, 'auth' | 'firestore' | 'now'>;

async function findOrCreateAuthUid(
  { auth }: AccountContext,
  phoneNumber: string,
): Promise<string> {
  const { users } = await auth.getUsers([{ phoneNumber }]);
  const authUser = users[0] ?? (await auth.createUser({ phoneNumber }));
  return authUser.uid;
}

/** `phone` is in E.164 format. `language` applies only to a new account. */
export async function findOrCreateUser(
  context: AccountContext,
  phone: string,
  language: Language,
): Promise<User> {
  const { firestore, now } = context;
  const uid = await findOrCreateAuthUid(context, phone);
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(firestore.doc(`users/${uid}`));
    const existingUser = parseOptionalDocument(userSchema, snapshot);
    if (existingUser) {
      return existingUser;
    }
    const user = userSchema.parse({
      id: uid,
      displayName: '',
      phone,
      role: 'citizen',
      language,
      createdAt: now,
    });
    transaction.create(snapshot.ref, user);
    return user;
  });
}

/** Claims go on the auth user, because claims inside a custom token would survive a demotion. */
export async function setRoleClaims(
  { auth }: AccountContext,
  { id, role, departmentId }: Pick<User, 'id' | 'role' | 'departmentId'>,
): Promise<void> {
  await auth.setCustomUserClaims(
    id,
    role === 'officer' ? { role, departmentId } : { role },
  );
}
