import { useId, type ReactElement } from 'react';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import {
  listPolygons,
  type ServiceArea,
} from '../../../domain/geography/serviceArea';
import type { MapProjection, Size } from './mapProjection';

const TILE_UNITS = 256;
const MIN_TILE_SCALE = 0.6;

interface MapBackgroundProps {
  size: Size;
  projection: MapProjection;
  serviceArea?: ServiceArea;
}

function buildBoundaryPath(
  serviceArea: ServiceArea,
  projection: MapProjection,
): string {
  return listPolygons(serviceArea)
    .flat()
    .map(ring => ring.map(([lng, lat]) => projection.toPoint({ lat, lng })))
    .map(points => `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`)
    .join('');
}

/** A repeating street pattern, shaded outside the service area. */
export default function MapBackground({
  size: { width, height },
  projection,
  serviceArea,
}: MapBackgroundProps): ReactElement {
  const patternId = useId();
  // The pattern repeats at each zoom level, so blocks keep a similar size on screen.
  const tileScale =
    MIN_TILE_SCALE * 2 ** (Math.log2(projection.pixelsPerDegree) % 1);
  const tileSize = TILE_UNITS * tileScale;
  const origin = projection.toPoint({ lat: 0, lng: 0 });
  const boundaryPath = serviceArea
    ? buildBoundaryPath(serviceArea, projection)
    : null;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <Pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          x={origin.x % tileSize}
          y={origin.y % tileSize}
          width={tileSize}
          height={tileSize}
        >
          <G transform={`scale(${tileScale})`} fill="none">
            <Path d="M44 26h44v40H44zM172 182h44v44h-44z" fill="#CBE5C0" />
            <Path
              d="M172 26h44v40h-44zM0 182h36v44H0zM224 182h32v44h-32z"
              fill="#E7E0D2"
            />
            <Path
              d="M0 22h256M0 70h256M0 178h256M0 230h256M40 0v256M92 0v70M92 178v78M168 0v256M220 0v70M220 178v78M40 204h52M204 70v62"
              stroke="#FFFFFF"
              strokeWidth={3.5}
            />
            <Path
              d="M128 0c0 70-14 80-14 128s14 58 14 128"
              stroke="#FFFFFF"
              strokeWidth={7}
            />
            <Path
              d="M0 128c50 0 60-18 110-14s80 14 146 14"
              stroke="#F7D994"
              strokeWidth={8}
            />
          </G>
        </Pattern>
      </Defs>
      <Rect width={width} height={height} fill="#F0ECE3" />
      <Rect width={width} height={height} fill={`url(#${patternId})`} />
      {boundaryPath !== null && (
        <>
          <Path
            d={`M0 0H${width}V${height}H0Z${boundaryPath}`}
            fill="#475569"
            fillOpacity={0.22}
            fillRule="evenodd"
          />
          <Path d={boundaryPath} fill="none" stroke="#2563EB" strokeWidth={2} />
        </>
      )}
    </Svg>
  );
}
