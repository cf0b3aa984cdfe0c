import type { CallableInput } from '../../../domain/callableContract';
import type { Department } from '../../../domain/catalogue/catalogue';
import type {
  deleteDepartmentContract,
  saveDepartmentContract,
} from '../../../domain/catalogue/contracts';
import type { RefusalReason } from '../../../domain/refusal';
import { addAuditEntry } from '../audit/addAuditEntry';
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
  { departmentId, ...fields }: CallableInput<typeof saveDepartmentContract>,
): Promise<void> {
  const { firestore } = context;
  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(
      firestore.doc(`departments/${departmentId}`),
    );
    const department: Department = { id: departmentId, ...fields };
    transaction.set(snapshot.ref, department);
    addAuditEntry(context, transaction, {
      action: snapshot.exists ? 'updated' : 'created',
      targetType: 'department',
      targetId: departmentId,
      details: { active: fields.active },
    });
  });
}

export function deleteDepartment(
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
  return deleteUnusedDocument(
    context,
    'department',
    firestore.doc(`departments/${departmentId}`),
    dependents,
  );
}
