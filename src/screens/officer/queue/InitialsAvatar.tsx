import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { extractInitials } from '../../../../domain/text/extractInitials';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import { colors, tones, type Tone } from '../../../theme/colors';
import { iconSizes, radii } from '../../../theme/metrics';

interface InitialsAvatarProps {
  /** Without a name, the avatar shows an icon. */
  name: string | undefined;
  /** For screen readers. */
  label: string;
  size: number;
  tone: Tone;
}

export default function InitialsAvatar({
  name = '',
  label,
  size,
  tone,
}: InitialsAvatarProps): ReactNode {
  const { text, surface } = tones[tone];
  const initials = extractInitials(name);
  return (
    <View
      role="img"
      aria-label={label}
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          borderColor: colors[tone === 'primary' ? 'primary' : 'border'],
          backgroundColor: colors[surface],
        },
      ]}
    >
      {initials === '' ? (
        <AppIcon name="person" size={iconSizes.metadata} color={text} />
      ) : (
        <AppText variant="caption" color={text} maxFontSizeMultiplier={1}>
          {initials}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.circle,
  },
});
