import pMap from 'p-map';
import { DAY_MS } from '../../../domain/dateTime';
import { processEachDocument } from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import { deleteUnusedAccounts } from './deleteUnusedAccounts';
import { eraseAccountData } from './eraseAccountData';

/** Covers two daily runs, so that one failed run misses no account. */
const RECHECK_PERIOD_MS = 2 * DAY_MS;

/** Another user's call that overlapped an erasure can have added a notification or a name after it. */
function repeatRecentErasures(context: ServerContext): Promise<void> {
  const startTime = new Date(context.now.getTime() - RECHECK_PERIOD_MS);
  return processEachDocument(
    context.firestore.collection('users').where('deletedAt', '>', startTime),
    snapshot => eraseAccountData(context, snapshot),
  );
}

/** Includes those that expire before the next run, so that none outlasts its period. */
function endInheritedSuspensions({
  firestore,
  now,
}: ServerContext): Promise<void> {
  const nextRunTime = new Date(now.getTime() + DAY_MS);
  return processEachDocument(
    firestore.collection('users').where('suspensionEndsAt', '<', nextRunTime),
    ({ ref, updateTime }) =>
      ref.update(
        { suspended: false, suspensionEndsAt: null },
        { lastUpdateTime: updateTime },
      ),
  );
}

export async function completeAccountDeletions(
  context: ServerContext,
): Promise<void> {
  await pMap(
    [repeatRecentErasures, endInheritedSuspensions, deleteUnusedAccounts],
    runStep => runStep(context),
    { concurrency: 1, stopOnError: false },
  );
}
