import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { AtomicWriter } from '../database/documents';

/** Format version 1 stored a resolution's note and photo only on the complaint. */
export async function copyResolutionToEvent(
  writer: AtomicWriter,
  complaintSnapshot: DocumentSnapshot,
): Promise<void> {
  const resolutionNote: unknown = complaintSnapshot.get('resolutionNote');
  const resolutionPhoto: unknown = complaintSnapshot.get('resolutionPhoto');
  if (!resolutionNote && !resolutionPhoto) {
    return;
  }
  const events = await complaintSnapshot.ref
    .collection('events')
    .where('createdAt', '==', complaintSnapshot.get('resolvedAt'))
    .get();
  const event = events.docs.find(
    candidate => candidate.get('toStatus') === 'resolved',
  );
  if (event) {
    writer.update(event.ref, { resolutionNote, resolutionPhoto });
  }
}
