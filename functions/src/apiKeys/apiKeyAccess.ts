import type {
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { apiKeySchema, type ApiKey } from '../../../domain/apiKeys/apiKey';
import { DEFAULT_LANGUAGE } from '../../../domain/language';
import { RefusalError } from '../../../domain/refusal';
import { userSchema, type User } from '../../../domain/users/user';
import { parseOptionalDocument } from '../database/documents';
import type { ServerContext } from '../runtime/context';
import { guardCommits } from '../runtime/guardCommits';

interface ApiKeyContext extends ServerContext {
  apiKey: ApiKey;
}

export function getApiKeyReference(
  { firestore }: ServerContext,
  apiKeyId: string,
): DocumentReference {
  return firestore.doc(`apiKeys/${apiKeyId}`);
}

/** A key has 256 bits, so its hash needs no salt or stretching. */
export function hashApiKey(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

function requireActiveApiKey(snapshot: DocumentSnapshot | undefined): ApiKey {
  const apiKey = snapshot && parseOptionalDocument(apiKeySchema, snapshot);
  if (!apiKey || apiKey.revokedAt !== null) {
    throw new RefusalError('unauthenticated', 'api_key is invalid or revoked');
  }
  return apiKey;
}

/** Each commit through the returned context fails if the key has been revoked since. */
export async function authoriseApiKey(
  context: ServerContext,
  secret: string,
): Promise<ApiKeyContext> {
  const { docs } = await context.firestore
    .collection('apiKeys')
    .where('keyHash', '==', hashApiKey(secret))
    .limit(1)
    .get();
  const apiKey = requireActiveApiKey(docs[0]);
  const firestore = guardCommits(context.firestore, {
    callerSnapshot: docs[0],
    canChangeCaller: false,
    reauthoriseCaller: requireActiveApiKey,
  });
  return { ...context, firestore, apiKey };
}

/**
 * The caller that the complaint handlers receive for a key. As with an officer, a complaint's
 * owner sees only the department, and its staff see `displayName`. It has no `users` document.
 */
export function buildApiKeyCaller(
  { id, name, createdAt }: ApiKey,
  departmentId: string | null,
): User {
  return userSchema.parse({
    id,
    displayName: name,
    phone: '',
    role: 'officer',
    departmentId,
    language: DEFAULT_LANGUAGE,
    createdAt,
  });
}
