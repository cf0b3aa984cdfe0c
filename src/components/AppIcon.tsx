import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../i18n/useLocale';
import { colors, type ColorName } from '../theme/colors';
import { iconSizes } from '../theme/metrics';

export type IconName = IoniconsIconName;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const DIRECTIONAL_ICON = /^(arrow|chevron|log-in|log-out|send|list)/;

export default function AppIcon({
  name,
  size = iconSizes.field,
  color = 'textSecondary',
}: AppIconProps): ReactNode {
  const { direction } = useLocale();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICON.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
