import type { TFunction } from 'i18next';

const MONTHS_PER_YEAR = 12;

export function formatRetentionPeriod(
  monthCount: number,
  t: TFunction,
): string {
  return monthCount % MONTHS_PER_YEAR === 0
    ? t('personalData.yearCount', { count: monthCount / MONTHS_PER_YEAR })
    : t('personalData.monthCount', { count: monthCount });
}
