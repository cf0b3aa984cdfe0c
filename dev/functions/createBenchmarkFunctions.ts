import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import type { HttpsCallableFunction } from '../../functions/src/runtime/callableFunctions';

/** The baseline of `npm run bench`: a callable with one write and nothing else. */
export function createBenchmarkFunctions(): Record<
  string,
  HttpsCallableFunction
> {
  return {
    writeBaselineDocument: onCall(async () => {
      await getFirestore()
        .collection('devBaselineWrites')
        .add({ createdAt: new Date() });
    }),
  };
}
