import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import { MAX_REPLY_TEMPLATE_COUNT } from '../../../domain/complaints/complaintLimits';
import type {
  deleteReplyTemplateContract,
  saveReplyTemplateContract,
} from '../../../domain/officerTools/contracts';
import type { ReplyTemplate } from '../../../domain/officerTools/officerTools';
import { RefusalError } from '../../../domain/refusal';
import { getOfficerDepartmentId, type User } from '../../../domain/users/user';
import { saveDocument } from '../database/changedFields';
import { requireExpectedRevision } from '../database/revisions';
import type { CallerContext } from '../runtime/context';

function requireTemplateAccess(
  snapshot: DocumentSnapshot,
  { departmentId }: User,
): void {
  if (snapshot.exists && snapshot.get('departmentId') !== departmentId) {
    throw new RefusalError(
      'permission-denied',
      `templateId=${snapshot.id} does not belong to departmentId=${departmentId}`,
    );
  }
}

/** Adding a text that the department already has creates nothing. */
export async function saveReplyTemplate(
  { firestore, caller }: CallerContext,
  input: CallableInput<typeof saveReplyTemplateContract>,
): Promise<void> {
  const { templateId, text } = input;
  const departmentId = getOfficerDepartmentId(caller);
  const templates = firestore.collection('replyTemplates');
  const reference = templateId ? templates.doc(templateId) : templates.doc();
  await firestore.runTransaction(async transaction => {
    const [snapshot, { docs }] = await Promise.all([
      transaction.get(reference),
      transaction.get(templates.where('departmentId', '==', departmentId)),
    ]);
    requireTemplateAccess(snapshot, caller);
    const isAlreadySaved = (snapshot.exists ? [snapshot] : docs).some(
      other => other.get('text') === text,
    );
    if (isAlreadySaved) {
      return;
    }

    const template: ReplyTemplate = {
      ...requireExpectedRevision(snapshot, input),
      id: reference.id,
      departmentId,
      text,
    };
    if (!snapshot.exists && docs.length >= MAX_REPLY_TEMPLATE_COUNT) {
      throw new RefusalError(
        'too-many-templates',
        `departmentId=${departmentId} has maxCount=${MAX_REPLY_TEMPLATE_COUNT} templates`,
      );
    }
    saveDocument(transaction, snapshot, template);
  });
}

export async function deleteReplyTemplate(
  { firestore, caller }: CallerContext,
  { templateId }: CallableInput<typeof deleteReplyTemplateContract>,
): Promise<void> {
  const snapshot = await firestore.doc(`replyTemplates/${templateId}`).get();
  requireTemplateAccess(snapshot, caller);
  await firestore.batch().delete(snapshot.ref).commit();
}
