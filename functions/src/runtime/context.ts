import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { Session } from '../../../domain/users/session';
import type { User } from '../../../domain/users/user';
import type { PrefetchResults } from '../database/prefetch';
import { addLogFields, type LogFields } from './logger';
import type { ServerDependencies } from './serverDependencies';

export interface ServerContext extends ServerDependencies {
  auth: Auth;
  firestore: Firestore;
  /** The start of the request, trigger or job. */
  now: Date;
  prefetchResults?: PrefetchResults;
}

export interface PublicContext extends ServerContext {
  /** Null for a guest. It can be revoked, so a handler identifies the caller with `findSessionUser`. */
  session: Session | null;
  /** Null in the emulator, which has no front end to report it. */
  sourceAddress: string | null;
}

/** What is known of a call before its caller's account is read. */
export interface CallerIdContext extends ServerContext {
  caller: Pick<User, 'id'>;
}

export interface CallerContext extends ServerContext {
  /** The caller's current `users` document, not the claims of their token. */
  caller: User;
}

export interface SessionContext extends CallerContext {
  session: Session;
}

export function createServerContext(
  dependencies: ServerDependencies,
  logFields: LogFields = {},
): ServerContext {
  return {
    ...dependencies,
    auth: getAuth(),
    firestore: getFirestore(),
    logger: addLogFields(dependencies.logger, logFields),
    now: dependencies.getCurrentTime(),
  };
}
