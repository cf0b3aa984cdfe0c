import { AwsClient } from 'aws4fetch';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/dateTime';
import type { AttachmentKind } from '../../../domain/media/attachment';
import type { Bucket, InspectedObject } from './bucket';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_RETRY_COUNT = 2;
const LEADING_BYTE_COUNT = 16;
const UPLOAD_URL_LIFETIME_MS = 15 * MINUTE_MS;
/**
 * A photo is one request, and can be public and then hidden. A player requests its URL again after
 * each seek or pause, and videos and recordings are never public.
 */
const DOWNLOAD_URL_LIFETIME_MS: Record<AttachmentKind, number> = {
  photo: 5 * MINUTE_MS,
  video: HOUR_MS,
  audio: HOUR_MS,
};
/**
 * Overrides the stored headers, which the uploader can set without a signature. A copy in the
 * phone's HTTP cache would outlast a sign-out.
 */
const DOWNLOAD_PARAMETERS = {
  'response-cache-control': 'private,no-store',
  'response-content-disposition': 'inline',
};
const NOT_FOUND = 404;
const PRECONDITION_FAILED = 412;

interface S3Configuration {
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

interface ObjectRequest {
  method: 'DELETE' | 'GET' | 'HEAD' | 'PUT';
  key: string;
  headers?: Record<string, string>;
}

interface ObjectResponse {
  headers: Headers;
  body: Buffer;
}

/** The name is the path of a path-style URL, and the first host label of a virtual-hosted one. */
function getBucketName(bucketUrl: string): string {
  const { pathname, hostname } = new URL(bucketUrl);
  return pathname.slice(1) || hostname.split('.')[0];
}

export function createS3Bucket({
  bucketUrl,
  ...credentials
}: S3Configuration): Bucket {
  const client = new AwsClient({
    ...credentials,
    service: 's3',
    retries: MAX_RETRY_COUNT,
  });
  const baseUrl = bucketUrl.replace(/\/$/, '');

  async function signUrl(
    { method, key, headers }: ObjectRequest,
    signedAt: Date,
    lifetimeMs: number,
    parameters: Record<string, string> = {},
  ): Promise<string> {
    const query = new URLSearchParams({
      ...parameters,
      'X-Amz-Expires': String(lifetimeMs / SECOND_MS),
    });
    const { url } = await client.sign(`${baseUrl}/${key}?${query}`, {
      method,
      headers,
      aws: {
        signQuery: true,
        // By default, Content-Length and Content-Type are not signed.
        allHeaders: true,
        datetime: signedAt.toISOString().replace(/[:-]|\.\d{3}/g, ''),
      },
    });
    return url;
  }

  /** Resolves to null when the object is absent or fails the request's precondition. */
  async function sendRequest({
    method,
    key,
    headers,
  }: ObjectRequest): Promise<ObjectResponse | null> {
    const response = await client.fetch(`${baseUrl}/${key}`, {
      method,
      headers,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if ([NOT_FOUND, PRECONDITION_FAILED].includes(response.status)) {
      return null;
    }
    if (!response.ok) {
      throw new Error(
        `${method} key=${key} returned status=${response.status}`,
      );
    }
    return { headers: response.headers, body };
  }

  return {
    signUploadUrl(key, { contentType, sizeBytes }, now): Promise<string> {
      const headers = {
        'Content-Length': String(sizeBytes),
        'Content-Type': contentType,
      };
      return signUrl(
        { method: 'PUT', key, headers },
        now,
        UPLOAD_URL_LIFETIME_MS,
      );
    },

    signDownloadUrl(key, kind, now): Promise<string> {
      return signUrl(
        { method: 'GET', key },
        now,
        DOWNLOAD_URL_LIFETIME_MS[kind],
        DOWNLOAD_PARAMETERS,
      );
    },

    async hasObject(key): Promise<boolean> {
      return (await sendRequest({ method: 'HEAD', key })) !== null;
    },

    async inspectObject(key): Promise<InspectedObject | null> {
      const response = await sendRequest({
        method: 'GET',
        key,
        headers: { Range: `bytes=0-${LEADING_BYTE_COUNT - 1}` },
      });
      if (!response) {
        return null;
      }
      const { headers, body } = response;
      return {
        contentType: headers.get('Content-Type') ?? '',
        sizeBytes: Number(
          headers.get('Content-Range')?.split('/')[1] ?? body.length,
        ),
        etag: headers.get('ETag') ?? '',
        leadingBytes: body.subarray(0, LEADING_BYTE_COUNT),
      };
    },

    async readObject(key): Promise<Buffer | null> {
      return (await sendRequest({ method: 'GET', key }))?.body ?? null;
    },

    async copyObject({ sourceKey, sourceEtag, targetKey }): Promise<boolean> {
      const response = await sendRequest({
        method: 'PUT',
        key: targetKey,
        headers: {
          'X-Amz-Copy-Source': `/${getBucketName(baseUrl)}/${sourceKey}`,
          'X-Amz-Copy-Source-If-Match': sourceEtag,
        },
      });
      // S3 reports a copy that fails after it has started with status 200 and an error body.
      if (response && !response.body.includes('CopyObjectResult')) {
        throw new Error(`copy to targetKey=${targetKey} did not complete`);
      }
      return response !== null;
    },

    async deleteObject(key): Promise<void> {
      await sendRequest({ method: 'DELETE', key });
    },
  };
}
