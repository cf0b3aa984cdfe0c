import type {
  CollectionReference,
  DocumentReference,
} from 'firebase-admin/firestore';
import { deriveDocumentId } from './documents';

/**
 * Returns the document that `actorId` creates in `collection` with `requestId`. If it
 * exists, the request is a replay: return its result before any validation or quota.
 */
export function getIdempotentReference(
  collection: CollectionReference,
  actorId: string,
  requestId: string,
): DocumentReference {
  // A complaint's id is part of the stored format, because a draft on a phone replays to it.
  const scope = collection.path === 'complaints' ? [] : [collection.path];
  return collection.doc(deriveDocumentId(...scope, actorId, requestId));
}
