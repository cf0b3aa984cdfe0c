import type { IncomingHttpHeaders } from 'node:http';
import type { URLSearchParams } from 'node:url';
import { RefusalError } from '../../../domain/refusal';
import type { ResponseFormat } from './serialisePayload';

const FORM_MEDIA_TYPE = 'application/x-www-form-urlencoded';
/** The decoder's substitute for bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

export interface HttpRequest {
  method: string;
  /** Relative to the function's URL. */
  path: string;
  headers: IncomingHttpHeaders;
  query: URLSearchParams;
  /** Empty unless `method` is POST. */
  form: URLSearchParams;
}

/** XML is GeoReport's required format, so it also reports a path without a known extension. */
export function getResponseFormat({ path }: HttpRequest): ResponseFormat {
  const extension = path.split('.').at(-1);
  return extension === 'json' || extension === 'geojson' ? extension : 'xml';
}

export function findApiKeySecret({
  headers,
  form,
}: HttpRequest): string | null {
  const secret =
    headers['x-api-key']?.toString() ||
    form.get('api_key') ||
    headers.authorization?.replace(/^Bearer /i, '');
  return secret?.trim() || null;
}

export function validateHttpRequest(request: HttpRequest): void {
  if (request.query.getAll('api_key').some(Boolean)) {
    throw new RefusalError(
      'unauthenticated',
      'api_key is not accepted in a URL, because URLs are logged. Replace this key, and send the new one in the X-API-Key header or the POST body',
    );
  }
  const contentType = request.headers['content-type']?.toLowerCase();
  if (request.method === 'POST' && !contentType?.startsWith(FORM_MEDIA_TYPE)) {
    throw new RefusalError(
      'invalid-input',
      `Content-Type must be ${FORM_MEDIA_TYPE}`,
    );
  }
  for (const [name, value] of [...request.query, ...request.form]) {
    if (value.includes(REPLACEMENT_CHARACTER)) {
      throw new RefusalError(
        'invalid-input',
        `${name} is invalid. Expected UTF-8 text`,
      );
    }
  }
}
