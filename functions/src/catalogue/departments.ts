import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import type { Department } from '../../../domain/catalogue/catalogue';
import type {
  deleteDepartmentContract,
  saveDepartmentContract,
} from '../../../domain/catalogue/contracts';
import type { FormerDepartmentName } from '../../../domain/catalogue/formerDepartmentName';
import { bilingualNameSchema } from '../../../domain/language';
import { saveAuditedDocument } from '../audit/auditedWrites';
import { hasChangedFields } from '../database/changedFields';
import { deleteEachDocument } from '../database/processQueryInPages';
import {
  omitPrecondition,
  requireExpectedRevision,
} from '../database/revisions';
import type { CallerContext } from '../runtime/context';
import { deleteUnusedDocument } from './deleteUnusedDocument';
import { renewCatalogueRevision } from './renewCatalogueRevision';
import { requireUniqueDepartmentNames } from './requireUniqueDepartmentNames';

/** Timelines and the audit log show the name that a department had at the time. */
function addFormerName(
  { firestore, now }: CallerContext,
  transaction: Transaction,
  snapshot: DocumentSnapshot,
): void {
  const formerName: FormerDepartmentName = {
    ...bilingualNameSchema.parse(snapshot.data()),
    departmentId: snapshot.id,
    validUntil: now,
  };
  transaction.create(
    firestore.collection('formerDepartmentNames').doc(),
    formerName,
  );
}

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
    const nextRevision = requireExpectedRevision(snapshot, input);
    await requireUniqueDepartmentNames(transaction, snapshot, department);
    const hasChanged = saveAuditedDocument(
      context,
      transaction,
      snapshot,
      department,
      {
        nextRevision,
        targetType: 'department',
        details: { active: fields.active },
      },
    );
    if (hasChanged) {
      renewCatalogueRevision(context, transaction);
    }
    const { nameAr, nameEn } = department;
    if (snapshot.exists && hasChangedFields(snapshot, { nameAr, nameEn })) {
      addFormerName(context, transaction, snapshot);
    }
  });
}

export async function deleteDepartment(
  context: CallerContext,
  { departmentId }: CallableInput<typeof deleteDepartmentContract>,
): Promise<void> {
  const { firestore } = context;
  await deleteUnusedDocument(
    context,
    'department',
    firestore.doc(`departments/${departmentId}`),
    (transaction, snapshot) => addFormerName(context, transaction, snapshot),
  );
  for (const collectionId of [
    'publicStatistics',
    'staffStatistics',
    'replyTemplates',
  ]) {
    await deleteEachDocument(
      firestore
        .collection(collectionId)
        .where('departmentId', '==', departmentId),
    );
  }
}
