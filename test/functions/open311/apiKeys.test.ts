import { authoriseApiKey } from '../../../functions/src/apiKeys/apiKeyAccess';
import { postServiceRequestUpdate } from '../../../functions/src/open311/postServiceRequestUpdate';
import { buildRefNo, writeComplaint } from '../../fixtures/complaintDocuments';
import { readDatabase } from '../../fixtures/databaseScan';
import { buildRefusal } from '../../fixtures/testServer';
import { buildErrorResponse, KEY_NAME, setUpOpen311 } from './setUpOpen311';

const { server, sendRequest, createKey } = setUpOpen311();

const REQUEST = { name: KEY_NAME, requestId: 'first' };

test('no document stores the key', async () => {
  const { apiKeyId, apiKey } = await createKey();

  const databaseText = JSON.stringify(await readDatabase(server));

  expect(databaseText).toContain(apiKeyId);
  expect(databaseText).not.toContain(apiKey.slice(-32));
});

test('a retry returns the same key', async () => {
  const result = await server.callFunction('admin', 'createApiKey', REQUEST);

  expect(await server.callFunction('admin', 'createApiKey', REQUEST)).toEqual(
    result,
  );
});

test('an edited retry updates the first key', async () => {
  await server.callFunction('admin', 'createApiKey', REQUEST);

  await server.callFunction('admin', 'createApiKey', {
    ...REQUEST,
    departmentId: 'water',
  });

  expect(await server.readCollection('apiKeys')).toMatchObject([
    { departmentId: 'water' },
  ]);
});

test('refuses a key for an absent department', async () => {
  await expect(createKey('absent')).rejects.toMatchObject(
    buildRefusal('department-unavailable'),
  );
});

test.each([
  ['the X-API-Key header', apiKey => ({ apiKey })],
  [
    'a bearer token',
    apiKey => ({ headers: { authorization: `Bearer ${apiKey}` } }),
  ],
  ['the POST body', apiKey => ({ form: { api_key: apiKey } })],
])('accepts the key in %s', async (_, buildOptions) => {
  await writeComplaint(server);
  const options = buildOptions((await createKey()).apiKey);
  const form = {
    ...options.form,
    service_request_id: buildRefNo(1),
    update_id: '1',
    status: 'FIXED',
  };

  const response = await sendRequest('servicerequestupdates.json', {
    ...options,
    form,
  });

  expect(response.status).toBe(200);
});

test('refuses a valid key in the URL', async () => {
  const { apiKey } = await createKey();

  const response = await sendRequest(`requests.json?api_key=${apiKey}`);

  expect(response).toMatchObject({
    ...buildErrorResponse(403, 'not accepted in a URL'),
    headers: { 'Cache-Control': 'no-store' },
  });
});

test('refuses an unknown key', async () => {
  expect(
    await sendRequest('requests.json', { apiKey: 'unknown' }),
  ).toMatchObject(buildErrorResponse(403, 'api_key is invalid'));
});

test('refuses a revoked key', async () => {
  const { apiKeyId, apiKey } = await createKey();
  await server.callFunction('admin', 'revokeApiKey', { apiKeyId });

  expect(await sendRequest('requests.json', { apiKey })).toMatchObject(
    buildErrorResponse(403, 'revoked'),
  );
});

test('a key that is revoked during a request commits nothing', async () => {
  await writeComplaint(server);
  const { apiKeyId, apiKey } = await createKey();
  const context = await authoriseApiKey(server.createContext(), apiKey);
  await server.callFunction('admin', 'revokeApiKey', { apiKeyId });

  const result = postServiceRequestUpdate({
    ...context,
    parameters: {
      service_request_id: buildRefNo(1),
      update_id: '1',
      status: 'FIXED',
    },
  });

  await expect(result).rejects.toMatchObject(buildRefusal('unauthenticated'));
  expect(await server.readCollection('complaints')).toMatchObject([
    { status: 'submitted' },
  ]);
});

test.each(['requests.json', 'servicerequestupdates.json'])(
  'refuses a keyless POST to %s',
  async url => {
    expect(await sendRequest(url, { form: {} })).toMatchObject(
      buildErrorResponse(403, 'api_key is missing'),
    );
  },
);
