import type * as z from 'zod';
import { buildComplaintSearchTokens } from '../../domain/complaints/complaintSearch';
import { submitComplaintContract } from '../../domain/complaints/contracts';
import { formatRefNo } from '../../domain/complaints/referenceNumber';
import type { User } from '../../domain/users/user';
import { getComplaintReference } from '../../functions/src/complaints/complaintAccess';
import { addComplaintEvent } from '../../functions/src/complaints/complaintWrites';
import { submitComplaint } from '../../functions/src/complaints/submitComplaint';
import { deriveDocumentId } from '../../functions/src/database/documents';
import type { ServerContext } from '../../functions/src/runtime/context';
import { getLocalYear } from '../../functions/src/settings/localTime';
import {
  buildFinishedComplaints,
  buildStatusEvents,
} from './finishedComplaints';
import { DEMO_SETTINGS } from './governorate';

export interface PastSubmission {
  owner: User;
  ageMs: number;
  input: z.input<typeof submitComplaintContract.inputSchema>;
}

export function getComplaintId({ owner, input }: PastSubmission): string {
  return deriveDocumentId(owner.id, input.draftId);
}

/**
 * Files `submissions` among six months of finished complaints, oldest first, so that the
 * references follow the dates. The finished ones are written directly, without notifications.
 */
export async function seedSubmissions(
  context: ServerContext,
  submissions: PastSubmission[],
): Promise<void> {
  const { firestore, now } = context;
  const entries = [
    ...buildFinishedComplaints(now),
    ...submissions.map(submission => ({
      ...submission,
      createdAt: new Date(now.getTime() - submission.ageMs),
    })),
  ].sort(
    (first, second) => first.createdAt.getTime() - second.createdAt.getTime(),
  );

  const batch = firestore.batch();
  const countByYear = new Map<number, number>();
  for (const entry of entries) {
    const year = getLocalYear(entry.createdAt, DEMO_SETTINGS.timeZone);
    const lastSequenceNumber = countByYear.get(year) ?? 0;
    countByYear.set(year, lastSequenceNumber + 1);
    if ('input' in entry) {
      await firestore
        .doc(`counters/complaints-${year}`)
        .set({ lastSequenceNumber });
      await submitComplaint(
        { ...context, caller: entry.owner, now: entry.createdAt },
        submitComplaintContract.inputSchema.parse(entry.input),
      );
    } else {
      const complaint = {
        ...entry,
        refNo: formatRefNo(year, lastSequenceNumber + 1),
      };
      batch.create(getComplaintReference(context, complaint.id), {
        ...complaint,
        searchTokens: buildComplaintSearchTokens(complaint),
      });
      for (const { createdAt, ...event } of buildStatusEvents(complaint)) {
        addComplaintEvent(
          { ...context, now: createdAt },
          batch,
          complaint,
          event,
        );
      }
    }
  }
  for (const [year, lastSequenceNumber] of countByYear) {
    batch.set(firestore.doc(`counters/complaints-${year}`), {
      lastSequenceNumber,
    });
  }
  await batch.commit();
}
