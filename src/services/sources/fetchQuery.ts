import {
  getCountFromServer,
  getDocsFromServer,
  type Query,
} from 'firebase/firestore';
import type { ZodType } from 'zod';
import { awaitResponse } from '../errors';
import type { ParseErrorHandler } from '../parseError';
import { parseSnapshot } from './subscribeToQuery';

/** Resolves to the valid documents. */
export async function fetchItems<Item>(
  query: Query,
  itemSchema: ZodType<Item>,
  onParseError: ParseErrorHandler,
): Promise<Item[]> {
  const snapshot = await awaitResponse(getDocsFromServer(query));
  return snapshot.docs
    .map(document => parseSnapshot(itemSchema, document, onParseError))
    .filter(item => item !== undefined);
}

export async function fetchCount(query: Query): Promise<number> {
  const snapshot = await awaitResponse(getCountFromServer(query));
  return snapshot.data().count;
}
