import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CodeField, Cursor } from 'react-native-confirmation-code-field';
import { SIGN_IN_CODE_LENGTH } from '../../../domain/auth/signInCode';
import AppText from '../../components/AppText';
import LeftToRightView from '../../components/LeftToRightView';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';

/** Longer than a code, so that pasted text with separators is normalised before it is cut. */
const MAX_PASTED_LENGTH = 160;

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChangeText(text: string): void;
}

export default function CodeInput({
  value,
  isInvalid,
  onChangeText,
}: CodeInputProps): ReactNode {
  const { t } = useLocale();
  return (
    <LeftToRightView>
      <CodeField
        aria-label={t('auth.code')}
        value={value}
        onChangeText={onChangeText}
        cellCount={SIGN_IN_CODE_LENGTH}
        maxLength={MAX_PASTED_LENGTH}
        autoFocus
        keyboardType="number-pad"
        textContentType="oneTimeCode"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.cell,
              (symbol !== '' || isFocused) && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <AppText variant="headline" isCentered maxFontSizeMultiplier={1.5}>
              {symbol || (isFocused && <Cursor />)}
            </AppText>
          </View>
        )}
      />
    </LeftToRightView>
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 64,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  active: { borderWidth: 1.5, borderColor: colors.primaryText },
  invalid: {
    borderColor: colors.danger,
    backgroundColor: colors.dangerSurface,
  },
});
