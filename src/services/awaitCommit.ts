import {
  getDocFromServer,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase/firestore';
import { awaitResponse, NetworkError } from './errors';

/**
 * Awaits `request`, and after a lost response reads `reference` to learn whether it committed.
 * For an action that cannot be retried, because its result replaces its button.
 */
export async function awaitCommit(
  request: Promise<unknown>,
  reference: DocumentReference,
  isCommitted: (snapshot: DocumentSnapshot) => boolean,
): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (
      !(error instanceof NetworkError) ||
      !isCommitted(await awaitResponse(getDocFromServer(reference)))
    ) {
      throw error;
    }
  }
}
