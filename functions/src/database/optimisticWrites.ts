import {
  GrpcStatus,
  type DocumentData,
  type DocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { setTimeout as waitForDelay } from 'node:timers/promises';

const MAX_ATTEMPT_COUNT = 40;
const BASE_DELAY_MS = 100;
const MAX_DELAY_MS = 1000;

/** Adds a write that fails the batch if the document changed after `snapshot` was read. */
export function writeIfUnchanged(
  batch: WriteBatch,
  snapshot: DocumentSnapshot,
  data: DocumentData,
): void {
  if (snapshot.exists) {
    batch.update(snapshot.ref, data, { lastUpdateTime: snapshot.updateTime });
  } else {
    batch.create(snapshot.ref, data);
  }
}

export function hasGrpcStatus(error: unknown, status: GrpcStatus): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === status
  );
}

export function isWriteConflict(error: unknown): boolean {
  // Reading `GrpcStatus` loads the gRPC client, so doing it at module scope doubles the cold start.
  const conflictStatuses = [
    GrpcStatus.ABORTED,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
  ];
  return conflictStatuses.some(status => hasGrpcStatus(error, status));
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
