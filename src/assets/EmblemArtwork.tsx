import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import {
  EMBLEM_PIN_PATH,
  EMBLEM_VIEW_BOX_SIZE,
  EMBLEM_WALL_PATH,
} from '../../domain/emblem';
import { colors } from '../theme/colors';

interface EmblemArtworkProps {
  size: number;
}

export default function EmblemArtwork({ size }: EmblemArtworkProps): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${EMBLEM_VIEW_BOX_SIZE} ${EMBLEM_VIEW_BOX_SIZE}`}
    >
      <Path d={EMBLEM_WALL_PATH} fill={colors.onPrimary} />
      <Path d={EMBLEM_PIN_PATH} fill={colors.onPrimary} fillRule="evenodd" />
    </Svg>
  );
}
