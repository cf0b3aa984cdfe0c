import { onSnapshot, type Query } from 'firebase/firestore';
import { classifyFirebaseError } from '../errors';
import type { ValueSource } from './valueSource';

/** Limits the reads on a busy day. */
const CHECK_INTERVAL_MS = 3000;
/** A change that none of the queries shows appears after this many checks. */
const MAX_SKIPPED_CHECK_COUNT = 20;

/** Firestore has no live count, so this repeats the request of `source` after a result of `changeQueries` changes. */
export function repeatOnChange<Value>(
  source: ValueSource<Value>,
  changeQueries: Query[],
): ValueSource<Value> {
  return {
    ...source,
    subscribe(onValue, onError, onParseError) {
      let cancelRequest = source.subscribe(
        handleValue,
        handleError,
        onParseError,
      );
      let isRequestPending = true;
      let hasValue = false;
      let hasChanged = false;
      let skippedCheckCount = 0;

      function handleValue(value: Value): void {
        isRequestPending = false;
        hasValue = true;
        onValue(value);
      }

      function handleError(error: unknown): void {
        isRequestPending = false;
        onError(error);
      }

      const checkTimer = setInterval(() => {
        skippedCheckCount += 1;
        if (
          !isRequestPending &&
          (hasChanged || skippedCheckCount >= MAX_SKIPPED_CHECK_COUNT)
        ) {
          isRequestPending = true;
          hasChanged = false;
          skippedCheckCount = 0;
          cancelRequest = source.subscribe(
            handleValue,
            handleError,
            onParseError,
          );
        }
      }, CHECK_INTERVAL_MS);

      const unsubscribers = changeQueries.map(changeQuery => {
        let hasInitialResult = false;
        return onSnapshot(
          changeQuery,
          () => {
            // An initial result that arrives after the value can include a later change.
            hasChanged ||= hasInitialResult || hasValue;
            hasInitialResult = true;
          },
          error => onError(classifyFirebaseError(error)),
        );
      });

      return () => {
        clearInterval(checkTimer);
        cancelRequest();
        unsubscribers.forEach(unsubscribe => unsubscribe());
      };
    },
  };
}
