import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import type { Callable } from '../../functions/src/runtime/createCallable';

/** The baseline of `npm run bench`: a callable with one write and nothing else. */
export function createBenchmarkFunctions(): Record<string, Callable> {
  return {
    writeBaselineDocument: onCall(async () => {
      await getFirestore()
        .collection('devBaselineWrites')
        .add({ createdAt: new Date() });
    }),
  };
}
