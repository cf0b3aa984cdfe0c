import { useContext, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { preventRefNoLineBreaks } from '../../domain/text/lineBreaks';
import { useLocale } from '../i18n/useLocale';
import { colors, type ColorName } from '../theme/colors';
import {
  MAX_SCALED_FONT_SIZE,
  typography,
  type TextVariant,
} from '../theme/typography';
import { MaxFontScaleContext } from './FontScaleLimit';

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
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    MAX_SCALED_FONT_SIZE / typography[variant].fontSize,
  );
  const colorName = color ?? COLOR_BY_VARIANT[variant] ?? 'textPrimary';
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        typography[variant],
        styles.text,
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
  text: { maxWidth: '100%' },
  // On iOS, `left` means the start of the layout direction.
  startAligned: { textAlign: Platform.OS === 'ios' ? 'left' : undefined },
  centered: { textAlign: 'center' },
});
