import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme/colors';

const OVERLAY_OPACITY = 0.7;

/** Fades from transparent to `colors.overlay`, which is the background of the text below it. */
export default function SlideGradient(): ReactNode {
  const gradientId = useId();
  return (
    <View style={styles.gradient}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.textPrimary} stopOpacity={0} />
            <Stop
              offset="1"
              stopColor={colors.textPrimary}
              stopOpacity={OVERLAY_OPACITY}
            />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ gradient: { height: 44 } });
