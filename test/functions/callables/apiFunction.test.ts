import { createFunctions } from '../../../functions/src/createFunctions';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const MAX_FUNCTION_COUNT = 30;

function callFailingCallable() {
  server.dependencies.findBucket = () => {
    throw new Error('internal detail');
  };
  return server
    .callFunction(null, 'getMediaAvailability', null)
    .catch(error => error);
}

test('deploys three callable functions', () => {
  const functions = createFunctions(server.dependencies);

  const callableFunctionNames = Object.keys(functions).filter(
    name => functions[name].__endpoint.callableTrigger,
  );

  expect(callableFunctionNames).toEqual(['api', 'requestCode', 'verifyCode']);
});

test(`deploys at most ${MAX_FUNCTION_COUNT} functions`, () => {
  const functionNames = Object.keys(createFunctions(server.dependencies));

  expect(functionNames.length).toBeLessThanOrEqual(MAX_FUNCTION_COUNT);
});

test.each(['absentCallable', 'constructor', '', 'nested/requestCode'])(
  'api/%s is not found',
  async name => {
    const result = server.callFunction('citizen-a', name, {});

    await expect(result).rejects.toMatchObject({ code: 'not-found' });
  },
);

test('logs a successful call with its callableName', async () => {
  await server.callFunction(null, 'getMediaAvailability', null);

  expect(server.logEntries).toMatchObject([
    { callableName: 'getMediaAvailability', outcome: 'success' },
  ]);
});

test('logs a refused call with its reason', async () => {
  await server.callFunction(null, 'submitComplaint', {}).catch(() => {});

  expect(server.logEntries).toMatchObject([
    { callableName: 'submitComplaint', outcome: 'unauthenticated' },
  ]);
});

test('an unexpected error reaches the caller as server-error', async () => {
  expect(await callFailingCallable()).toMatchObject({
    code: 'internal',
    ...buildRefusal('server-error'),
  });
});

test('the response omits the message of an unexpected error', async () => {
  const error = await callFailingCallable();

  expect(JSON.stringify(error)).not.toContain('internal detail');
});

test('logs an unexpected error with its callableName', async () => {
  await callFailingCallable();

  expect(server.logEntries).toMatchObject([
    {
      callableName: 'getMediaAvailability',
      error: { message: 'internal detail' },
    },
  ]);
});
