import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { createServerContext } from '../runtime/context';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { getShareResponse } from './getShareResponse';

export function createShareFunction(
  dependencies: ServerDependencies,
): HttpsFunction {
  return onRequest({ invoker: 'public' }, async (request, response) => {
    const { status, contentType, content } = await getShareResponse(
      createServerContext(dependencies),
      request.path,
    );
    response
      .status(status)
      .set('Cache-Control', 'no-cache')
      .type(contentType)
      .send(content);
  });
}
