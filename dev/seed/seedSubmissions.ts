import type * as z from 'zod';
import { buildComplaintSearchTokens } from '../../domain/complaints/complaintSearch';
import { submitComplaintContract } from '../../domain/complaints/contracts';
import { formatRefNo } from '../../domain/complaints/referenceNumber';
import { submitComplaintForCitizenContract } from '../../domain/telephone/contracts';
import type { User } from '../../domain/users/user';
import { getComplaintReference } from '../../functions/src/complaints/complaintAccess';
import { addComplaintEvent } from '../../functions/src/complaints/complaintWrites';
import { submitComplaint } from '../../functions/src/complaints/submitComplaint';
import { deriveDocumentId } from '../../functions/src/database/documents';
import type { ServerContext } from '../../functions/src/runtime/context';
import { getLocalYear } from '../../functions/src/settings/localTime';
import { submitComplaintForCitizen } from '../../functions/src/telephone/submitComplaintForCitizen';
import {
  buildFinishedComplaints,
  buildStatusEvents,
} from './finishedComplaints';
import { DEMO_SETTINGS } from './governorate';
import { getOfficeInstant } from './officeHours';

export interface PastSubmission {
  owner: User;
  ageMs: number;
  /** Keeps the submission at exactly `ageMs`, instead of moving it into office hours. */
  isAgeExact?: boolean;
  input: z.input<typeof submitComplaintContract.inputSchema>;
}

export interface StaffSubmission {
  officer: User;
  ageMs: number;
  input: z.input<typeof submitComplaintForCitizenContract.inputSchema>;
}

type Submission = PastSubmission | StaffSubmission;

export function getComplaintId({ owner, input }: PastSubmission): string {
  return deriveDocumentId(owner.id, input.draftId);
}

function getSubmissionTime(submission: Submission, now: Date): Date {
  return 'owner' in submission && submission.isAgeExact
    ? new Date(now.getTime() - submission.ageMs)
    : getOfficeInstant(now, submission.ageMs);
}

async function fileSubmission(
  context: ServerContext,
  submission: Submission,
): Promise<void> {
  if ('owner' in submission) {
    await submitComplaint(
      { ...context, caller: submission.owner },
      submitComplaintContract.inputSchema.parse(submission.input),
    );
  } else {
    await submitComplaintForCitizen(
      { ...context, caller: submission.officer },
      submitComplaintForCitizenContract.inputSchema.parse(submission.input),
    );
  }
}

/**
 * Files `submissions` among six months of finished complaints, oldest first, so that the
 * references follow the dates. The finished ones are written directly, without notifications.
 */
export async function seedSubmissions(
  context: ServerContext,
  submissions: Submission[],
): Promise<void> {
  const { firestore, now } = context;
  const entries = [
    ...buildFinishedComplaints(now),
    ...submissions.map(submission => ({
      ...submission,
      createdAt: getSubmissionTime(submission, now),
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
      await fileSubmission({ ...context, now: entry.createdAt }, entry);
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
