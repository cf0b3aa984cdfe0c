import type { DocumentOrigin } from './documentOrigin';
import type { ListItem } from './listSource';

/** A source's value: a document or null, an array of documents, or an object with such an array in `items`. */
export interface CollectionValue {
  cacheKey: string;
  origin: DocumentOrigin;
  value: unknown;
}

/** By id: the newest copy, null for a deleted or denied document, or undefined when its copies are outdated and it could not be read. */
export type DocumentChanges = Map<string, ListItem | null | undefined>;

function isDocument(value: unknown): value is ListItem {
  return typeof (value as Partial<ListItem> | null)?.id === 'string';
}

/** The copies are not parsed, so a restored one has text in place of its dates. */
export function listCopies({ origin, value }: CollectionValue): ListItem[] {
  if (origin.documentId !== null) {
    return [value].filter(isDocument);
  }
  const items = (value as { items?: unknown } | null)?.items ?? value;
  return Array.isArray(items) ? items.filter(isDocument) : [];
}

/** `values` are newest first. Returns null for a document that is known to be absent. */
export function findNewestCopy(
  values: CollectionValue[],
  documentId: string,
): unknown {
  for (const collectionValue of values) {
    const copy =
      collectionValue.origin.documentId === documentId
        ? collectionValue.value
        : listCopies(collectionValue).find(({ id }) => id === documentId);
    if (copy !== undefined) {
      return copy;
    }
  }
  return undefined;
}

/** Returns `copy` itself unless `changes` holds a different state of it. */
function getChangedCopy(
  documentId: string,
  copy: unknown,
  changes: DocumentChanges,
): unknown {
  const newCopy = changes.has(documentId) ? changes.get(documentId) : copy;
  return newCopy === copy || JSON.stringify(newCopy) === JSON.stringify(copy)
    ? copy
    : newCopy;
}

/** Returns the same `value` when no change concerns it, and undefined for a document that must be evicted. */
export function applyDocumentChanges(
  collectionValue: CollectionValue,
  changes: DocumentChanges,
): unknown {
  const { origin, value } = collectionValue;
  if (origin.documentId !== null) {
    return getChangedCopy(origin.documentId, value, changes);
  }
  const copies = listCopies(collectionValue);
  const newCopies = copies.map(copy => getChangedCopy(copy.id, copy, changes));
  if (newCopies.every((copy, index) => copy === copies[index])) {
    return value;
  }
  const items = newCopies.filter(isDocument);
  return Array.isArray(value)
    ? items
    : {
        ...(value as object),
        items,
        ...(newCopies.includes(undefined) && { coverage: 'partial' }),
      };
}
