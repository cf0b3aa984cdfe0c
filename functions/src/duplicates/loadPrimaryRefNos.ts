import { getComplaintReference } from '../complaints/complaintAccess';
import type { ServerContext } from '../runtime/context';

/** Resolves to the references by complaint id. It skips values that are not ids, and reads each primary once. */
export async function loadPrimaryRefNos(
  context: ServerContext,
  primaryComplaintIds: unknown[],
): Promise<Map<string | null, string>> {
  const references = [...new Set(primaryComplaintIds)]
    .filter(id => typeof id === 'string')
    .map(id => getComplaintReference(context, id));
  const snapshots =
    references.length > 0
      ? await context.firestore.getAll(...references, { fieldMask: ['refNo'] })
      : [];
  return new Map(
    snapshots.map(snapshot => [snapshot.id, snapshot.get('refNo')]),
  );
}
