import type { ReactNode } from 'react';
import type { Coordinates } from '../../../domain/geography/coordinates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import AppText from '../AppText';
import Column from '../Column';
import DistrictMetadataItem from '../districts/DistrictMetadataItem';
import Row from '../Row';
import MapFrame from './MapFrame';
import { formatCoordinates, getRegionAround } from './mapRegions';

interface MapThumbnailProps extends Coordinates {
  districtId?: string | null;
}

export default function MapThumbnail({
  lat,
  lng,
  districtId = null,
}: MapThumbnailProps): ReactNode {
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
      <Row isJustified isWrapping>
        <DistrictMetadataItem districtId={districtId} />
        <AppText variant="secondary" selectable>
          {formatCoordinates(pin)}
        </AppText>
      </Row>
    </Column>
  );
}
