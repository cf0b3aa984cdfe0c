import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import { STAFF_COMPLAINT_QUOTA } from '../../../domain/quotas';
import type { PublicSettings } from '../../../domain/settings/settings';
import type { submitComplaintForCitizenContract } from '../../../domain/telephone/contracts';
import { addAuditEntry } from '../audit/addAuditEntry';
import {
  createComplaint,
  listComplaintCreationReads,
} from '../complaints/createComplaint';
import { deriveComplaintId } from '../complaints/submitComplaint';
import type { Read } from '../database/prefetch';
import { verifyAttachments } from '../media/attachments';
import {
  consumeRateLimit,
  getUsageReference,
  requireRemainingQuota,
} from '../rateLimits/rateLimit';
import type { CallerContext, CallerIdContext } from '../runtime/context';
import {
  findOrCreateCallerAccount,
  listCallerAccountReads,
  type CallerAccount,
} from './findOrCreateCallerAccount';
import { addReferenceSms } from './referenceSms';

type Input = CallableInput<typeof submitComplaintForCitizenContract>;
type Result = CallableResult<typeof submitComplaintForCitizenContract>;

export function listStaffSubmissionReads(
  context: CallerIdContext,
  input: Input,
): Read[] {
  const id = deriveComplaintId(context, input.draftId);
  return listComplaintCreationReads(context, { ...input, id }, [
    getUsageReference(context, STAFF_COMPLAINT_QUOTA),
    ...listCallerAccountReads(context, input.phone),
  ]);
}

/** The result never depends on the state of the number's account, so it reveals nothing about one. */
export function submitComplaintForCitizen(
  context: CallerContext,
  { draftId, attachments, phone, displayName, ...content }: Input,
): Promise<Result> {
  const { caller } = context;
  const id = deriveComplaintId(context, draftId);
  let owner: CallerAccount | null = null;

  async function loadOwnerId(settings: PublicSettings): Promise<string | null> {
    if (phone) {
      // A refused call must not store the number.
      await requireRemainingQuota(context, STAFF_COMPLAINT_QUOTA);
      owner = await findOrCreateCallerAccount(context, phone, settings);
    }
    return owner?.id ?? null;
  }

  return createComplaint(context, {
    author: caller,
    fields: {
      ...content,
      id,
      draftId: null,
      userId: null,
      displayName: displayName ?? null,
      isPublic: false,
      channel: 'staff',
    },
    loadAttachments: () =>
      verifyAttachments(context, attachments, {
        ownerType: 'complaint',
        ownerId: id,
      }),
    loadOwnerId,
    relatedWrites: {
      references: [getUsageReference(context, STAFF_COMPLAINT_QUOTA)],
      addWrites(batch, [usageSnapshot], complaint) {
        consumeRateLimit(context, batch, STAFF_COMPLAINT_QUOTA, usageSnapshot);
        addAuditEntry(context, batch, {
          action: 'filed_by_staff',
          targetType: 'complaint',
          targetId: id,
          details: {
            refNo: complaint.refNo,
            departmentId: complaint.departmentId,
          },
        });
        if (owner) {
          addReferenceSms(context, batch, owner, complaint);
        }
      },
    },
  });
}
