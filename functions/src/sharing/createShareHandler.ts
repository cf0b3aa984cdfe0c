import type { onRequest } from 'firebase-functions/https';
import { createHash } from 'node:crypto';
import { DEFAULT_LANGUAGE, languageSchema } from '../../../domain/language';
import { createRequestLimiter } from '../rateLimits/createRequestLimiter';
import { createServerContext } from '../runtime/context';
import { getSourceAddress } from '../runtime/getSourceAddress';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { buildRateLimitResponse, getShareResponse } from './getShareResponse';
import { STYLESHEET } from './sharePageTemplate';

export type ShareHandler = Parameters<typeof onRequest>[0];

/** A mobile network puts many phones behind one address, and each photo is a request. */
const MAX_SHARE_REQUESTS_PER_MINUTE = 600;

const STYLESHEET_HASH = createHash('sha256')
  .update(STYLESHEET)
  .digest('base64');

function buildHeaders(functionsUrl: string): Record<string, string> {
  return {
    // A stored or indexed copy would outlast the hiding of its item.
    'Cache-Control': 'no-store',
    'X-Robots-Tag': 'noindex',
    'Content-Security-Policy': [
      "default-src 'none'",
      `style-src 'sha256-${STYLESHEET_HASH}'`,
      `img-src ${functionsUrl}/share/`,
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
    'Referrer-Policy': 'no-referrer',
    'X-Content-Type-Options': 'nosniff',
  };
}

export function createShareHandler(
  dependencies: ServerDependencies,
  maxRequestsPerMinute = MAX_SHARE_REQUESTS_PER_MINUTE,
): ShareHandler {
  const countRequest = createRequestLimiter(maxRequestsPerMinute);
  return async (request, response) => {
    response.set(buildHeaders(dependencies.getFunctionsUrl()));
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.set('Allow', 'GET, HEAD').sendStatus(405);
      return;
    }
    const language =
      languageSchema.safeParse(request.query.lang).data ?? DEFAULT_LANGUAGE;
    const retryAfterSeconds = await countRequest(
      getSourceAddress(request.headers),
    );
    if (retryAfterSeconds !== null) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    const { status, contentType, content } =
      retryAfterSeconds === null
        ? await getShareResponse(
            createServerContext(dependencies),
            request.path,
            language,
          )
        : buildRateLimitResponse(language);
    response.status(status).type(contentType).send(content);
  };
}
