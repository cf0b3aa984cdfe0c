import { memo, type ReactElement } from 'react';
import { Polygon } from 'react-native-maps';
import {
  listPolygons,
  type ServiceArea,
} from '../../../../domain/geography/serviceArea';
import { colors } from '../../../theme/colors';
import { convertRing } from './mapGeometry';

interface ServiceAreaOutlineProps {
  serviceArea: ServiceArea;
}

function ServiceAreaOutline({
  serviceArea,
}: ServiceAreaOutlineProps): ReactElement[] {
  return listPolygons(serviceArea).map(
    ([outerRing, ...holes], polygonIndex) => (
      <Polygon
        key={polygonIndex}
        coordinates={convertRing(outerRing)}
        fillColor="transparent"
        holes={holes.map(convertRing)}
        strokeColor={colors.primaryText}
        strokeWidth={2}
        tappable={false}
      />
    ),
  );
}

// A boundary can have thousands of vertices, and the map renders after each pin change.
export default memo(ServiceAreaOutline);
