import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '../theme/colors';
import { radii } from '../theme/metrics';
import AppIcon, { type IconName } from './AppIcon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
  /** For a background that can have the tile's own tint. */
  isOutlined?: boolean;
}

export default function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  isRound = false,
  isOutlined = false,
}: IconTileProps): ReactNode {
  const { text, surface } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        isOutlined && styles.outlined,
        { width: size, height: size, backgroundColor: colors[surface] },
      ]}
    >
      <AppIcon name={icon} size={Math.round(size * 0.55)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  round: { borderRadius: radii.circle },
  outlined: { borderWidth: 1, borderColor: colors.border },
});
