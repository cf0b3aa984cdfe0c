import type { CallableRequest } from 'firebase-functions/https';
import { getCallablePath } from '../../domain/callableContract';
import type { HttpsCallableFunction } from '../../functions/src/runtime/callableFunctions';

export interface RequestOptions {
  /** Lower-case names. */
  headers?: Record<string, string>;
  /** Claims of the caller's ID token. By default, those of a session that starts now. */
  token?: Record<string, unknown>;
}

export interface CallableCall extends RequestOptions {
  /** Null for a guest. */
  uid: string | null;
  name: string;
  data: unknown;
}

/** Calls one of `functions` through its wrapper, with authorisation and input parsing but without HTTP. */
export function runCallable(
  functions: Record<string, HttpsCallableFunction>,
  { uid, name, data, headers = {}, token }: CallableCall,
): Promise<unknown> {
  const path = getCallablePath({ name });
  const [functionName] = path.split('/');
  const claims = token ?? { sessionStartedAtMs: Date.now() };
  return functions[functionName].run({
    data,
    rawRequest: { path, headers },
    auth: uid ? { uid, token: claims } : undefined,
  } as CallableRequest);
}
