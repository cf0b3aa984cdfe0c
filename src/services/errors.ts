import { FirebaseError } from 'firebase/app';
import pTimeout from 'p-timeout';
import { SECOND_MS } from '../../domain/dateTime';
import { refusalDetailsSchema, RefusalError } from '../../domain/refusal';

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

/** The SDK reports a dropped connection as `functions/internal`. */
const NETWORK_ERROR_CODES = [
  'auth/network-request-failed',
  'deadline-exceeded',
  'functions/deadline-exceeded',
  'functions/internal',
  'unavailable',
];

/** No response arrived, so the request may or may not have been committed. */
export class NetworkError extends Error {
  name = 'NetworkError';
}

/** The server answered with a fault of its own. It is unexpected, so it reaches the crash reporter. */
export class ServerError extends Error {
  name = 'ServerError';
}

/** The SDK gives a 5xx or 429 response the same codes as a lost connection, and ends the message with its status. */
const SERVER_FAULT_MESSAGE = /\[(5\d\d|429)\]$/;

export function isUnexpectedError(error: unknown): boolean {
  return !(error instanceof NetworkError || error instanceof RefusalError);
}

/** Returns a `RefusalError`, `ServerError` or `NetworkError` for the SDK errors that are one, and others unchanged. */
export function classifyFirebaseError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) {
    return error;
  }
  const { data: details } = refusalDetailsSchema.safeParse(
    'details' in error ? error.details : null,
  );
  if (details && details.reason !== 'server-error') {
    return new RefusalError(details.reason, error.message, details);
  }
  if (SERVER_FAULT_MESSAGE.test(error.message)) {
    return new ServerError(error.message);
  }
  if (error.code === 'permission-denied') {
    return new RefusalError('permission-denied', error.message);
  }
  if (error.code === 'functions/unauthenticated') {
    return new RefusalError('unauthenticated', error.message);
  }
  return NETWORK_ERROR_CODES.includes(error.code)
    ? new NetworkError(`request failed with code=${error.code}`)
    : error;
}

export function createTimeoutError(): NetworkError {
  return new NetworkError(`no response within timeoutMs=${REQUEST_TIMEOUT_MS}`);
}

/** Adds a timeout to an SDK request, which can otherwise stay pending while offline, and classifies its error. */
export async function awaitResponse<Result>(
  request: Promise<Result>,
): Promise<Result> {
  try {
    return await pTimeout(request, {
      milliseconds: REQUEST_TIMEOUT_MS,
      message: createTimeoutError(),
    });
  } catch (error) {
    throw classifyFirebaseError(error);
  }
}
