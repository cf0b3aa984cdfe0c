import { useEffect, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  useWindowDimensions,
  type ViewProps,
} from 'react-native';

const SLIDE_DURATION_MS = 250;

/** Enters from the bottom edge. A `Modal`'s own slide would move the backdrop too. */
export default function SlideInView({
  style,
  ...viewProps
}: ViewProps): ReactNode {
  const { height } = useWindowDimensions();
  const [translateY] = useState(() => new Animated.Value(height));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(),
    );
  }, [translateY]);

  return (
    <Animated.View
      {...viewProps}
      style={[style, { transform: [{ translateY }] }]}
    />
  );
}
