import * as Sentry from '@sentry/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { NetworkMonitor } from '../../src/platform/device';
import { createCrashReporter } from '../../src/platform/native/createCrashReporter';

let dsn: string;
let envelopes: string[];
let setOnline: (isOnline: boolean) => void;

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    setOnline = listener;
    return () => {};
  },
};

// The real SDK sends to this loopback server.
const server = createServer(async (request, response) => {
  envelopes.push(await text(request));
  response.end();
});

beforeAll(async () => {
  // In development mode, the SDK also sends stack traces to Metro.
  jest.replaceProperty(globalThis, '__DEV__', false);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  dsn = `http://key@127.0.0.1:${(server.address() as AddressInfo).port}/1`;
});

beforeEach(() => {
  envelopes = [];
});

afterAll(() => {
  server.close();
});

test('does not initialise the SDK without a DSN', () => {
  const previousClient = Sentry.getClient();

  createCrashReporter(undefined, networkMonitor);

  expect(Sentry.getClient()).toBe(previousClient);
});

test('sends the type, code and stack trace of an error', async () => {
  const error = Object.assign(new TypeError('failure'), {
    code: 'functions/internal',
  });

  createCrashReporter(dsn, networkMonitor).captureException(error);
  await Sentry.flush();

  const [, , eventJson] = envelopes[0].split('\n');
  expect(JSON.parse(eventJson).exception.values).toMatchObject([
    {
      type: 'TypeError',
      value: 'functions/internal',
      stacktrace: {
        frames: expect.arrayContaining([
          expect.objectContaining({ lineno: expect.any(Number) }),
        ]),
      },
    },
  ]);
});

test.each([
  ['phone number', '+96892123456'],
  ['sign-in code', '482 913'],
  ['location', '23.58413'],
  ['user text', 'حفرة أمام منزلي'],
])('sends no %s', async (_description, value) => {
  const crashReporter = createCrashReporter(dsn, networkMonitor);
  Sentry.addBreadcrumb({ message: value });
  Sentry.setContext('draft', { value });
  Sentry.setExtra('value', value);
  Sentry.setTag('value', value);
  Sentry.setUser({ username: value });

  crashReporter.captureException(
    Object.assign(new Error(value, { cause: new Error(value) }), {
      code: value,
    }),
  );
  await Sentry.flush();

  expect(envelopes).toEqual([expect.not.stringContaining(value)]);
});

test('sends no line of a multi-line error message as a stack frame', async () => {
  const error = new Error(
    'Invalid text: a pothole\n at my house 12\nwrite to ali@mail.test/92123456',
  );

  createCrashReporter(dsn, networkMonitor).captureException(error);
  await Sentry.flush();

  expect(envelopes).toEqual([expect.not.stringMatching(/my house|92123456/)]);
});

test('drops an event captured offline', async () => {
  const crashReporter = createCrashReporter(dsn, networkMonitor);
  setOnline(false);

  crashReporter.captureException(new Error('offline failure'));
  await Sentry.flush();
  setOnline(true);
  await Sentry.flush();

  expect(envelopes).toEqual([]);
});
