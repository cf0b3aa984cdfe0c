import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { processEachDocument } from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';

/** Staff type these, and can name or describe a person in them. */
const REASON_FIELD_PATHS = ['details.reason', 'details.moderationReason'];

export async function eraseAuditReason(entry: DocumentSnapshot): Promise<void> {
  for (const fieldPath of REASON_FIELD_PATHS) {
    if (entry.get(fieldPath)) {
      await entry.ref.update(fieldPath, null);
    }
  }
}

export function eraseAuditReasons(
  { firestore }: ServerContext,
  targetId: string,
): Promise<void> {
  return processEachDocument(
    firestore.collection('auditLog').where('targetId', '==', targetId),
    eraseAuditReason,
  );
}

/** Clears `targetOwnerId` last, so that a retry finds the entry. */
export async function anonymiseAuditEntry(
  entry: DocumentSnapshot,
): Promise<void> {
  await eraseAuditReason(entry);
  await entry.ref.update({ targetName: null, targetOwnerId: null });
}
