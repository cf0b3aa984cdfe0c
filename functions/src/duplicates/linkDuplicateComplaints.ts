import type { Transaction } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import {
  complaintSchema,
  type Complaint,
} from '../../../domain/complaints/complaint';
import { listForwardTransitions } from '../../../domain/complaints/transitions';
import {
  MAX_LINK_COUNT,
  type linkDuplicateComplaintsContract,
} from '../../../domain/duplicates/contracts';
import { countDuplicates } from '../../../domain/duplicates/groups';
import { RefusalError } from '../../../domain/refusal';
import { addStaffEvent } from '../assignments/staffHistory';
import {
  getComplaintReference,
  requireComplaintActor,
  requireOpenComplaint,
} from '../complaints/complaintAccess';
import { parseDocument } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { addDuplicates, requireUnlinked } from './groupMembership';
import { addGroupUpdate } from './groupUpdate';
import { inheritQueueFields } from './inheritQueueFields';

async function readComplaints(
  context: CallerContext,
  transaction: Transaction,
  complaintIds: string[],
): Promise<Complaint[]> {
  const snapshots = await transaction.getAll(
    ...complaintIds.map(id => getComplaintReference(context, id)),
  );
  return snapshots.map(snapshot => parseDocument(complaintSchema, snapshot));
}

/** Every change of membership writes `primary`, which the transaction has locked, so the query needs no lock. */
async function readDuplicates(
  context: CallerContext,
  transaction: Transaction,
  primary: Complaint,
): Promise<Complaint[]> {
  const { docs } = await context.firestore
    .collection('complaints')
    .where('primaryComplaintId', '==', primary.id)
    .select()
    .get();
  const duplicates = await readComplaints(
    context,
    transaction,
    docs.map(({ id }) => id),
  );
  if (
    duplicates.some(
      duplicate =>
        duplicate.appliedGroupUpdateCount !== primary.groupUpdateCount,
    )
  ) {
    throw new RefusalError(
      'group-update-pending',
      `primaryComplaintId=${primary.id} has a duplicate behind groupUpdateCount=${primary.groupUpdateCount}`,
    );
  }
  return duplicates;
}

/** The duplicates of `complaints` move to the new primary in the same commit, so no chain forms. */
async function readMergedDuplicates(
  context: CallerContext,
  transaction: Transaction,
  complaints: Complaint[],
): Promise<Complaint[]> {
  const primaries = complaints.filter(
    ({ duplicateCount }) => duplicateCount > 0,
  );
  const mergedCount = countDuplicates(primaries);
  if (mergedCount > MAX_LINK_COUNT) {
    throw new RefusalError(
      'groups-too-large',
      `complaintIds have duplicateCount=${mergedCount} in total, above max=${MAX_LINK_COUNT}`,
    );
  }
  const groups = await Promise.all(
    primaries.map(primary => readDuplicates(context, transaction, primary)),
  );
  return groups.flat();
}

function addLinkEvents(
  context: CallerContext,
  transaction: Transaction,
  { id, assigneeId }: Complaint,
): void {
  const { caller } = context;
  addStaffEvent(
    context,
    transaction,
    id,
    { kind: 'linked', assigneeId: null },
    caller,
  );
  if (assigneeId !== null) {
    addStaffEvent(
      context,
      transaction,
      id,
      { kind: 'unassigned', assigneeId },
      caller,
    );
  }
}

export async function linkDuplicateComplaints(
  context: CallerContext,
  {
    primaryComplaintId,
    complaintIds,
  }: CallableInput<typeof linkDuplicateComplaintsContract>,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    const [primary, ...complaints] = await readComplaints(
      context,
      transaction,
      [primaryComplaintId, ...new Set(complaintIds)],
    );
    for (const complaint of [primary, ...complaints]) {
      requireComplaintActor(complaint, context.caller);
    }
    const newComplaints = complaints.filter(
      complaint => complaint.primaryComplaintId !== primary.id,
    );
    if (newComplaints.length === 0) {
      return;
    }

    for (const complaint of [primary, ...newComplaints]) {
      requireOpenComplaint(complaint);
      requireUnlinked(complaint);
    }
    const duplicates = [
      ...newComplaints,
      ...(await readMergedDuplicates(context, transaction, newComplaints)),
    ];
    const changedPrimary = addDuplicates(
      context,
      transaction,
      primary,
      duplicates,
    );
    await inheritQueueFields(
      context,
      transaction,
      changedPrimary,
      newComplaints,
      context.caller,
    );
    for (const complaint of newComplaints) {
      addLinkEvents(context, transaction, complaint);
    }
    const hasEarlierStatus = duplicates.some(
      ({ status }) => listForwardTransitions(status, primary.status).length > 0,
    );
    if (hasEarlierStatus) {
      addGroupUpdate(context, transaction, changedPrimary, {
        type: 'transition',
        toStatus: primary.status,
        content: {},
      });
    }
  });
}
