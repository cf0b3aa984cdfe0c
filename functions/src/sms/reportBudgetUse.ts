import { isWriteConflict } from '../database/optimisticWrites';
import { addNotification } from '../notifications/addNotification';
import type { ServerContext } from '../runtime/context';
import { listAdmins } from '../users/listStaff';
import type { SmsBudget } from './smsBudget';

const THRESHOLD_PERCENTS = [100, 80];

async function reportReachedThreshold(
  context: ServerContext,
  budget: SmsBudget,
  sentCount: number,
): Promise<void> {
  const { firestore, logger } = context;
  const { kind: budgetKind, maxCount } = budget;
  const percent = THRESHOLD_PERCENTS.find(
    threshold => sentCount * 100 >= maxCount * threshold,
  );
  if (percent === undefined || maxCount === 0) {
    return;
  }
  // The id includes `maxCount`, so that a raised budget is reported again.
  const marker = await firestore
    .doc(`${budget.reference.path}-reported-${percent}-${maxCount}`)
    .get();
  if (marker.exists) {
    return;
  }
  const batch = firestore.batch();
  batch.create(marker.ref, { expiresAt: budget.resetsAt });
  for (const admin of await listAdmins(context)) {
    addNotification(context, batch, admin, {
      kind: percent === 100 ? 'sms_budget_exhausted' : 'sms_budget_low',
      targetId: 'settings',
      parameters: { budgetKind },
    });
  }
  await batch.commit();
  logger.logError('SMS budget threshold was reached', {
    budgetKind,
    percent,
    maxCount,
  });
}

/** Notifies the admins once a day of each threshold. It never rejects, because the caller's message has been sent. */
export async function reportBudgetUse(
  context: ServerContext,
  budget: SmsBudget,
  sentCount: number,
): Promise<void> {
  try {
    await reportReachedThreshold(context, budget, sentCount);
  } catch (error) {
    // A conflict means that a concurrent caller created the marker.
    if (!isWriteConflict(error)) {
      context.logger.logError(error, { budgetKind: budget.kind });
    }
  }
}
