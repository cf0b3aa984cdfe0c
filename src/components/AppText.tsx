import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { preventRefNoLineBreaks } from '../../domain/text/lineBreaks';
import { useLocale } from '../i18n/useLocale';
import { colors, type ColorName } from '../theme/colors';
import {
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from '../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const COLOR_BY_VARIANT: Partial<Record<TextVariant, ColorName>> = {
  body: 'textBody',
  secondary: 'textSecondary',
  caption: 'textSecondary',
};

export default function AppText({
  variant = 'body',
  color,
  isCentered = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { direction } = useLocale();
  const colorName = color ?? COLOR_BY_VARIANT[variant] ?? 'textPrimary';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[colorName], writingDirection: direction },
        isCentered ? styles.centered : styles.startAligned,
        style,
      ]}
    >
      {typeof children === 'string'
        ? preventRefNoLineBreaks(children)
        : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // On iOS, `left` means the start of the layout direction.
  startAligned: { textAlign: Platform.OS === 'ios' ? 'left' : undefined },
  centered: { textAlign: 'center' },
});
