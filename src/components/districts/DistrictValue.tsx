import type { ReactNode } from 'react';
import { useDistricts } from '../../hooks/useDistricts';
import LabelledValue from '../LabelledValue';

interface DistrictValueProps {
  districtId: string | null;
}

/** The district's name under the governorate's word for a district. */
export default function DistrictValue({
  districtId,
}: DistrictValueProps): ReactNode {
  const { districtTerm, getDistrictName } = useDistricts();
  const name = getDistrictName(districtId);
  return name ? <LabelledValue label={districtTerm} value={name} /> : null;
}
