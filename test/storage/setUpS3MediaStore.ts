import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { DEMO_FIREBASE_OPTIONS } from '../../dev/emulators/emulatorConfig';
import { createMediaStorage } from '../../functions/src/storage/createMediaStorage';
import { createS3MediaStore } from '../../src/services/production/createS3MediaStore';
import { seedComplaint } from '../fixtures/complaints';
import { setUpTestServer } from '../fixtures/testServer';
import { putContent, setUpTestBucket } from './testBucket';

/** Serves callables at `/{uid}/api/{name}`, because the emulator's entry has no bucket. */
function createCallableServer(server) {
  return createServer(async (request, response) => {
    const [, uid, , name] = request.url.split('/');
    const { data } = await json(request);
    response.setHeader('Connection', 'close');
    try {
      const result = await server.callFunction(
        uid === 'guest' ? null : uid,
        name,
        data,
      );
      response.end(JSON.stringify({ result: result ?? null }));
    } catch (error) {
      if (!error.httpErrorCode) {
        console.error(error);
      }
      response
        .writeHead(error.httpErrorCode?.status ?? 500)
        .end(JSON.stringify({ error }));
    }
  });
}

/** Connects the production `MediaStore` to the storage functions and a bucket. */
export function setUpS3MediaStore({
  server = setUpTestServer(),
  bucket = setUpTestBucket(),
} = {}) {
  const app = initializeApp(DEMO_FIREBASE_OPTIONS);
  const contentByUri = new Map();
  let isAvailable = true;
  const findBucket = () => (isAvailable ? bucket : null);
  const callableServer = createCallableServer(server);

  async function putFile({ fileUri, url, headers, abortSignal }) {
    return {
      statusCode: await putContent(
        url,
        contentByUri.get(fileUri),
        headers,
        abortSignal,
      ),
    };
  }

  beforeAll(() => once(callableServer.listen(0, '127.0.0.1'), 'listening'));

  beforeEach(() => {
    isAvailable = true;
    server.dependencies.findBucket = findBucket;
    server.dependencies.mediaStorage = createMediaStorage(
      findBucket,
      server.dependencies.getCurrentTime,
    );
  });

  afterAll(async () => {
    await once(callableServer.close(), 'close');
    await deleteApp(app);
  });

  return {
    putFile,

    createMediaStore(uid = 'citizen-a', fileUploader = { putFile }) {
      return createS3MediaStore({
        firebase: {
          functions: getFunctions(
            app,
            `http://127.0.0.1:${callableServer.address().port}/${uid}`,
          ),
        },
        fileSystem: { getSizeBytes: async uri => contentByUri.get(uri).length },
        fileUploader,
      });
    },

    createFile(content, mimeType = 'image/jpeg') {
      const uri = `file:///${contentByUri.size}`;
      contentByUri.set(uri, content);
      return { uri, mimeType };
    },

    submitAttachment(attachment, overrides = {}) {
      return seedComplaint(server, {
        attachments: [{ kind: 'photo', ...attachment }],
        ...overrides,
      });
    },

    disableStorage() {
      isAvailable = false;
    },
  };
}
