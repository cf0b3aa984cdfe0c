import express from 'express';
import { once } from 'node:events';
import { createShareHandler } from '../../../functions/src/sharing/createShareHandler';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const MAX_REQUESTS_PER_MINUTE = 2;

let httpServer;

async function sendRequest(method, sourceAddress = '192.0.2.1') {
  const response = await fetch(
    `http://127.0.0.1:${httpServer.address().port}/`,
    {
      method,
      headers: { 'X-Forwarded-For': sourceAddress },
    },
  );
  await response.text();
  return response;
}

beforeEach(async () => {
  httpServer = express()
    .use(createShareHandler(server.dependencies, MAX_REQUESTS_PER_MINUTE))
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
});

afterEach(() => once(httpServer.close(), 'close'));

test('refuses a POST', async () => {
  expect((await sendRequest('POST')).status).toBe(405);
});

test('refuses only the source address that has reached the limit', async () => {
  for (let index = 0; index < MAX_REQUESTS_PER_MINUTE; index += 1) {
    await sendRequest('HEAD');
  }

  const [limitedResponse, otherResponse] = await Promise.all([
    sendRequest('GET'),
    sendRequest('GET', '192.0.2.2'),
  ]);

  expect(limitedResponse.status).toBe(429);
  expect(Number(limitedResponse.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect(otherResponse.status).toBe(404);
});
