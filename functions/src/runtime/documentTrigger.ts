import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import type { ZodType } from 'zod';
import { parseDocument } from '../database/documents';
import { createServerContext, type ServerContext } from './context';
import { BACKGROUND_TIMEOUT_SECONDS } from './scheduledJob';
import type { ServerDependencies } from './serverDependencies';

export interface DocumentTrigger {
  pathPattern: string;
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

export function createTriggerFunction(
  dependencies: ServerDependencies,
  { pathPattern, handleSnapshot }: DocumentTrigger,
): ReturnType<typeof onDocumentCreated> {
  return onDocumentCreated(
    {
      document: pathPattern,
      retry: true,
      timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS,
    },
    async ({ data: snapshot }) => {
      // The emulator also sends this event for the deletion of an absent document.
      if (snapshot?.exists) {
        await handleSnapshot(createServerContext(dependencies), snapshot);
      }
    },
  );
}
