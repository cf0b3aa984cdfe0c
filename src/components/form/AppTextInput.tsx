import { useContext, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { convertToLatinDigits } from '../../../domain/text/normalisation';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import AppIcon, { type IconName } from '../AppIcon';
import { MaxFontScaleContext } from '../FontScaleLimit';
import { inputStyles } from './inputStyles';

/** Android ignores `writingDirection`, and orders text without letters by the view's direction. */
const LEFT_TO_RIGHT_LAYOUT = { direction: 'ltr' } as const;

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  icon?: IconName;
  /** For phone numbers, addresses and other text that is never right-to-left. */
  isLeftToRight?: boolean;
  isInvalid?: boolean;
  trailing?: ReactNode;
}

export default function AppTextInput({
  label,
  icon,
  isLeftToRight = false,
  isInvalid = false,
  trailing,
  style,
  onBlur,
  onChangeText,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { direction } = useLocale();
  const maxFontScale = useContext(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  const isPhoneNumber = inputProps.keyboardType === 'phone-pad';

  function changeText(text: string): void {
    // Groups of Arabic-Indic digits display in reverse order, even in a left-to-right field.
    onChangeText?.(isPhoneNumber ? convertToLatinDigits(text) : text);
  }

  return (
    <View
      style={[
        inputStyles.outline,
        isFocused && inputStyles.focused,
        inputProps.readOnly && inputStyles.disabled,
        isInvalid && inputStyles.invalid,
      ]}
    >
      {icon && <AppIcon name={icon} color="textMuted" />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primaryText}
        {...inputProps}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          styles[direction],
          (isLeftToRight || isPhoneNumber) && [
            styles.leftToRight,
            LEFT_TO_RIGHT_LAYOUT,
          ],
          inputProps.multiline && styles.multiline,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
  // The alignment of a TextInput is physical on both platforms.
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
  leftToRight: { textAlign: 'left', writingDirection: 'ltr' },
  multiline: {
    minHeight: sizes.multilineInput,
    maxHeight: 2 * sizes.multilineInput,
    textAlignVertical: 'top',
  },
});
