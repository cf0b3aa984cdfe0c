import type {
  DocumentSnapshot,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import {
  onDocumentCreated,
  onDocumentUpdated,
} from 'firebase-functions/firestore';
import type { ZodType } from 'zod';
import { parseDocument } from '../database/documents';
import { createServerContext, type ServerContext } from './context';
import { BACKGROUND_TIMEOUT_SECONDS } from './scheduledJob';
import type { ServerDependencies } from './serverDependencies';

export interface DocumentTrigger {
  pathPattern: string;
  /** If present, the trigger runs when an update changes this field, and not on creation. */
  fieldName?: string;
  /** If present, selects the documents that `resumeTasks` handles again. */
  buildPendingQuery?(firestore: Firestore): Query;
  handleSnapshot(
    context: ServerContext,
    snapshot: DocumentSnapshot,
  ): Promise<void>;
}

/** Calls `handleDocument` for each new document at `pathPattern`. A failure is retried, so it must be safe to run twice. */
export function defineDocumentTrigger<Value>(
  pathPattern: string,
  schema: ZodType<Value>,
  handleDocument: (context: ServerContext, document: Value) => Promise<void>,
): DocumentTrigger {
  return {
    pathPattern,
    handleSnapshot: (context, snapshot) =>
      handleDocument(context, parseDocument(schema, snapshot)),
  };
}

/**
 * Like `defineDocumentTrigger`, for a document that records pending work, which `resumeTasks` runs
 * until it is complete. `runTask` then deletes it, or sets `isComplete` if `isRetainedAfterCompletion`.
 */
export function defineTaskTrigger<Task>(
  collectionId: string,
  schema: ZodType<Task>,
  runTask: (context: ServerContext, task: Task) => Promise<void>,
  { isRetainedAfterCompletion = false } = {},
): DocumentTrigger {
  return {
    ...defineDocumentTrigger(`${collectionId}/{taskId}`, schema, runTask),
    buildPendingQuery(firestore) {
      const tasks = firestore.collection(collectionId);
      return isRetainedAfterCompletion
        ? tasks.where('isComplete', '==', false)
        : tasks;
    },
  };
}

/** Like `defineDocumentTrigger`, for each update that changes the primitive value of `fieldName`. */
export function defineFieldTrigger(
  pathPattern: string,
  fieldName: string,
  handleChange: (context: ServerContext, documentId: string) => Promise<void>,
): DocumentTrigger {
  return {
    pathPattern,
    fieldName,
    handleSnapshot: (context, { id }) => handleChange(context, id),
  };
}

export function createTriggerFunction(
  dependencies: ServerDependencies,
  { pathPattern, fieldName, handleSnapshot }: DocumentTrigger,
): ReturnType<typeof onDocumentCreated | typeof onDocumentUpdated> {
  const options = {
    document: pathPattern,
    retry: true,
    timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS,
  };
  if (fieldName !== undefined) {
    return onDocumentUpdated(options, async ({ data: change }) => {
      if (
        change &&
        change.before.get(fieldName) !== change.after.get(fieldName)
      ) {
        await handleSnapshot(createServerContext(dependencies), change.after);
      }
    });
  }
  return onDocumentCreated(options, async ({ data: snapshot }) => {
    // The emulator also sends this event for the deletion of an absent document.
    if (snapshot?.exists) {
      await handleSnapshot(createServerContext(dependencies), snapshot);
    }
  });
}
