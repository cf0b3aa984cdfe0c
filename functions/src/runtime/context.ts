import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { User } from '../../../domain/users/user';
import type { ServerDependencies } from './serverDependencies';

export interface ServerContext extends ServerDependencies {
  auth: Auth;
  firestore: Firestore;
  now: Date;
}

export interface PublicContext extends ServerContext {
  /** The uid of the caller's token, or null for a guest. The account can be deleted. */
  callerId: string | null;
}

export interface CallerContext extends ServerContext {
  /** The caller's current `users` document, not the claims of their token. */
  caller: User;
}

export function createServerContext(
  dependencies: ServerDependencies,
): ServerContext {
  return {
    ...dependencies,
    auth: getAuth(),
    firestore: getFirestore(),
    now: new Date(),
  };
}
