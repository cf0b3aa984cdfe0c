import type { ReactNode } from 'react';
import { useDistricts } from '../../hooks/useDistricts';
import MetadataItem from '../MetadataItem';

interface DistrictMetadataItemProps {
  districtId: string | null;
}

export default function DistrictMetadataItem({
  districtId,
}: DistrictMetadataItemProps): ReactNode {
  const name = useDistricts().getDistrictName(districtId);
  return name ? <MetadataItem icon="map-outline" text={name} /> : null;
}
