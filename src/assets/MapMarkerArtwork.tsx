import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors } from '../theme/colors';
import { iconSizes } from '../theme/metrics';
import { typography } from '../theme/typography';

export const MAP_MARKER_DIAMETER = 44;

export type MapMarkerSymbol =
  { icon: IoniconsIconName } | { clusterSize: number };

interface MapMarkerArtworkProps {
  color: string;
  symbol: MapMarkerSymbol;
}

export default function MapMarkerArtwork({
  color,
  symbol,
}: MapMarkerArtworkProps): ReactElement {
  return (
    // Android takes the size of a marker's bitmap from its first native child.
    <View collapsable={false} style={[styles.disc, { backgroundColor: color }]}>
      {'icon' in symbol ? (
        <Ionicons
          allowFontScaling={false}
          name={symbol.icon}
          size={iconSizes.field}
          color={colors.textInverse}
        />
      ) : (
        <Text allowFontScaling={false} style={styles.clusterSize}>
          {symbol.clusterSize}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: MAP_MARKER_DIAMETER,
    height: MAP_MARKER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MAP_MARKER_DIAMETER / 2,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  clusterSize: { ...typography.label, color: colors.textInverse },
});
