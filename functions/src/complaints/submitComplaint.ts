import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import type { submitComplaintContract } from '../../../domain/complaints/contracts';
import { COMPLAINT_QUOTA } from '../../../domain/quotas';
import { getIdempotentReference } from '../database/getIdempotentReference';
import { verifyAttachments } from '../media/attachments';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { createComplaint } from './createComplaint';

type Input = CallableInput<typeof submitComplaintContract>;
type Result = CallableResult<typeof submitComplaintContract>;

export function submitComplaint(
  context: CallerContext,
  { draftId, attachments, ...content }: Input,
): Promise<Result> {
  const { firestore, caller } = context;
  const { id } = getIdempotentReference(
    firestore.collection('complaints'),
    caller.id,
    draftId,
  );
  return createComplaint(context, {
    author: caller,
    fields: {
      ...content,
      id,
      draftId,
      userId: caller.id,
      displayName: caller.displayName,
    },
    loadAttachments: () =>
      verifyAttachments(context, attachments, {
        ownerType: 'complaint',
        ownerId: id,
      }),
    relatedWrites: {
      references: [getUsageReference(context, COMPLAINT_QUOTA)],
      addWrites: (batch, [usageSnapshot]) =>
        consumeRateLimit(context, batch, COMPLAINT_QUOTA, usageSnapshot),
    },
  });
}
