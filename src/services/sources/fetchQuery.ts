import {
  getCountFromServer,
  getDocsFromServer,
  type Query,
} from 'firebase/firestore';
import type { ZodType } from 'zod';
import { awaitResponse } from '../errors';
import { parseSnapshot } from './subscribeToQuery';

export async function fetchItems<Item>(
  query: Query,
  itemSchema: ZodType<Item>,
): Promise<Item[]> {
  const snapshot = await awaitResponse(getDocsFromServer(query));
  return snapshot.docs.map(document => parseSnapshot(itemSchema, document));
}

export async function fetchCount(query: Query): Promise<number> {
  const snapshot = await awaitResponse(getCountFromServer(query));
  return snapshot.data().count;
}
