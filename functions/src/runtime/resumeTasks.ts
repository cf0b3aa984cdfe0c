import pMap from 'p-map';
import { SECOND_MS } from '../../../domain/dateTime';
import { processEachDocument } from '../database/processQueryInPages';
import type { ServerContext } from './context';
import type { DocumentTrigger } from './documentTrigger';
import { BACKGROUND_TIMEOUT_SECONDS } from './scheduledJob';

async function resumePendingTasks(
  context: ServerContext,
  { buildPendingQuery, handleSnapshot }: DocumentTrigger,
): Promise<void> {
  if (!buildPendingQuery) {
    return;
  }
  // A task that was written after this time can still have a run in progress.
  const cutoffMs =
    context.now.getTime() - BACKGROUND_TIMEOUT_SECONDS * SECOND_MS;
  await processEachDocument(
    buildPendingQuery(context.firestore),
    async snapshot => {
      if (snapshot.updateTime.toMillis() < cutoffMs) {
        await handleSnapshot(context, snapshot);
      }
    },
  );
}

/** Runs the incomplete tasks of every `defineTaskTrigger`, because a trigger's retries end after 24 hours. */
export async function resumeTasks(
  context: ServerContext,
  triggers: DocumentTrigger[],
): Promise<void> {
  await pMap(triggers, trigger => resumePendingTasks(context, trigger), {
    stopOnError: false,
  });
}
