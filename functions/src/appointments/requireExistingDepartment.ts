import type { Transaction } from 'firebase-admin/firestore';
import { RefusalError } from '../../../domain/refusal';
import type { ServerContext } from '../runtime/context';

export async function requireExistingDepartment(
  { firestore }: ServerContext,
  transaction: Transaction,
  departmentId: string,
): Promise<void> {
  const snapshot = await transaction.get(
    firestore.doc(`departments/${departmentId}`),
  );
  if (!snapshot.exists) {
    throw new RefusalError(
      'department-unavailable',
      `departmentId=${departmentId} does not exist`,
      { field: 'departmentId' },
    );
  }
}
