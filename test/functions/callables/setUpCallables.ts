import { createMemoryBucket } from '../../../dev/functions/memoryBucket';
import { callables } from '../../../functions/src/features';
import { setUpTestServer } from '../../fixtures/testServer';

/** The test server with a bucket, so that the storage callables work too. */
export function setUpCallables() {
  const server = setUpTestServer();

  beforeEach(() => {
    server.dependencies.findBucket = createMemoryBucket;
  });

  /** Resolves to `fulfilled` or the refusal reason. A server error rejects with its logged cause. */
  async function getCallOutcome(uid, name, data) {
    try {
      await server.callFunction(uid, name, data);
      return 'fulfilled';
    } catch (error) {
      if (error.details.reason === 'server-error') {
        throw server.logEntries.findLast(entry => entry.error).error;
      }
      return error.details.reason;
    }
  }

  const callableNames = callables.map(callable => callable.name).sort();

  return { server, callableNames, getCallOutcome };
}
