import type { ServerContext } from '../runtime/context';

export interface AccountContext extends Pick<
  ServerContext,
  'auth' | 'firestore' | 'now'
> {
  /** Absent in an operator script, so the admin that it creates inherits no phone restrictions. */
  getSignInCodeKey?: ServerContext['getSignInCodeKey'];
}
