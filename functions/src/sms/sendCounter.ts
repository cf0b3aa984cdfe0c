import {
  FieldValue,
  type DocumentReference,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { readDocument } from '../database/prefetch';
import type { ServerContext } from '../runtime/context';

/** A limit on the messages of one fixed window, which many callers write at once. */
export interface SendCounter {
  /** Holds `sentCount`. A TTL policy deletes it after `resetsAt`. */
  reference: DocumentReference;
  maxCount: number;
  resetsAt: Date;
}

/** Takes no lock, so senders that read at the same time can together exceed `maxCount`. */
export async function readSentCount(
  context: ServerContext,
  counter: SendCounter,
): Promise<number> {
  return (await readDocument(context, counter.reference)).get('sentCount') ?? 0;
}

export function incrementSentCount(
  batch: WriteBatch,
  counter: SendCounter,
  increment: 1 | -1,
): void {
  batch.set(
    counter.reference,
    { sentCount: FieldValue.increment(increment), expiresAt: counter.resetsAt },
    { merge: true },
  );
}
