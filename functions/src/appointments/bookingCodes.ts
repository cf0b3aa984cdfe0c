import type { DocumentReference } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import type { Appointment } from '../../../domain/appointments/appointment';
import { BOOKING_CODE_LENGTH } from '../../../domain/appointments/bookingCode';
import { addDaysToLocalDate } from '../../../domain/localDate';
import { deriveDocumentId, type AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';

const CODE_RETENTION_DAYS = 2;

type ScopedCode = Pick<Appointment, 'departmentId' | 'localDate' | 'code'>;

export function generateBookingCode(): string {
  return String(
    randomInt(10 ** (BOOKING_CODE_LENGTH - 1), 10 ** BOOKING_CODE_LENGTH),
  );
}

/** The document exists while the code is reserved. A TTL policy deletes it after `expiresAt`. */
export function getBookingCodeReference(
  { firestore }: ServerContext,
  { departmentId, localDate, code }: ScopedCode,
): DocumentReference {
  return firestore.doc(
    `bookingCodes/${deriveDocumentId(departmentId, localDate, code)}`,
  );
}

/** A reserved code fails the commit with a write conflict, and the retry generates another. */
export function reserveBookingCode(
  context: ServerContext,
  writer: AtomicWriter,
  scopedCode: ScopedCode,
): void {
  writer.create(getBookingCodeReference(context, scopedCode), {
    expiresAt: new Date(
      addDaysToLocalDate(scopedCode.localDate, CODE_RETENTION_DAYS),
    ),
  });
}
