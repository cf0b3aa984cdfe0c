import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const GLYPH_PATHS = {
  minus: 'M5 12h14',
  next: 'm9 5 7 7-7 7',
  pause: 'M8 5v14M16 5v14',
  play: 'M8 5v14l11-7z',
  plus: 'M5 12h14M12 5v14',
  previous: 'm15 5-7 7 7 7',
};

interface GlyphButtonProps {
  glyph: keyof typeof GLYPH_PATHS;
  accessibilityLabel: string;
  onPress(): void;
}

export default function GlyphButton({
  glyph,
  accessibilityLabel,
  onPress,
}: GlyphButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Svg width={20} height={20} viewBox="0 0 24 24">
        <Path
          d={GLYPH_PATHS[glyph]}
          fill="none"
          stroke="#1F2937"
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    borderWidth: 1,
    borderColor: '#D1D5DB',
    backgroundColor: '#FFFFFF',
  },
  pressed: { backgroundColor: '#E5E7EB' },
});
