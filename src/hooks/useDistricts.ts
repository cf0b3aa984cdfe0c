import { createContext, useContext, useMemo } from 'react';
import {
  selectDistricts,
  type District,
  type StoredBoundaries,
} from '../../domain/districts/district';
import {
  findDistrictId,
  parseStoredBoundaries,
  type DistrictBoundary,
} from '../../domain/districts/districtBoundary';
import type { Coordinates } from '../../domain/geography/coordinates';
import { getLocalisedName, LIST_SEPARATORS } from '../../domain/language';
import { getDistrictTerm } from '../../domain/settings/settings';
import { useLocale } from '../i18n/useLocale';
import { useGovernorate } from './useGovernorate';

interface Districts {
  /** Sorted by name. Empty while loading, and for a governorate without districts. */
  districts: District[];
  /** The governorate's word for a district, as a label: "Wilayat", "الولاية". */
  districtTerm: string;
  /** Returns an empty string for null and for a deleted district. */
  getDistrictName(districtId: string | null): string;
  /** Joins the names, and omits deleted districts. */
  formatDistrictNames(districtIds: string[]): string;
}

export function useDistricts(): Districts {
  const { language } = useLocale();
  const { settings, districts } = useGovernorate();

  function formatDistrictNames(districtIds: string[]): string {
    return selectDistricts(districts, districtIds)
      .map(district => getLocalisedName(district, language))
      .join(LIST_SEPARATORS[language]);
  }

  return {
    districts,
    districtTerm: getDistrictTerm(settings, language),
    getDistrictName: id => (id ? formatDistrictNames([id]) : ''),
    formatDistrictNames,
  };
}

/** Null until the phone has the current version. */
export const DistrictBoundariesContext = createContext<StoredBoundaries | null>(
  null,
);

/** Parses on first use rather than at launch, because few screens need the geometry. */
export function useDistrictBoundaries(): DistrictBoundary[] {
  const stored = useContext(DistrictBoundariesContext);
  return useMemo(() => parseStoredBoundaries(stored), [stored]);
}

/** Returns the `districtId` that the server gives `pin`, also offline. */
export function usePinDistrictId(pin: Coordinates | null): string | null {
  const boundaries = useDistrictBoundaries();
  const lat = pin?.lat;
  const lng = pin?.lng;
  return useMemo(
    () =>
      lat === undefined || lng === undefined
        ? null
        : findDistrictId(boundaries, { lat, lng }),
    [boundaries, lat, lng],
  );
}
