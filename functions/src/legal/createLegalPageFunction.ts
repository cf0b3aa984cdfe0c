import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { createServerContext } from '../runtime/context';
import type { ServerDependencies } from '../runtime/serverDependencies';

const PAGE_HEADERS = {
  'Cache-Control': 'public, max-age=3600',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
  'Content-Type': 'text/html; charset=utf-8',
};

export function createLegalPageFunction(
  dependencies: ServerDependencies,
): HttpsFunction {
  return onRequest({ invoker: 'public' }, async (request, response) => {
    const { getLegalPage } = await import('./getLegalPage');
    const html = await getLegalPage(
      createServerContext(dependencies),
      request.path,
      request.query.lang,
    );
    if (html === null) {
      response.sendStatus(404);
    } else {
      response.set(PAGE_HEADERS).send(html);
    }
  });
}
