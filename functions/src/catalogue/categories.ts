import type { Transaction } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import { listMissingUrgentFields } from '../../../domain/catalogue/catalogue';
import type {
  deleteCategoryContract,
  saveCategoryContract,
} from '../../../domain/catalogue/contracts';
import { RefusalError } from '../../../domain/refusal';
import { saveAuditedDocument } from '../audit/auditedWrites';
import {
  omitPrecondition,
  requireExpectedRevision,
} from '../database/revisions';
import type { CallerContext } from '../runtime/context';
import { deleteUnusedDocument } from './deleteUnusedDocument';
import { requireExistingDepartment } from './departmentGuards';
import { renewCatalogueRevision } from './renewCatalogueRevision';

/** Keeps `categoryId` the only fallback. It reads, so call it before the transaction's other writes. */
async function clearOtherFallbacks(
  context: CallerContext,
  transaction: Transaction,
  categoryId: string,
): Promise<void> {
  const { docs } = await transaction.get(
    context.firestore.collection('categories').where('isFallback', '==', true),
  );
  for (const snapshot of docs.filter(({ id }) => id !== categoryId)) {
    saveAuditedDocument(
      context,
      transaction,
      snapshot,
      { ...snapshot.data(), isFallback: false },
      {
        nextRevision: requireExpectedRevision(snapshot, {}),
        targetType: 'category',
      },
    );
  }
}

export async function saveCategory(
  context: CallerContext,
  input: CallableInput<typeof saveCategoryContract>,
): Promise<void> {
  const { firestore } = context;
  const { categoryId, ...fields } = omitPrecondition(input);
  const { departmentId, active, targetWorkingDays } = fields;
  await firestore.runTransaction(async transaction => {
    const [categorySnapshot, departmentSnapshot] = await transaction.getAll(
      firestore.doc(`categories/${categoryId}`),
      firestore.doc(`departments/${departmentId}`),
    );
    const nextRevision = requireExpectedRevision(categorySnapshot, input);
    requireExistingDepartment(departmentSnapshot);
    // Complaints store both ids, so a category cannot move to another department.
    if (
      categorySnapshot.exists &&
      categorySnapshot.get('departmentId') !== departmentId
    ) {
      throw new RefusalError(
        'invalid-input',
        `categoryId=${categoryId} does not belong to departmentId=${departmentId}`,
        { field: 'departmentId' },
      );
    }
    const [missingField] = listMissingUrgentFields({
      ...categorySnapshot.data(),
      ...fields,
    });
    if (missingField) {
      throw new RefusalError(
        'invalid-input',
        `categoryId=${categoryId} is urgent and lacks ${missingField}`,
        { field: missingField },
      );
    }
    if (fields.isFallback) {
      await clearOtherFallbacks(context, transaction, categoryId);
    }
    const category = { id: categoryId, ...fields };
    const hasChanged = saveAuditedDocument(
      context,
      transaction,
      categorySnapshot,
      category,
      {
        nextRevision,
        targetType: 'category',
        details: { active, targetWorkingDays },
      },
    );
    if (hasChanged) {
      renewCatalogueRevision(context, transaction);
    }
  });
}

export function deleteCategory(
  context: CallerContext,
  { categoryId }: CallableInput<typeof deleteCategoryContract>,
): Promise<void> {
  const { firestore } = context;
  return deleteUnusedDocument(
    context,
    'category',
    firestore.doc(`categories/${categoryId}`),
  );
}
