import type { CallableInput } from '../../../domain/callableContract';
import { complaintSchema } from '../../../domain/complaints/complaint';
import type { reviseComplaintDueDateContract } from '../../../domain/fieldWork/contracts';
import { MAX_REVISED_DUE_DAY_COUNT } from '../../../domain/fieldWork/fieldWorkRules';
import { addDaysToLocalDate } from '../../../domain/localDate';
import { RefusalError } from '../../../domain/refusal';
import { changeComplaint } from '../complaints/changeComplaint';
import {
  getComplaintReference,
  requireComplaintStaff,
  requireOpenComplaint,
} from '../complaints/complaintAccess';
import { parseDocument } from '../database/documents';
import { requireExpectedRevision } from '../database/revisions';
import { buildRevisedDeadline } from '../deadlines/computeDeadline';
import { addGroupUpdate } from '../duplicates/groupUpdate';
import type { CallerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import { formatLocalDate } from '../settings/localTime';
import { buildDueDateChange } from './buildDueDateChange';

function requireDateInRange(dueLocalDate: string, today: string): void {
  const lastLocalDate = addDaysToLocalDate(today, MAX_REVISED_DUE_DAY_COUNT);
  if (dueLocalDate < today || dueLocalDate > lastLocalDate) {
    throw new RefusalError(
      'invalid-due-date',
      `revisedDueLocalDate=${dueLocalDate} is not between ${today} and ${lastLocalDate}`,
      { field: 'revisedDueLocalDate' },
    );
  }
}

export async function reviseComplaintDueDate(
  context: CallerContext,
  input: CallableInput<typeof reviseComplaintDueDateContract>,
): Promise<void> {
  const { firestore, caller, now } = context;
  const { complaintId, revisedDueLocalDate: dueLocalDate, text } = input;
  const reference = getComplaintReference(context, complaintId);
  await firestore.runTransaction(async transaction => {
    const [snapshot, { timeZone }] = await Promise.all([
      transaction.get(reference),
      loadPublicSettings(context),
    ]);
    const complaint = parseDocument(complaintSchema, snapshot);
    requireComplaintStaff(complaint, caller);
    const deadline = buildRevisedDeadline(complaint, dueLocalDate, timeZone);
    const isSameDate = deadline.dueAt?.getTime() === complaint.dueAt.getTime();
    const sameDateEvents = isSameDate
      ? (
          await transaction.get(
            reference
              .collection('events')
              .where('dueLocalDate', '==', dueLocalDate),
          )
        ).docs
      : [];
    const isReplay = sameDateEvents.some(event => event.get('text') === text);
    if (isReplay) {
      return;
    }

    requireOpenComplaint(complaint);
    requireDateInRange(dueLocalDate, formatLocalDate(now, timeZone));
    // A date that is already revised can be repeated, to correct its reason.
    const isRevised = sameDateEvents.some(event => !event.get('dueDateCause'));
    if (isSameDate && !isRevised) {
      throw new RefusalError(
        'same-due-date',
        `complaintId=${complaintId} already has dueLocalDate=${dueLocalDate}`,
        { field: 'revisedDueLocalDate' },
      );
    }
    await changeComplaint(
      context,
      transaction,
      complaint,
      buildDueDateChange(
        caller,
        { ...requireExpectedRevision(snapshot, input), ...deadline },
        text,
      ),
    );
    addGroupUpdate(context, transaction, complaint, {
      type: 'dueDate',
      dueLocalDate,
      timeZone,
      text: input.isSharedWithGroup ? text : null,
    });
  });
}
