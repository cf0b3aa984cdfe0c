import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { URL, URLSearchParams } from 'node:url';
import { createServerContext } from '../runtime/context';
import type { ServerDependencies } from '../runtime/serverDependencies';
import type { Open311Handler } from './createOpen311Handler';

export function createOpen311Function(
  dependencies: ServerDependencies,
): HttpsFunction {
  let handleRequest: Open311Handler | undefined;
  return onRequest(
    // A list holds up to 1,000 complaints in memory, and each instance has its own rate limits.
    { invoker: 'public', memory: '1GiB', concurrency: 20, maxInstances: 3 },
    async ({ method, path, url, headers, rawBody }, response) => {
      const { createOpen311Handler } = await import('./createOpen311Handler');
      handleRequest ??= createOpen311Handler();
      const context = createServerContext(dependencies);
      const result = await handleRequest(context, {
        method,
        path,
        headers,
        query: new URL(url, context.getFunctionsUrl()).searchParams,
        form: new URLSearchParams(method === 'POST' ? rawBody?.toString() : ''),
      });
      response.status(result.status).set(result.headers).send(result.body);
    },
  );
}
