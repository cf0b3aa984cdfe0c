import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
} from 'firebase-functions/https';
import type { ServerDependencies } from '../runtime/serverDependencies';
import type { ShareHandler } from './createShareHandler';

/** Each concurrent request can hold a photo of 5 MB in memory. */
const FUNCTION_OPTIONS: HttpsOptions = {
  invoker: 'public',
  memory: '512MiB',
  concurrency: 40,
};

export function createShareFunction(
  dependencies: ServerDependencies,
): HttpsFunction {
  let handleRequest: ShareHandler | undefined;
  return onRequest(FUNCTION_OPTIONS, async (request, response) => {
    const { createShareHandler } = await import('./createShareHandler');
    handleRequest ??= createShareHandler(dependencies);
    await handleRequest(request, response);
  });
}
