import type { Complaint } from '../../../domain/complaints/complaint';
import type { Language } from '../../../domain/language';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import type { AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';
import { addQueuedSms } from '../sms/addQueuedSms';
import type { CallerAccount } from './findOrCreateCallerAccount';

function getReferenceSmsId(complaintId: string): string {
  return `reference-${complaintId}`;
}

function formatReferenceSms(refNo: string, language: Language): string {
  return language === 'ar'
    ? `جوار: سُجّلت شكواك برقم ${isolateLeftToRight(refNo)}. لمتابعتها يرجى تسجيل الدخول إلى تطبيق جوار برقم هاتفك هذا.`
    : `Jiwar: your complaint is registered as ${refNo}. To follow it, sign in to the Jiwar app with this number.`;
}

export function addReferenceSms(
  context: ServerContext,
  writer: AtomicWriter,
  owner: CallerAccount,
  { id, refNo }: Complaint,
): void {
  addQueuedSms(context, writer, owner, {
    id: getReferenceSmsId(id),
    text: formatReferenceSms(refNo, owner.language),
  });
}

/** Stops the message if it is still pending. */
export function deleteReferenceSms(
  { firestore }: ServerContext,
  writer: AtomicWriter,
  complaintId: string,
): void {
  writer.delete(firestore.doc(`queuedSms/${getReferenceSmsId(complaintId)}`));
}
