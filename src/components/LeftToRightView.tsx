import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

/** For content that runs left to right in both languages: code cells, seek bars and the gallery. */
export default function LeftToRightView({
  style,
  ...viewProps
}: ViewProps): ReactNode {
  return <View {...viewProps} style={[style, LEFT_TO_RIGHT]} />;
}
