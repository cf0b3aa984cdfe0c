import type { CallableInput } from '../../../domain/callableContract';
import type { Department } from '../../../domain/catalogue/catalogue';
import type {
  deleteDepartmentContract,
  saveDepartmentContract,
} from '../../../domain/catalogue/contracts';
import type { RefusalReason } from '../../../domain/refusal';
import { saveAuditedDocument } from '../audit/auditedWrites';
import { deleteEachDocument } from '../database/bulkWrites';
import {
  omitPrecondition,
  requireExpectedRevision,
} from '../database/revisions';
import type { CallerContext } from '../runtime/context';
import { deleteUnusedDocument } from './deleteUnusedDocument';

const REASON_BY_DEPENDENT_COLLECTION: Record<string, RefusalReason> = {
  complaints: 'has-complaints',
  categories: 'has-categories',
  services: 'has-services',
  users: 'has-officers',
  announcements: 'has-announcements',
  officeClosures: 'has-closures',
};

export async function saveDepartment(
  context: CallerContext,
  input: CallableInput<typeof saveDepartmentContract>,
): Promise<void> {
  const { firestore } = context;
  const { departmentId, ...fields } = omitPrecondition(input);
  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(
      firestore.doc(`departments/${departmentId}`),
    );
    const department: Department = { id: departmentId, ...fields };
    saveAuditedDocument(context, transaction, snapshot, department, {
      nextRevision: requireExpectedRevision(snapshot, input),
      targetType: 'department',
      details: { active: fields.active },
    });
  });
}

export async function deleteDepartment(
  context: CallerContext,
  { departmentId }: CallableInput<typeof deleteDepartmentContract>,
): Promise<void> {
  const { firestore } = context;
  const dependents = Object.entries(REASON_BY_DEPENDENT_COLLECTION).map(
    ([collectionId, reason]) => ({
      query: firestore
        .collection(collectionId)
        .where('departmentId', '==', departmentId),
      reason,
    }),
  );
  await deleteUnusedDocument(
    context,
    'department',
    firestore.doc(`departments/${departmentId}`),
    dependents,
  );
  for (const collectionId of ['departmentStatistics', 'replyTemplates']) {
    await deleteEachDocument(
      firestore
        .collection(collectionId)
        .where('departmentId', '==', departmentId),
    );
  }
}
