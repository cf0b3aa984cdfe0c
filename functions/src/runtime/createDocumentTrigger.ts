import { onDocumentCreated } from 'firebase-functions/firestore';
import type { ZodType } from 'zod';
import { parseDocument } from '../database/documents';
import { createServerContext, type ServerContext } from './context';
import { BACKGROUND_TIMEOUT_SECONDS } from './createScheduledJob';
import type { ServerDependencies } from './serverDependencies';

/** Calls `handleDocument` for each new document at `pathPattern`. A failure is retried, so it must be safe to run twice. */
export function createDocumentTrigger<Value>(
  dependencies: ServerDependencies,
  pathPattern: string,
  schema: ZodType<Value>,
  handleDocument: (context: ServerContext, document: Value) => Promise<void>,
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
        await handleDocument(
          createServerContext(dependencies),
          parseDocument(schema, snapshot),
        );
      }
    },
  );
}
