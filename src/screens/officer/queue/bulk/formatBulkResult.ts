import type { TFunction } from 'i18next';
import type { BulkResult } from './useBulkAction';

export function formatBulkResult(
  { action, appliedCount }: BulkResult,
  t: TFunction,
): string {
  const name =
    action.name === 'assign' && action.assigneeId === null
      ? 'unassign'
      : action.name;
  return t(`queue.actionResult.${name}`, {
    complaints: t('queue.complaintCount', { count: appliedCount }),
  });
}
