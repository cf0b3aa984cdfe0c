import {
  GrpcStatus,
  type DocumentSnapshot,
  type Firestore,
  type ReadOnlyTransactionOptions,
  type ReadWriteTransactionOptions,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { hasGrpcStatus, requireUnchanged } from '../database/optimisticWrites';

interface CommitGuard {
  /** The caller's `users` document, as it was when the call was authorised. */
  callerSnapshot: DocumentSnapshot;
  canChangeCaller: boolean;
  /** Refuses unless a later version of that document still allows the call. */
  reauthoriseCaller(snapshot: DocumentSnapshot): void;
}

/** Repeats `commit` if its precondition on the caller's document failed although the call is still allowed. */
async function commitWhileAuthorised<Result>(
  guard: CommitGuard,
  commit: (callerSnapshot: DocumentSnapshot) => Promise<Result>,
): Promise<Result> {
  try {
    return await commit(guard.callerSnapshot);
  } catch (error) {
    if (!hasGrpcStatus(error, GrpcStatus.FAILED_PRECONDITION)) {
      throw error;
    }
    const callerSnapshot = await guard.callerSnapshot.ref.get();
    const isHandlerConflict =
      callerSnapshot.updateTime?.valueOf() ===
      guard.callerSnapshot.updateTime?.valueOf();
    if (isHandlerConflict) {
      throw error;
    }
    guard.reauthoriseCaller(callerSnapshot);
    return commitWhileAuthorised({ ...guard, callerSnapshot }, commit);
  }
}

function runGuardedTransaction<Result>(
  firestore: Firestore,
  guard: CommitGuard,
  updateFunction: (transaction: Transaction) => Promise<Result>,
  options?: ReadWriteTransactionOptions | ReadOnlyTransactionOptions,
): Promise<Result> {
  // A precondition cannot follow another write of the same document, so this case costs a read.
  if (guard.canChangeCaller || options?.readOnly) {
    return firestore.runTransaction(async transaction => {
      guard.reauthoriseCaller(await transaction.get(guard.callerSnapshot.ref));
      return updateFunction(transaction);
    }, options);
  }
  return commitWhileAuthorised(guard, callerSnapshot =>
    firestore.runTransaction(async transaction => {
      const result = await updateFunction(transaction);
      requireUnchanged(transaction, callerSnapshot);
      return result;
    }, options),
  );
}

/** Records the writes, so that the commit can be repeated after a change of the caller's profile. */
function createGuardedBatch(
  firestore: Firestore,
  guard: CommitGuard,
): WriteBatch {
  const writes: ((batch: WriteBatch) => void)[] = [];

  function createRecorder(methodName: Exclude<keyof WriteBatch, 'commit'>) {
    return (...parameters: unknown[]): WriteBatch => {
      writes.push(batch => Reflect.apply(batch[methodName], batch, parameters));
      return guardedBatch;
    };
  }

  const guardedBatch: WriteBatch = {
    create: createRecorder('create'),
    set: createRecorder('set'),
    update: createRecorder('update'),
    delete: createRecorder('delete'),
    commit: () =>
      commitWhileAuthorised(guard, async callerSnapshot => {
        const batch = firestore.batch();
        requireUnchanged(batch, callerSnapshot);
        writes.forEach(addWrite => addWrite(batch));
        return (await batch.commit()).slice(1);
      }),
  };
  return guardedBatch;
}

/**
 * Returns a client whose transactions and batches commit only while the caller is still
 * authorised. A write through a `DocumentReference` is not guarded, so a handler makes none.
 */
export function guardCommits(
  firestore: Firestore,
  guard: CommitGuard,
): Firestore {
  const overrides: Pick<Firestore, 'batch' | 'runTransaction'> = {
    batch: () => createGuardedBatch(firestore, guard),
    runTransaction: (updateFunction, options) =>
      runGuardedTransaction(firestore, guard, updateFunction, options),
  };
  return new Proxy(firestore, {
    get(target, key) {
      const value = Reflect.get(overrides, key) ?? Reflect.get(target, key);
      return typeof value === 'function' ? value.bind(target) : value;
    },
  });
}
