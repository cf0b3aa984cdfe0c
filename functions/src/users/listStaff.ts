import type { Query } from 'firebase-admin/firestore';
import { userSchema, type User } from '../../../domain/users/user';
import { parseDocuments } from '../database/documents';
import { readQuery } from '../database/prefetch';
import type { ServerContext } from '../runtime/context';

async function listUsers(
  context: ServerContext,
  query: Query,
): Promise<User[]> {
  return parseDocuments(userSchema, await readQuery(context, query));
}

export function buildOfficersQuery(
  { firestore }: ServerContext,
  departmentId: string,
): Query {
  return firestore
    .collection('users')
    .where('role', '==', 'officer')
    .where('departmentId', '==', departmentId);
}

export function listOfficers(
  context: ServerContext,
  departmentId: string,
): Promise<User[]> {
  return listUsers(context, buildOfficersQuery(context, departmentId));
}

export function buildAdminsQuery({ firestore }: ServerContext): Query {
  return firestore.collection('users').where('role', '==', 'admin');
}

export function listAdmins(context: ServerContext): Promise<User[]> {
  return listUsers(context, buildAdminsQuery(context));
}
