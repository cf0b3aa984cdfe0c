import { signInWithCustomToken, type Auth } from 'firebase/auth';
import type { SessionClaims } from '../../domain/users/session';

const CUSTOM_TOKEN_AUDIENCE =
  'https://identitytoolkit.googleapis.com/google.identity.identitytoolkit.v1.IdentityToolkit';

function encodeTokenSegment(segment: object): string {
  return btoa(JSON.stringify(segment))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/[=]/g, '');
}

/** Signs in with an unsigned custom token, which only the Auth emulator accepts. */
export async function signInAsTestAccount(
  auth: Auth,
  uid: string,
): Promise<void> {
  const header = encodeTokenSegment({ alg: 'none', typ: 'JWT' });
  const claims: SessionClaims = { sessionStartedAtMs: Date.now() };
  const payload = encodeTokenSegment({
    aud: CUSTOM_TOKEN_AUDIENCE,
    uid,
    claims,
  });
  await signInWithCustomToken(auth, `${header}.${payload}.`);
}
