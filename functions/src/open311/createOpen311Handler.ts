import { URLSearchParams } from 'node:url';
import * as z from 'zod';
import { DEFAULT_LANGUAGE, languageSchema } from '../../../domain/language';
import { RefusalError } from '../../../domain/refusal';
import { authoriseApiKey } from '../apiKeys/apiKeyAccess';
import { createRequestLimiter } from '../rateLimits/createRequestLimiter';
import type { ServerContext } from '../runtime/context';
import { getSourceAddress } from '../runtime/getSourceAddress';
import {
  findApiKeySecret,
  validateHttpRequest,
  type HttpRequest,
} from './httpRequest';
import {
  buildErrorResponse,
  buildResponse,
  type HttpResponse,
} from './httpResponse';
import type { Open311Context } from './open311Context';
import { mergeParameters, parseParameters } from './parameters';
import { formatCursor, type Cursor } from './requestFilter';
import { requireRoute } from './routes';

export const KEYLESS_REQUESTS_PER_MINUTE = 120;
const KEYED_REQUESTS_PER_MINUTE = 600;
/** A list counts as one more request for each multiple of this that it reads. */
const READS_PER_REQUEST = 100;

export type Open311Handler = (
  context: ServerContext,
  request: HttpRequest,
) => Promise<HttpResponse>;

const languageParameterSchema = z.object({
  lang: z
    .string()
    .transform(tag => tag.toLowerCase().split(/[-_]/)[0])
    .pipe(languageSchema)
    .default(DEFAULT_LANGUAGE),
});

async function createOpen311Context(
  context: ServerContext,
  request: HttpRequest,
): Promise<Open311Context> {
  const secret = findApiKeySecret(request);
  const authorisedContext = secret
    ? await authoriseApiKey(context, secret)
    : { ...context, apiKey: null };
  const parameters = mergeParameters(request.query, request.form);
  const { lang } = parseParameters(languageParameterSchema, parameters);
  return { ...authorisedContext, parameters, language: lang };
}

function buildNextPageLink(
  context: ServerContext,
  { path, query }: HttpRequest,
  cursor: Cursor,
): string {
  const nextQuery = new URLSearchParams(query);
  nextQuery.delete('page');
  nextQuery.set('cursor', formatCursor(cursor));
  return `<${context.getFunctionsUrl()}/open311${path}?${nextQuery}>; rel="next"`;
}

function convertToRefusal(
  { logger }: ServerContext,
  error: unknown,
): RefusalError {
  if (error instanceof RefusalError) {
    return error;
  }
  // The error's own message can quote stored data, so only the log receives it.
  logger.logError(error, { outcome: 'server-error' });
  return new RefusalError('server-error', 'the server failed. Retry later');
}

/** The returned handler holds the rate limits, so an instance creates it once. */
export function createOpen311Handler(): Open311Handler {
  const countKeylessRequest = createRequestLimiter(KEYLESS_REQUESTS_PER_MINUTE);
  const countKeyedRequest = createRequestLimiter(KEYED_REQUESTS_PER_MINUTE);

  return async (context, request) => {
    const sourceAddress = getSourceAddress(request.headers);
    const countRequest = findApiKeySecret(request)
      ? countKeyedRequest
      : countKeylessRequest;
    // Precedes the key's lookup, so that invalid keys are limited too.
    const retryAfterSec = await countRequest(sourceAddress);
    if (retryAfterSec !== null) {
      return buildErrorResponse(
        request,
        new RefusalError('rate-limited', 'the rate limit is exceeded'),
        { 'Retry-After': String(retryAfterSec) },
      );
    }

    try {
      validateHttpRequest(request);
      const { route, resourceId } = requireRoute(request.method, request.path);
      const {
        payload,
        nextCursor,
        readCount = 0,
      } = await route.handleRequest(
        await createOpen311Context(context, request),
        resourceId,
      );
      await countRequest(
        sourceAddress,
        Math.floor(readCount / READS_PER_REQUEST),
      );
      return buildResponse(request, {
        status: 200,
        rootName: route.rootName,
        payload,
        headers: nextCursor
          ? { Link: buildNextPageLink(context, request, nextCursor) }
          : undefined,
      });
    } catch (error) {
      return buildErrorResponse(request, convertToRefusal(context, error));
    }
  };
}
