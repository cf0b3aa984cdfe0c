import { attemptSms } from '../../../functions/src/sms/attemptSms';
import { createSmsGateway } from '../../../functions/src/sms/createSmsGateway';
import { setUpLoopbackGateway } from '../../fixtures/loopbackGateway';

const PHONE = '+96892123456';
const TEXT = 'جوار: "أ" & b=1+1\n100% \\ #? $& {{phone}} 😀';

const { startGateway, stopGateway } = setUpLoopbackGateway();
const logger = { logError: jest.fn() };

afterEach(() => logger.logError.mockClear());

/** Resolves to the outcome. */
function sendSms(configuration, { timeoutMs } = {}) {
  const smsGateway = createSmsGateway(
    () => JSON.stringify(configuration),
    logger,
    timeoutMs,
  );
  return attemptSms({ smsGateway }, PHONE, TEXT);
}

function respondWith(status, body = '') {
  return response => response.writeHead(status).end(body);
}

/** Decodes the parameters as a gateway does, by the request's content type. */
function decodeParameters({ url, headers, body }) {
  switch (headers['content-type']) {
    case 'application/json; charset=utf-8':
      return JSON.parse(body);
    case 'application/x-www-form-urlencoded':
      return Object.fromEntries(new URLSearchParams(body));
    default:
      return Object.fromEntries(new URL(url, 'http://127.0.0.1').searchParams);
  }
}

describe.each([
  {
    name: 'twilio',
    request: {
      method: 'POST',
      headers: { authorization: 'Basic BASE64_CREDENTIALS' },
    },
    parameters: { To: PHONE, From: 'SENDER_ID', Body: TEXT },
    successBody: '{"sid": "SM1", "status": "queued"}',
    errorBody: '{"sid": "SM1", "status": "failed"}',
  },
  {
    name: 'unifonic',
    request: { method: 'POST', url: '/rest/SMS/messages' },
    parameters: {
      AppSid: 'APP_SID',
      SenderID: 'SENDER_ID',
      Recipient: '96892123456',
      Body: TEXT,
    },
    successBody: '{"success":true,"data":{"MessageID":1}}',
    errorBody: '{"success":false,"errorCode":"ER-482"}',
  },
  {
    name: 'jasmin',
    request: { method: 'POST', url: '/secure/send' },
    parameters: {
      to: '96892123456',
      from: 'SENDER_ID',
      coding: 8,
      hex_content: TEXT.split('')
        .map(codeUnit => codeUnit.charCodeAt(0).toString(16).padStart(4, '0'))
        .join(''),
    },
    successBody: '{"data": "Success \\"1"}',
    errorBody: '{"message": "Error \\"No route found\\""}',
  },
  {
    name: 'kannel',
    request: { method: 'GET', body: '' },
    parameters: {
      username: 'USERNAME',
      password: 'PASSWORD',
      from: 'SENDER_ID',
      to: PHONE,
      text: TEXT,
      coding: '2',
      charset: 'UTF-8',
    },
    successBody: '0: Accepted for delivery',
    errorBody: 'Authorization failed for sendsms',
  },
  {
    name: 'ismartsms',
    request: { method: 'GET', body: '' },
    parameters: {
      UserId: 'USERNAME',
      Password: 'PASSWORD',
      MobileNo: '96892123456',
      Message: TEXT,
      Lang: '64',
    },
    successBody: '1\r\n',
    errorBody: '11',
  },
])('$name', ({ name, request, parameters, successBody, errorBody }) => {
  test('receives the message unchanged in its format', async () => {
    const { configuration, requests } = await startGateway(
      name,
      respondWith(200, successBody),
    );

    await sendSms(configuration);

    expect(requests).toMatchObject([request]);
    expect(decodeParameters(requests[0])).toEqual(parameters);
  });

  test.each([
    [successBody, 'accepted'],
    [errorBody, 'rejected'],
  ])('status 200 with %j is %s', async (body, expected) => {
    const { configuration } = await startGateway(name, respondWith(200, body));

    expect(await sendSms(configuration)).toBe(expected);
  });
});

test('bearer-json sends the request of version 0.1.0', async () => {
  const { configuration, requests } = await startGateway(
    'bearer-json',
    respondWith(202),
  );

  await sendSms(configuration);

  expect(requests).toMatchObject([
    {
      method: 'POST',
      headers: {
        authorization: 'Bearer TOKEN',
        'content-type': 'application/json; charset=utf-8',
      },
      body: JSON.stringify({ from: 'SENDER_ID', to: PHONE, text: TEXT }),
    },
  ]);
});

test('fills placeholders in nested JSON', async () => {
  const { configuration, requests } = await startGateway(
    'bearer-json',
    respondWith(200),
  );

  await sendSms({
    ...configuration,
    parameters: { messages: [{ to: ['tel:{{phone}}'], text: '{{text}}' }] },
  });

  expect(decodeParameters(requests[0])).toEqual({
    messages: [{ to: [`tel:${PHONE}`], text: TEXT }],
  });
});

test("keeps the URL's own query string", async () => {
  const { configuration, requests } = await startGateway(
    'kannel',
    respondWith(200),
  );

  await sendSms({ ...configuration, url: `${configuration.url}?smsc=first` });

  expect(decodeParameters(requests[0])).toMatchObject({
    smsc: 'first',
    username: 'USERNAME',
  });
});

test.each([
  [202, 'accepted'],
  [400, 'rejected'],
  [401, 'rejected'],
  [429, 'rejected'],
  [503, 'rejected'],
  [500, 'unknown'],
  [504, 'unknown'],
])('status %i is %s', async (status, expected) => {
  const { configuration } = await startGateway(
    'bearer-json',
    respondWith(status),
  );

  expect(await sendSms(configuration)).toBe(expected);
});

test('does not follow a redirect', async () => {
  const { configuration, requests } = await startGateway(
    'bearer-json',
    response => response.writeHead(307, { Location: '/other' }).end(),
  );

  expect(await sendSms(configuration)).toBe('rejected');
  expect(requests).toHaveLength(1);
});

test.each([
  ['no response', () => {}],
  ['an unfinished body', response => response.writeHead(200).write('0')],
  ['a dropped connection', response => response.destroy()],
])('%s is an unknown outcome', async (_description, handleResponse) => {
  const { configuration } = await startGateway('kannel', handleResponse);

  expect(await sendSms(configuration, { timeoutMs: 200 })).toBe('unknown');
});

test('a refused connection is a rejection', async () => {
  const { configuration } = await startGateway('kannel', respondWith(200));
  stopGateway();

  expect(await sendSms(configuration)).toBe('rejected');
});

test('an invalid configuration is a rejection', async () => {
  expect(await sendSms({})).toBe('rejected');
});

test('logs only the status when the gateway echoes the message', async () => {
  const { configuration } = await startGateway(
    'kannel',
    respondWith(400, `${PHONE} ${TEXT}`),
  );

  await sendSms(configuration);

  expect(logger.logError.mock.calls).toEqual([
    ['SMS was not sent', { cause: 'the gateway returned status=400' }],
  ]);
});
