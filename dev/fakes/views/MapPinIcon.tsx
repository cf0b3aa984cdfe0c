import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

export const PIN_SIZE = 44;

interface MapPinIconProps {
  color: string;
}

/** The pin's tip is at the bottom centre. */
export default function MapPinIcon({ color }: MapPinIconProps): ReactElement {
  return (
    <Svg width={PIN_SIZE} height={PIN_SIZE}>
      <Path
        d="M22 43C18 35 9 28 9 19a13 13 0 0 1 26 0c0 9-9 16-13 24z"
        fill={color}
        stroke="#FFFFFF"
        strokeWidth={1.5}
      />
      <Circle cx={22} cy={19} r={5} fill="#FFFFFF" />
    </Svg>
  );
}
