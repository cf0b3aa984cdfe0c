import * as z from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

interface FirestoreTimestamp {
  toDate(): Date;
}

function isFirestoreTimestamp(value: unknown): value is FirestoreTimestamp {
  return (
    typeof value === 'object' &&
    value !== null &&
    'toDate' in value &&
    typeof value.toDate === 'function'
  );
}

function convertToDate(value: unknown): unknown {
  if (isFirestoreTimestamp(value)) {
    return value.toDate();
  }
  return typeof value === 'string' ? new Date(value) : value;
}

/**
 * Parses a Firestore Timestamp, an ISO 8601 string or a Date, so that one schema
 * reads a document on the server, in the app and from the device's JSON cache.
 */
export const dateTimeSchema = z.preprocess(convertToDate, z.date());
