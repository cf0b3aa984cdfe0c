import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { iconSizes } from '../../theme/metrics';

const SIZE = iconSizes.metadata;
const STROKE_WIDTH = 3;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
}

export default function ProgressRing({
  progress,
}: ProgressRingProps): ReactNode {
  return (
    <Svg width={SIZE} height={SIZE}>
      <Circle {...CIRCLE_PROPS} stroke={colors.textMuted} />
      <Circle
        {...CIRCLE_PROPS}
        stroke={colors.primary}
        strokeDasharray={`${progress * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
    </Svg>
  );
}
