import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import type { AtomicWriter } from './documents';

const MAX_ATTEMPT_COUNT = 40;
const BASE_DELAY_MS = 100;
const MAX_DELAY_MS = 1000;

/** Adds a write that fails the commit if the document changed after `snapshot` was read. */
export function writeIfUnchanged(
  writer: AtomicWriter,
  snapshot: DocumentSnapshot,
  data: DocumentData,
): void {
  if (snapshot.exists) {
    writer.update(snapshot.ref, data, { lastUpdateTime: snapshot.updateTime });
  } else {
    writer.create(snapshot.ref, data);
  }
}

/**
 * Fails the commit if the document changed after `snapshot` was read. The document already
 * stores its `id`, so the write keeps its update time and fails no concurrent commit.
 */
export function requireUnchanged(
  writer: AtomicWriter,
  snapshot: DocumentSnapshot,
): void {
  writeIfUnchanged(writer, snapshot, { id: snapshot.id });
}

/**
 * Like `requireUnchanged` without its additional write, for a document that the commit updates.
 * The returned writer adds the precondition to its first update of that document.
 */
export function createPreconditionWriter(
  writer: AtomicWriter,
  snapshot: DocumentSnapshot,
): AtomicWriter {
  let hasPrecondition = false;
  return {
    create: writer.create.bind(writer),
    set: writer.set.bind(writer),
    delete: writer.delete.bind(writer),
    update(reference, data, ...precondition) {
      if (hasPrecondition || !reference.isEqual(snapshot.ref)) {
        writer.update(reference, data, ...precondition);
      } else {
        writeIfUnchanged(writer, snapshot, data);
        hasPrecondition = true;
      }
    },
  };
}

export function hasGrpcStatus(error: unknown, status: GrpcStatus): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === status
  );
}

/** A missing or building index has the same status as a failed `lastUpdateTime` precondition. */
function isIndexError(error: unknown): boolean {
  return (
    hasGrpcStatus(error, GrpcStatus.FAILED_PRECONDITION) &&
    /\bindex(es)?\b/i.test(String(error))
  );
}

export function isWriteConflict(error: unknown): boolean {
  // Reading `GrpcStatus` loads the gRPC client, so doing it at module scope doubles the cold start.
  const conflictStatuses = [
    GrpcStatus.ABORTED,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
  ];
  return (
    conflictStatuses.some(status => hasGrpcStatus(error, status)) &&
    !isIndexError(error)
  );
}

/** A `catch` handler that rethrows every other error. */
export function ignoreWriteConflict(error: unknown): void {
  if (!isWriteConflict(error)) {
    throw error;
  }
}

/** Repeats `attemptWrite` after each write conflict, with exponential backoff and full jitter. */
export async function retryOnWriteConflict<Result>(
  attemptWrite: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptWrite();
    } catch (error) {
      if (!isWriteConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await waitForDelay(
        Math.random() *
          Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** attemptCount),
      );
    }
  }
}

async function commitBatch<Result>(
  firestore: Firestore,
  addWrites: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  const batch = firestore.batch();
  const result = await addWrites(batch);
  await batch.commit();
  return result;
}

/** `addWrites` reads without locks and writes with preconditions. It runs again after a conflict. */
export function commitOptimisticBatch<Result>(
  firestore: Firestore,
  addWrites: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  return retryOnWriteConflict(() => commitBatch(firestore, addWrites));
}

/**
 * Like `commitOptimisticBatch`, but each attempt after the first locks `contendedReference`.
 * Continuous writes of that document without a precondition would otherwise fail every attempt.
 */
export async function commitWithLockFallback<Result>(
  firestore: Firestore,
  contendedReference: DocumentReference,
  addWrites: (writer: AtomicWriter) => Promise<Result>,
): Promise<Result> {
  try {
    return await commitBatch(firestore, addWrites);
  } catch (error) {
    ignoreWriteConflict(error);
  }
  return retryOnWriteConflict(() =>
    firestore.runTransaction(
      async transaction => {
        await transaction.get(contendedReference);
        return addWrites(transaction);
      },
      { maxAttempts: 1 },
    ),
  );
}
