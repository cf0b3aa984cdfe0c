import type { CallableInput } from '../../../domain/callableContract';
import { MAX_REPLY_TEMPLATE_COUNT } from '../../../domain/complaints/complaintLimits';
import type {
  deleteReplyTemplateContract,
  saveReplyTemplateContract,
} from '../../../domain/officerTools/contracts';
import type { ReplyTemplate } from '../../../domain/officerTools/officerTools';
import { RefusalError } from '../../../domain/refusal';
import { getOfficerDepartmentId } from '../../../domain/users/user';
import { upsertFields } from '../database/changedFields';
import { deriveDocumentId } from '../database/documents';
import type { CallerContext } from '../runtime/context';

/** The id derives from the text, so saving the same text twice gives one template. */
export async function saveReplyTemplate(
  { firestore, caller }: CallerContext,
  { text }: CallableInput<typeof saveReplyTemplateContract>,
): Promise<void> {
  const departmentId = getOfficerDepartmentId(caller);
  const templates = firestore.collection('replyTemplates');
  const template: ReplyTemplate = {
    id: deriveDocumentId(departmentId, text),
    departmentId,
    text,
  };
  await firestore.runTransaction(async transaction => {
    const { docs } = await transaction.get(
      templates.where('departmentId', '==', departmentId).select(),
    );
    if (
      docs.filter(snapshot => snapshot.id !== template.id).length >=
      MAX_REPLY_TEMPLATE_COUNT
    ) {
      throw new RefusalError(
        'too-many-templates',
        `departmentId=${departmentId} has maxCount=${MAX_REPLY_TEMPLATE_COUNT} templates`,
      );
    }
    upsertFields(transaction, templates.doc(template.id), template);
  });
}

export async function deleteReplyTemplate(
  { firestore, caller }: CallerContext,
  { templateId }: CallableInput<typeof deleteReplyTemplateContract>,
): Promise<void> {
  const snapshot = await firestore.doc(`replyTemplates/${templateId}`).get();
  if (snapshot.exists && snapshot.get('departmentId') !== caller.departmentId) {
    throw new RefusalError(
      'permission-denied',
      `templateId=${templateId} does not belong to departmentId=${caller.departmentId}`,
    );
  }
  await firestore.batch().delete(snapshot.ref).commit();
}
