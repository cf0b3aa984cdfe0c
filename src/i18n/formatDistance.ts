import type { TFunction } from 'i18next';

/** Rounds to 10 m, and from 1 km to two significant digits. */
export function formatDistance(distanceMetres: number, t: TFunction): string {
  const metres = Math.max(10, Math.round(distanceMetres / 10) * 10);
  return metres < 1000
    ? t('publicComplaints.metresAway', { distance: metres })
    : t('publicComplaints.kilometresAway', {
        distance: Number((metres / 1000).toPrecision(2)),
      });
}
