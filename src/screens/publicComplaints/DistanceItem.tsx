import { createContext, useContext, type ReactNode } from 'react';
import { getDistanceMetres } from '../../../domain/geography/circle';
import type { Coordinates } from '../../../domain/geography/coordinates';
import MetadataItem from '../../components/MetadataItem';
import { formatDistance } from '../../i18n/formatDistance';
import { useLocale } from '../../i18n/useLocale';

/** Where distances are measured from. Null hides them. */
export const DistanceOriginContext = createContext<Coordinates | null>(null);

interface DistanceItemProps {
  location: Coordinates;
}

export default function DistanceItem({
  location,
}: DistanceItemProps): ReactNode {
  const { t } = useLocale();
  const origin = useContext(DistanceOriginContext);
  return (
    origin && (
      <MetadataItem
        icon="location-outline"
        text={formatDistance(getDistanceMetres(origin, location), t)}
      />
    )
  );
}
