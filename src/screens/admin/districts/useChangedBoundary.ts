import { useMemo, useState } from 'react';
import { useDistrictBoundaries } from '../../../hooks/useDistricts';

/** Returns the district's stored boundary as GeoJSON, if it differs from the first one that loaded. */
export function useChangedBoundary(districtId: string): string | undefined {
  const geometry = useDistrictBoundaries().find(
    boundary => boundary.districtId === districtId,
  )?.geometry;
  const geoJson = useMemo(
    () => geometry && JSON.stringify(geometry),
    [geometry],
  );
  const [initialGeoJson, setInitialGeoJson] = useState(geoJson);
  if (geoJson && !initialGeoJson) {
    setInitialGeoJson(geoJson);
  }
  return geoJson === initialGeoJson ? undefined : geoJson;
}
