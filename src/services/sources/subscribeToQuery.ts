import {
  onSnapshot,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { ZodType } from 'zod';
import type { Unsubscribe } from '../../platform/device';
import { classifyFirebaseError } from '../errors';
import { parseOrReport, type ParseErrorHandler } from '../parseError';

/** Returns undefined for an invalid document. */
export function parseSnapshot<Value>(
  schema: ZodType<Value>,
  snapshot: DocumentSnapshot,
  onParseError: ParseErrorHandler,
): Value | undefined {
  const data = { ...snapshot.data(), id: snapshot.id };
  return parseOrReport(snapshot.ref.parent.id, schema, data, onParseError);
}

/**
 * Emits the valid documents. An unchanged one keeps its object identity between
 * emissions, so its row does not render again.
 */
export function subscribeToQuery<Item>(
  query: Query,
  itemSchema: ZodType<Item>,
  onItems: (items: Item[], snapshot: QuerySnapshot) => void,
  onError: (error: unknown) => void,
  onParseError: ParseErrorHandler,
): Unsubscribe {
  const itemsById = new Map<string, Item | undefined>();

  function getItem(document: DocumentSnapshot): Item | undefined {
    if (!itemsById.has(document.id)) {
      itemsById.set(
        document.id,
        parseSnapshot(itemSchema, document, onParseError),
      );
    }
    return itemsById.get(document.id);
  }

  function handleSnapshot(snapshot: QuerySnapshot): void {
    snapshot.docChanges().forEach(change => itemsById.delete(change.doc.id));
    // Offline, the SDK emits an empty or partial result, which must not replace persisted data.
    if (snapshot.metadata.fromCache) {
      return;
    }
    const items = snapshot.docs.map(getItem).filter(item => item !== undefined);
    try {
      onItems(items, snapshot);
    } catch (error) {
      onError(error);
    }
  }

  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    handleSnapshot,
    error => onError(classifyFirebaseError(error)),
  );
}
