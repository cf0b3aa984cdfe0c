import { useMemo, type ReactNode } from 'react';
import type { Coordinates } from '../../../domain/geography/coordinates';
import {
  isInsideServiceArea,
  parseStoredServiceArea,
} from '../../../domain/geography/serviceArea';
import { useDistricts, usePinDistrictId } from '../../hooks/useDistricts';
import { useGovernorate } from '../../hooks/useGovernorate';
import MetadataItem from '../MetadataItem';

interface PinDistrictProps {
  pin: Coordinates | null;
}

/** Names the district of a pin that is not submitted yet. A pin outside the service area has none. */
export default function PinDistrict({ pin }: PinDistrictProps): ReactNode {
  const { districtTerm, getDistrictName } = useDistricts();
  const serviceAreaJson = useGovernorate().settings?.serviceArea;
  const serviceArea = useMemo(
    () => (serviceAreaJson ? parseStoredServiceArea(serviceAreaJson) : null),
    [serviceAreaJson],
  );
  const isInside = pin && serviceArea && isInsideServiceArea(pin, serviceArea);
  const name = getDistrictName(usePinDistrictId(isInside ? pin : null));
  if (!name) {
    return null;
  }
  return (
    <MetadataItem
      icon="map-outline"
      color="textPrimary"
      text={`${districtTerm}: ${name}`}
    />
  );
}
