import pMap from 'p-map';
import { processEachDocument } from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import {
  buildPersonalDataQuery,
  PERSONAL_DATA_INVENTORY,
} from './personalDataInventory';

/**
 * Handles each inventory entry and each document separately, and rejects at the end if any
 * failed. A retry completes a partial run.
 */
export async function erasePersonalData(
  context: ServerContext,
  userId: string,
): Promise<void> {
  await pMap(
    PERSONAL_DATA_INVENTORY,
    entry =>
      processEachDocument(
        buildPersonalDataQuery(context.firestore, entry, userId),
        snapshot => entry.eraseDocument(snapshot, context, userId),
      ),
    { concurrency: 1, stopOnError: false },
  );
}
