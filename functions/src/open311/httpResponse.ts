import type { RefusalError, RefusalReason } from '../../../domain/refusal';
import {
  findApiKeySecret,
  getResponseFormat,
  type HttpRequest,
} from './httpRequest';
import {
  MEDIA_TYPES,
  serialisePayload,
  type Payload,
} from './serialisePayload';

export interface HttpResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

interface ResponseContent {
  status: number;
  rootName: string;
  payload: Payload;
  headers?: Record<string, string>;
}

/** GeoReport gives every other error 400. It lacks 429 and 500, which tell a client to retry. */
const STATUS_BY_REASON: Partial<Record<RefusalReason, number>> = {
  unauthenticated: 403,
  'permission-denied': 403,
  'not-found': 404,
  'rate-limited': 429,
  'server-error': 500,
};

/** The shared handlers' messages name the callables' parameters instead of GeoReport's. */
const DESCRIPTION_BY_REASON: Partial<Record<RefusalReason, string>> = {
  'reply-required': 'description is missing. A rejection requires a reason',
  'outside-service-area': 'lat and long are outside the governorate',
};

const CACHEABLE_STATUSES = [200, 400, 404];

function isCacheable(request: HttpRequest, status: number): boolean {
  return (
    request.method !== 'POST' &&
    findApiKeySecret(request) === null &&
    CACHEABLE_STATUSES.includes(status)
  );
}

export function buildResponse(
  request: HttpRequest,
  { status, rootName, payload, headers }: ResponseContent,
): HttpResponse {
  const format = getResponseFormat(request);
  return {
    status,
    headers: {
      'Content-Type': `${MEDIA_TYPES[format]}; charset=utf-8`,
      'X-Content-Type-Options': 'nosniff',
      'Cache-Control': isCacheable(request, status)
        ? 'public, max-age=60'
        : 'no-store',
      // A cache must not answer a keyed request with a keyless response.
      Vary: 'X-API-Key, Authorization',
      // A web map on any origin can read the public data.
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Expose-Headers': 'Link, Retry-After',
      ...headers,
    },
    body: serialisePayload(payload, format, rootName),
  };
}

export function buildErrorResponse(
  request: HttpRequest,
  { details, message }: RefusalError,
  headers?: Record<string, string>,
): HttpResponse {
  const status = STATUS_BY_REASON[details.reason] ?? 400;
  const description = DESCRIPTION_BY_REASON[details.reason] ?? message;
  return buildResponse(request, {
    status,
    rootName: 'errors',
    payload: [{ code: status, description }],
    headers,
  });
}
