import { useMemo, type ReactNode } from 'react';
import {
  buildGeometry,
  listPolygons,
  type ServiceArea,
} from '../../../../domain/geography/serviceArea';
import MapFrame from '../../../components/map/MapFrame';
import { getRegionContaining } from '../../../components/map/mapRegions';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';

interface DistrictMapProps {
  /** Keep the array's identity between renders, because the outlines can have 20,000 points. */
  boundaries: { geometry: ServiceArea }[];
  label?: string;
}

export default function DistrictMap({
  boundaries,
  label,
}: DistrictMapProps): ReactNode {
  const { t } = useLocale();
  const { MapView } = useDependencies().views;
  const mapProps = useMemo(() => {
    const serviceArea = buildGeometry(
      boundaries.flatMap(({ geometry }) => listPolygons(geometry)),
    );
    return { serviceArea, region: getRegionContaining(serviceArea) };
  }, [boundaries]);
  return (
    boundaries.length > 0 && (
      <MapFrame height={220}>
        <MapView
          {...mapProps}
          accessibilityLabel={label ?? t('districts.map')}
          isInteractive
        />
      </MapFrame>
    )
  );
}
