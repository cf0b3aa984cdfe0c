/** Run by streamErrorRetry.test.ts in a child Jest process. Some of these tests fail on purpose. */
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getDocFromServer,
  getFirestore,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { appendFileSync } from 'node:fs';
import { constants, createServer } from 'node:http2';
import { setUpStreamErrorRetry } from '../fixtures/streamErrorRetry';

/** A gRPC frame header whose length field is 2 GB. */
const CORRUPT_FRAME = Buffer.from([0, 0x7f, 0xff, 0xff, 0xff]);

setUpStreamErrorRetry();

/** Makes the real SDK read from a server that answers with `respond`. It rejects as offline. */
async function readFromServer(respond) {
  const server = createServer().on('stream', stream => {
    // The client resets the stream.
    stream.on('error', () => {});
    respond(stream, { ':status': 200, 'content-type': 'application/grpc' });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const app = initializeApp({ projectId: 'demo-stream' }, randomUUID());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, '127.0.0.1', server.address().port);
  try {
    await getDocFromServer(doc(firestore, 'settings/public'));
  } finally {
    await deleteApp(app);
    server.close();
  }
}

function readCorruptStream() {
  return readFromServer((stream, headers) => {
    stream.respond(headers);
    stream.write(CORRUPT_FRAME);
  });
}

function failAssertion() {
  expect('actual').toBe('expected');
}

function failWithLogLine(line) {
  const [logPath] = JSON.parse(process.env.TEST_FIRESTORE_LOG_PATHS);
  appendFileSync(logPath, `${line}\n`);
  failAssertion();
}

/** Each attempt runs the next function. Further attempts pass. */
function defineAttempts(title, ...attempts) {
  test(title, async () => attempts.shift()?.());
}

defineAttempts('no failure');
defineAttempts('a stream error', readCorruptStream);
defineAttempts('a reset stream', () =>
  readFromServer(stream => stream.close(constants.NGHTTP2_CANCEL)),
);
defineAttempts('a write that the emulator failed', () =>
  failWithLogLine('StreamTransportClosedException: call already cancelled'),
);
defineAttempts('an emulator lock timeout', () =>
  failWithLogLine('WARNING: Operation failed: Transaction lock timeout.'),
);
defineAttempts('a denied request', () =>
  failWithLogLine("WARNING: Operation failed: false for 'list' @ L152"),
);
defineAttempts('a failed assertion', failAssertion);
defineAttempts('a missing assertion', () => expect.hasAssertions());
defineAttempts('another gRPC error', () =>
  readFromServer((stream, headers) =>
    stream.respond(
      { ...headers, 'grpc-status': 8, 'grpc-message': 'Quota exceeded' },
      { endStream: true },
    ),
  ),
);
defineAttempts(
  'a stream error, then a failed assertion',
  readCorruptStream,
  failAssertion,
);
defineAttempts('three stream errors', ...Array(3).fill(readCorruptStream));

describe('with a hook that fails once', () => {
  const hooks = [failAssertion];
  beforeEach(() => hooks.shift()?.());

  defineAttempts('a failed hook');
});
