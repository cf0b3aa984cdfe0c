import { createOpen311Handler } from '../../../functions/src/open311/createOpen311Handler';
import { setUpTestServer } from '../../fixtures/testServer';

export const KEY_NAME = 'Work orders';

/** Runs the `open311` function's handler without HTTP. Each test starts with unused rate limits. */
export function setUpOpen311() {
  const server = setUpTestServer();
  let handleRequest;

  beforeEach(() => {
    handleRequest = createOpen311Handler();
  });

  /** `url` is absolute, or relative to `/v2/`. A `form` makes the request a POST. */
  async function sendRequest(url, { apiKey, form, headers, now } = {}) {
    const { pathname, searchParams } = new URL(url, 'http://localhost/v2/');
    const response = await handleRequest(
      server.createContext(null, { now: now ?? new Date() }),
      {
        method: form ? 'POST' : 'GET',
        path: pathname.slice(pathname.indexOf('/v2/')),
        query: searchParams,
        form: new URLSearchParams(form),
        headers: {
          ...(form && { 'content-type': 'application/x-www-form-urlencoded' }),
          ...(apiKey && { 'x-api-key': apiKey }),
          ...headers,
        },
      },
    );
    const isJson = response.headers['Content-Type'].includes('json');
    return { ...response, json: isJson ? JSON.parse(response.body) : null };
  }

  /** Resolves to `{ apiKeyId, apiKey }`. */
  function createKey(departmentId = 'roads') {
    return server.callFunction('admin', 'createApiKey', {
      name: KEY_NAME,
      departmentId,
    });
  }

  return { server, sendRequest, createKey };
}

export function buildErrorResponse(status, descriptionPart) {
  const description = expect.stringContaining(descriptionPart);
  return { status, json: [{ code: status, description }] };
}

/** Returns the sequence number of each request in a list. */
export function listSequenceNumbers({ json }) {
  return json.map(request => Number(request.service_request_id.slice(-6)));
}
