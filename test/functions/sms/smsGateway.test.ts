import * as logger from 'firebase-functions/logger';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createSmsGateway } from '../../../functions/src/sms/createSmsGateway';
import { findSmsConfiguration } from '../../../functions/src/sms/smsParameters';

jest.mock('firebase-functions/logger');

const PHONE = '+96892123456';
const TEXT = 'رمز التحقق في جوار: 012345';

let server;

async function startGateway(handleResponse, timeoutMs?: number) {
  const requests = [];
  server = createServer(async (request, response) => {
    const { method, headers } = request;
    requests.push({ method, headers, body: await json(request) });
    handleResponse(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const configuration = {
    url: `http://127.0.0.1:${server.address().port}/messages`,
    authorization: 'Bearer test-token',
    senderId: 'Jiwar',
  };
  return {
    requests,
    gateway: createSmsGateway(() => configuration, timeoutMs),
  };
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
  delete process.env.SMS_GATEWAY_URL;
  jest.clearAllMocks();
});

test('posts the message in the documented format', async () => {
  const { gateway, requests } = await startGateway(response =>
    response.writeHead(202).end(),
  );

  await gateway.sendSms(PHONE, TEXT);

  expect(requests).toMatchObject([
    {
      method: 'POST',
      headers: {
        authorization: 'Bearer test-token',
        'content-type': 'application/json; charset=utf-8',
      },
      body: { from: 'Jiwar', to: PHONE, text: TEXT },
    },
  ]);
});

test.each([400, 401, 429, 500, 503])('rejects status %i', async status => {
  const { gateway } = await startGateway(response =>
    response.writeHead(status).end(),
  );

  await expect(gateway.sendSms(PHONE, TEXT)).rejects.toThrow(
    `status=${status}`,
  );
});

test('does not follow a redirect', async () => {
  const { gateway, requests } = await startGateway(response =>
    response.writeHead(307, { Location: '/other' }).end(),
  );

  await expect(gateway.sendSms(PHONE, TEXT)).rejects.toThrow('status=307');
  expect(requests).toHaveLength(1);
});

test('rejects when the gateway does not respond', async () => {
  const { gateway } = await startGateway(() => {}, 100);

  await expect(gateway.sendSms(PHONE, TEXT)).rejects.toThrow('timeoutMs=100');
});

test('rejects when the gateway drops the connection', async () => {
  const { gateway } = await startGateway(response => response.destroy());

  await expect(gateway.sendSms(PHONE, TEXT)).rejects.toThrow(
    'the connection failed',
  );
});

test('logs only the status when the gateway echoes the message', async () => {
  const { gateway } = await startGateway(response =>
    response.writeHead(400).end(`${PHONE} ${TEXT}`),
  );

  await gateway.sendSms(PHONE, TEXT).catch(() => {});

  expect(jest.mocked(logger.error).mock.calls).toEqual([
    ['SMS was not sent', { cause: 'the gateway returned status=400' }],
  ]);
});

test('names the missing parameter when it is not configured', async () => {
  const gateway = createSmsGateway(() => null);

  await expect(gateway.sendSms(PHONE, TEXT)).rejects.toThrow('SMS_GATEWAY_URL');
});

test.each([
  ['', false],
  ['http://sms.example/messages', false],
  ['https://sms.example/messages', true],
])('SMS_GATEWAY_URL=%j gives isConfigured=%s', (url, isConfigured) => {
  process.env.SMS_GATEWAY_URL = url;

  expect(findSmsConfiguration() !== null).toBe(isConfigured);
});
