import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/metrics';

interface MapFrameProps {
  height: number;
  children: ReactNode;
}

export default function MapFrame({
  height,
  children,
}: MapFrameProps): ReactNode {
  return <View style={[styles.frame, { height }]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
});
