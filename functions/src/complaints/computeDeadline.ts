import type { Category } from '../../../domain/catalogue/catalogue';
import type { Complaint } from '../../../domain/complaints/complaint';
import { computeDueLocalDate } from '../../../domain/complaints/dueDate';
import { addDaysToLocalDate } from '../../../domain/localDate';
import type { PublicSettings } from '../../../domain/settings/settings';
import { formatLocalDate, getLocalDayStart } from '../settings/localTime';

export function computeDeadline(
  createdAt: Date,
  category: Category,
  { timeZone, workingDays }: PublicSettings,
): Pick<Complaint, 'dueLocalDate' | 'dueAt'> {
  const dueLocalDate = computeDueLocalDate(
    formatLocalDate(createdAt, timeZone),
    category.targetWorkingDays,
    workingDays,
  );
  return {
    dueLocalDate,
    dueAt: getLocalDayStart(addDaysToLocalDate(dueLocalDate, 1), timeZone),
  };
}
