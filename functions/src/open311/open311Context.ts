import type { ApiKey } from '../../../domain/apiKeys/apiKey';
import type { Language } from '../../../domain/language';
import { RefusalError } from '../../../domain/refusal';
import type { ServerContext } from '../runtime/context';
import type { RequestParameters } from './parameters';
import type { Cursor } from './requestFilter';
import type { Payload } from './serialisePayload';

export interface Open311Context extends ServerContext {
  /** Null for a keyless request. */
  apiKey: ApiKey | null;
  language: Language;
  parameters: RequestParameters;
}

export interface Open311Result {
  payload: Payload;
  /** Absent on the last page. */
  nextCursor?: Cursor;
  /** The number of complaints that a list read or skipped. The rate limit counts it. */
  readCount?: number;
}

export function requireApiKey({ apiKey }: Open311Context): ApiKey {
  if (!apiKey) {
    throw new RefusalError(
      'unauthenticated',
      'api_key is missing: send it in the X-API-Key header or the POST body',
    );
  }
  return apiKey;
}
