import {
  onSnapshot,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import type * as z from 'zod';
import type { Unsubscribe } from '../../platform/device';
import { classifyFirebaseError } from '../errors';
import type { ParseErrorHandler } from '../parseError';
import { createCachedItemsSchema, parseCachedValue } from './cachedValues';
import { findNewestCopy, type CollectionValue } from './documentCopies';
import { findDocumentOrigin, type DocumentOrigin } from './documentOrigin';
import { parseSnapshot, subscribeToQuery } from './subscribeToQuery';

/** `onError` means that the load failed. `onParseError` means that an item was omitted from a list. */
export type Subscribe<Value> = (
  onValue: (value: Value) => void,
  onError: (error: unknown) => void,
  onParseError: ParseErrorHandler,
) => Unsubscribe;

/** Describes server data for `useRemoteValue`. Sources with the same `cacheKey` and `revision` are the same source. */
export interface ValueSource<Value> {
  cacheKey: string;
  /** A change replaces the source and subscribes again, but keeps the value. */
  revision?: string;
  /** Returns the schema of the persisted copy. */
  getSchema(onParseError: ParseErrorHandler): z.ZodType<Value>;
  /** Emits only values that the server confirmed. */
  subscribe: Subscribe<Value>;
  /** Reduces a value to the part that is persisted. */
  selectPersistedValue?(value: Value): Value;
  origin?: DocumentOrigin;
  /** Derives the cached value from all those of the `origin` collection, which are newest first. */
  deriveCachedValue?(
    values: CollectionValue[],
    onParseError: ParseErrorHandler,
  ): Value | undefined;
  /** Defaults to true. A source that is not persisted has no cached value. */
  isPersisted?: boolean;
  /** By default the persisted copy belongs to the signed-in user. */
  isSharedAcrossAccounts?: boolean;
}

/** Emits null for an absent document, and fails for an invalid one. */
function subscribeToDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
  onValue: (value: Value | null) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    snapshot => {
      if (snapshot.metadata.fromCache) {
        return;
      }
      const value = snapshot.exists()
        ? parseSnapshot(schema, snapshot, onError)
        : null;
      if (value !== undefined) {
        onValue(value);
      }
    },
    error => onError(classifyFirebaseError(error)),
  );
}

/** A live document. */
export function createDocumentSource<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
): ValueSource<Value | null> {
  return {
    cacheKey: reference.path,
    getSchema: () => schema.nullable(),
    origin: findDocumentOrigin(schema, reference.id),
    deriveCachedValue(values, onParseError) {
      const copy = findNewestCopy(values, reference.id);
      return parseCachedValue(
        reference.path,
        schema.nullish(),
        copy,
        onParseError,
      );
    },
    subscribe: (onValue, onError) =>
      subscribeToDocument(reference, schema, onValue, onError),
  };
}

/** The whole live result of a small or limited query. */
export function createQuerySource<Item>(
  cacheKey: string,
  itemSchema: z.ZodType<Item>,
  query: Query,
): ValueSource<Item[]> {
  return {
    cacheKey,
    origin: findDocumentOrigin(itemSchema),
    getSchema: onParseError =>
      createCachedItemsSchema(cacheKey, itemSchema, onParseError),
    subscribe: (onValue, onError, onParseError) =>
      subscribeToQuery(
        query,
        itemSchema,
        items => onValue(items),
        onError,
        onParseError,
      ),
  };
}

/** Like `createQuerySource`, for a query that contains the current time. Each subscription calls `buildQuery`. */
export function createTimeDependentSource<Item>(
  cacheKey: string,
  itemSchema: z.ZodType<Item>,
  buildQuery: () => Query,
): ValueSource<Item[]> {
  const createSource = (): ValueSource<Item[]> =>
    createQuerySource(cacheKey, itemSchema, buildQuery());
  return {
    ...createSource(),
    subscribe: (...handlers) => createSource().subscribe(...handlers),
  };
}

/** A request that is sent once for each subscription. */
export function createRequestSource<Value>(
  cacheKey: string,
  schema: z.ZodType<Value>,
  sendRequest: () => Promise<Value>,
): ValueSource<Value> {
  return {
    cacheKey,
    getSchema: () => schema,
    subscribe(onValue, onError) {
      let isSubscribed = true;
      sendRequest().then(
        value => isSubscribed && onValue(value),
        (error: unknown) => isSubscribed && onError(error),
      );
      return () => {
        isSubscribed = false;
      };
    },
  };
}
