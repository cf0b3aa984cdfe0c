import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { isDepartmentInScope } from '../../../domain/apiKeys/apiKey';
import type { Complaint } from '../../../domain/complaints/complaint';
import { REPLY_LENGTH } from '../../../domain/complaints/complaintLimits';
import type { ComplaintStatus } from '../../../domain/complaints/complaintStatus';
import { parseRefNo } from '../../../domain/complaints/referenceNumber';
import { createOptionalTextSchema } from '../../../domain/text/textSchema';
import { buildApiKeyCaller } from '../apiKeys/apiKeyAccess';
import { addAuditEntry } from '../audit/addAuditEntry';
import { writeReply } from '../complaints/addComplaintReply';
import {
  writeAdvancement,
  writeStatusChange,
} from '../complaints/changeComplaintStatus';
import {
  getComplaintReference,
  readComplaint,
} from '../complaints/complaintAccess';
import { getIdempotentReference } from '../database/getIdempotentReference';
import type { CallerContext, ServerContext } from '../runtime/context';
import { createRequestNotFoundError } from './complaintQueries';
import {
  requireApiKey,
  type Open311Context,
  type Open311Result,
} from './open311Context';
import { parseParameters } from './parameters';
import { getTargetStatus, updateStatusSchema } from './updateStatuses';

const inputSchema = z
  .object({
    service_request_id: z.string(),
    update_id: z.string(),
    status: updateStatusSchema.optional(),
    description: createOptionalTextSchema(REPLY_LENGTH.max),
  })
  .refine(({ status, description }) => status || description, {
    path: ['status'],
    error: 'Expected a status, a description or both',
  });

interface ComplaintUpdate {
  requestId: string;
  toStatus: ComplaintStatus;
  text: string | null;
}

/** It ignores the key's department, so that a replay succeeds after a transfer. */
async function requireComplaintId(
  { firestore }: ServerContext,
  serviceRequestId: string,
): Promise<string> {
  const { docs } = await firestore
    .collection('complaints')
    .where('refNo', '==', parseRefNo(serviceRequestId))
    .select()
    .get();
  if (docs.length === 0) {
    throw createRequestNotFoundError();
  }
  return docs[0].id;
}

async function writeUpdate(
  context: CallerContext,
  transaction: Transaction,
  { id: complaintId, status: fromStatus, hasUnansweredReply }: Complaint,
  { requestId, toStatus, text }: ComplaintUpdate,
): Promise<void> {
  if (toStatus !== fromStatus) {
    const writeChange =
      toStatus === 'rejected' ? writeStatusChange : writeAdvancement;
    // `text` can identify the owner, so it reaches neither the public nor the duplicates.
    await writeChange(context, transaction, {
      requestId,
      complaintId,
      fromStatus,
      toStatus,
      text,
      resolutionNote: null,
    });
  } else if (text !== null) {
    await writeReply(context, transaction, { requestId, complaintId, text });
  }
  // A key cannot read the owner's reply, so it still awaits an officer's answer.
  if (hasUnansweredReply) {
    transaction.update(getComplaintReference(context, complaintId), {
      hasUnansweredReply,
    });
  }
}

/** FixMyStreet's extension. The audit entry's id derives from `update_id`, so an existing entry marks a replay. */
export async function postServiceRequestUpdate(
  context: Open311Context,
): Promise<Open311Result> {
  const { firestore } = context;
  const apiKey = requireApiKey(context);
  const input = parseParameters(inputSchema, context.parameters);
  const complaintId = await requireComplaintId(
    context,
    input.service_request_id,
  );
  const auditReference = getIdempotentReference(
    firestore.collection('auditLog'),
    apiKey.id,
    `${complaintId}/${input.update_id}`,
  );

  await firestore.runTransaction(async transaction => {
    const [complaint, auditSnapshot] = await Promise.all([
      readComplaint(context, transaction, complaintId),
      transaction.get(auditReference),
    ]);
    if (auditSnapshot.exists) {
      return;
    }
    const { refNo, departmentId, status } = complaint;
    if (!isDepartmentInScope(apiKey, departmentId)) {
      throw createRequestNotFoundError();
    }
    const caller = buildApiKeyCaller(apiKey, departmentId);
    const toStatus = getTargetStatus(status, input.status);
    await writeUpdate({ ...context, caller }, transaction, complaint, {
      requestId: auditReference.id,
      toStatus,
      text: input.description,
    });
    addAuditEntry({ ...context, caller }, transaction, {
      id: auditReference.id,
      action: 'update_posted',
      targetType: 'complaint',
      targetId: complaintId,
      details: {
        refNo,
        departmentId,
        ...(toStatus !== status && { toStatus }),
      },
    });
  });
  return { payload: [{ update_id: auditReference.id, account_id: null }] };
}
