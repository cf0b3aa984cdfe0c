import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

/** Format version 1 stored a resolution's note and photo only on the complaint. */
export async function copyResolutionToEvent(
  transaction: Transaction,
  complaintSnapshot: DocumentSnapshot,
): Promise<void> {
  const resolutionNote: unknown = complaintSnapshot.get('resolutionNote');
  const resolutionPhoto: unknown = complaintSnapshot.get('resolutionPhoto');
  if (!resolutionNote && !resolutionPhoto) {
    return;
  }
  const events = await transaction.get(
    complaintSnapshot.ref
      .collection('events')
      .where('createdAt', '==', complaintSnapshot.get('resolvedAt')),
  );
  const event = events.docs.find(
    candidate => candidate.get('toStatus') === 'resolved',
  );
  if (event) {
    transaction.update(event.ref, { resolutionNote, resolutionPhoto });
  }
}
