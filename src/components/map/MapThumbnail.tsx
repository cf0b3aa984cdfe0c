import type { ReactNode } from 'react';
import type { Coordinates } from '../../../domain/geography/coordinates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import AppText from '../AppText';
import Column from '../Column';
import MapFrame from './MapFrame';
import { formatCoordinates, getRegionAround } from './mapRegions';

export default function MapThumbnail({ lat, lng }: Coordinates): ReactNode {
  const { t } = useLocale();
  const { MapView } = useDependencies().views;
  const pin = { lat, lng };
  return (
    <Column gap="xs">
      <MapFrame height={200}>
        <MapView
          accessibilityLabel={t('location.thumbnail')}
          region={getRegionAround(pin, 'street')}
          pin={pin}
          isInteractive={false}
        />
      </MapFrame>
      <AppText variant="secondary" selectable>
        {formatCoordinates(pin)}
      </AppText>
    </Column>
  );
}
