import type { Query } from 'firebase-admin/firestore';
import { userSchema, type User } from '../../../domain/users/user';
import { parseDocuments } from '../database/documents';
import type { ServerContext } from '../runtime/context';

async function listUsers(query: Query): Promise<User[]> {
  return parseDocuments(userSchema, await query.get());
}

export function listOfficers(
  { firestore }: ServerContext,
  departmentId: string,
): Promise<User[]> {
  return listUsers(
    firestore
      .collection('users')
      .where('role', '==', 'officer')
      .where('departmentId', '==', departmentId),
  );
}

export function listAdmins({ firestore }: ServerContext): Promise<User[]> {
  return listUsers(firestore.collection('users').where('role', '==', 'admin'));
}
