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
import { basename, join } from 'node:path';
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

function buildUnsignedToken(uid) {
  const segments = [
    { alg: 'none', type: 'JWT' },
    { sub: uid, user_id: uid, auth_time: 0, ...buildClaims(uid) },
  ].map(segment => Buffer.from(JSON.stringify(segment)).toString('base64url'));
  return `${segments.join('.')}.`;
}

function buildRestFilter([fieldPath, operator, value]) {
  return {
    fieldFilter: {
      field: { fieldPath },
      op: operator === '==' ? 'EQUAL' : 'ARRAY_CONTAINS',
      value: { [`${typeof value}Value`]: value },
    },
  };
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
  const clientsByKey = new Map();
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

  function getClient(uid, sessionClaims = {}) {
    const key = JSON.stringify([uid, sessionClaims]);
    if (!clientsByKey.has(key)) {
      const context =
        uid === 'guest'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(uid, {
              ...buildClaims(uid),
              ...sessionClaims,
            });
      clientsByKey.set(key, createClient(context.firestore()));
    }
    return clientsByKey.get(key);
  }

  /** Uses the REST API, because the client SDK cannot send an offset. */
  async function listWithOffset(uid, path, filter, offset) {
    const parentPath = join('documents', path, '..');
    const response = await fetch(
      `http://${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/${parentPath}:runQuery`,
      {
        method: 'POST',
        headers:
          uid === 'guest'
            ? {}
            : { Authorization: `Bearer ${buildUnsignedToken(uid)}` },
        body: JSON.stringify({
          structuredQuery: {
            from: [{ collectionId: basename(path) }],
            where: buildRestFilter(filter),
            limit: 20,
            offset,
          },
        }),
      },
    );
    const body = await response.text();
    return { 200: ALLOWED, 403: DENIED }[response.status] ?? body;
  }

  return { server, getClient, listWithOffset };
}
