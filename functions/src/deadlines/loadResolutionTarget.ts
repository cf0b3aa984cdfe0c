import { categorySchema } from '../../../domain/catalogue/catalogue';
import type { Complaint } from '../../../domain/complaints/complaint';
import { parseDocument } from '../database/documents';
import type { ServerContext } from '../runtime/context';
import type { ResolutionTarget } from './computeDeadline';

/** The complaint decides the urgency, and its category the duration. */
export async function loadResolutionTarget(
  { firestore }: ServerContext,
  { categoryId, isUrgent }: Complaint,
): Promise<ResolutionTarget> {
  const category = parseDocument(
    categorySchema,
    await firestore.doc(`categories/${categoryId}`).get(),
  );
  return {
    isUrgent,
    targetHours: category.isUrgent ? category.targetHours : null,
    targetWorkingDays: category.targetWorkingDays,
  };
}
