import { signInWithCustomToken, type Auth } from 'firebase/auth';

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
  const payload = encodeTokenSegment({ aud: CUSTOM_TOKEN_AUDIENCE, uid });
  await signInWithCustomToken(auth, `${header}.${payload}.`);
}
