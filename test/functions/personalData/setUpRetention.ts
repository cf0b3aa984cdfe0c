import { addMonths } from 'date-fns/addMonths';
import { Query } from 'firebase-admin/firestore';
import { jobs } from '../../../functions/src/features';
import { runAfterNextCall } from '../../fixtures/interleaving';
import { setUpTestServer } from '../../fixtures/testServer';

export const AFTER_PERIOD = addMonths(new Date(), 7);

export function runAfterNextQuery(collectionId, runAction) {
  runAfterNextCall(
    Query.prototype,
    'get',
    runAction,
    ({ docs }) => docs[0]?.ref.parent.id === collectionId,
  );
}

/** Sets a retention period of 6 months before each test. Jobs run at `AFTER_PERIOD` by default. */
export function setUpRetention() {
  const server = setUpTestServer();

  function runJob(name, overrides = {}) {
    return jobs[name].runJob(
      server.createContext(null, { now: AFTER_PERIOD, ...overrides }),
    );
  }

  function applyRetention(overrides) {
    return runJob('applyRetention', overrides);
  }

  function setPeriod(retentionMonths) {
    return server.callFunction('admin', 'updateSettings', { retentionMonths });
  }

  async function listOwnerIds() {
    return (await server.readCollection('complaints')).map(
      ({ userId }) => userId,
    );
  }

  beforeEach(() => setPeriod(6));
  afterEach(() => jest.restoreAllMocks());

  return { server, runJob, applyRetention, setPeriod, listOwnerIds };
}
