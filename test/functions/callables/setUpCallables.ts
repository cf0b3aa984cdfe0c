import { createFunctions } from '../../../functions/src/createFunctions';
import { createStorageFunctions } from '../../../functions/src/storage/createStorageFunctions';
import { setUpTestServer } from '../../fixtures/testServer';
import { createMemoryBucket } from '../storage/memoryBucket';

/** The test server with every production callable, including those of storage. */
export function setUpCallables() {
  const server = setUpTestServer();
  const functions = {
    ...createFunctions(server.dependencies),
    ...createStorageFunctions(server.dependencies, createMemoryBucket),
  };

  /** Resolves to `fulfilled` or the refusal reason. Any other error rejects. */
  async function getCallOutcome(uid, name, data) {
    try {
      await functions[name].run({ data, auth: uid ? { uid } : undefined });
      return 'fulfilled';
    } catch (error) {
      if (!error.details?.reason) {
        throw error;
      }
      return error.details.reason;
    }
  }

  const callableNames = Object.keys(functions)
    .filter(name => functions[name].__endpoint.callableTrigger)
    .sort();

  return { server, callableNames, getCallOutcome };
}
