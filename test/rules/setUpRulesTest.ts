import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  EMULATOR_HOST,
  EMULATOR_PORTS,
} from '../../dev/emulators/emulatorConfig';
import { TEST_ACCOUNTS } from '../../dev/testAccounts';
import { setUpTestServer } from '../fixtures/testServer';

const PROJECT_ID = `demo-jiwar-rules-${process.env.JEST_WORKER_ID}`;

export const ALLOWED = 'allowed';
export const DENIED = 'permission-denied';
export const RULES_SOURCE = readFileSync(
  join(__dirname, '../../firestore.rules'),
  'utf8',
);

/** Resolves to `ALLOWED` or the error code. */
export function getOutcome(request) {
  return request.then(
    () => ALLOWED,
    error => error.code,
  );
}

function buildClaims(uid) {
  const { role = 'citizen', departmentId } =
    TEST_ACCOUNTS.find(account => account.uid === uid) ?? {};
  return role === 'officer' ? { role, departmentId } : { role };
}

function createClient(firestore) {
  return {
    firestore,
    getDocument: path => getOutcome(getDocFromServer(doc(firestore, path))),
    listDocuments: (path, ...constraints) =>
      getOutcome(
        getDocsFromServer(query(collection(firestore, path), ...constraints)),
      ),
    setDocument: (path, data) => getOutcome(setDoc(doc(firestore, path), data)),
    updateDocument: (path, changes) =>
      getOutcome(updateDoc(doc(firestore, path), changes)),
    deleteDocument: path => getOutcome(deleteDoc(doc(firestore, path))),
  };
}

/**
 * `server` bypasses the rules. `getClient` takes a uid or `guest`, and its client keeps
 * the account's seeded claims, like a token that has not expired.
 */
export function setUpRulesTest() {
  const server = setUpTestServer(PROJECT_ID);
  const clientsByUid = new Map();
  let environment;

  beforeAll(async () => {
    // The SDK logs each denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: {
        host: EMULATOR_HOST,
        port: EMULATOR_PORTS.firestore,
        rules: RULES_SOURCE,
      },
    });
  });

  afterAll(() => environment.cleanup());

  function getClient(uid) {
    if (!clientsByUid.has(uid)) {
      const context =
        uid === 'guest'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(uid, buildClaims(uid));
      clientsByUid.set(uid, createClient(context.firestore()));
    }
    return clientsByUid.get(uid);
  }

  return { server, getClient };
}
