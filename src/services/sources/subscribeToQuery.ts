import {
  onSnapshot,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { ZodType } from 'zod';
import type { Unsubscribe } from '../../platform/device';
import { classifyFirebaseError } from '../errors';

export function parseSnapshot<Value>(
  schema: ZodType<Value>,
  snapshot: DocumentSnapshot,
): Value {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

/** An unchanged document keeps its object identity between emissions, so its row does not render again. */
export function subscribeToQuery<Item>(
  query: Query,
  itemSchema: ZodType<Item>,
  onItems: (items: Item[], snapshot: QuerySnapshot) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  const itemsById = new Map<string, Item>();

  function getItem(document: DocumentSnapshot): Item {
    const item =
      itemsById.get(document.id) ?? parseSnapshot(itemSchema, document);
    itemsById.set(document.id, item);
    return item;
  }

  function handleSnapshot(snapshot: QuerySnapshot): void {
    snapshot.docChanges().forEach(change => itemsById.delete(change.doc.id));
    // Offline, the SDK emits an empty or partial result, which must not replace persisted data.
    if (snapshot.metadata.fromCache) {
      return;
    }
    try {
      onItems(snapshot.docs.map(getItem), snapshot);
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
