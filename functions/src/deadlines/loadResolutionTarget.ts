import { categorySchema } from '../../../domain/catalogue/catalogue';
import type { Complaint } from '../../../domain/complaints/complaint';
import { parseDocument } from '../database/documents';
import { readDocument } from '../database/prefetch';
import type { ServerContext } from '../runtime/context';
import type { ResolutionTarget } from './computeDeadline';

/** The complaint decides the urgency, and its category the duration. */
export async function loadResolutionTarget(
  context: ServerContext,
  { categoryId, isUrgent }: Complaint,
): Promise<ResolutionTarget> {
  const category = parseDocument(
    categorySchema,
    await readDocument(
      context,
      context.firestore.doc(`categories/${categoryId}`),
    ),
  );
  return {
    isUrgent,
    targetHours: category.isUrgent ? category.targetHours : null,
    targetWorkingDays: category.targetWorkingDays,
  };
}
