import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';
import IconButton from '../IconButton';
import AppTextInput from './AppTextInput';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
}

export default function SearchField({
  label,
  placeholder = label,
  value,
  autoFocus,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const { t } = useLocale();
  return (
    <AppTextInput
      role="searchbox"
      icon="search"
      label={label}
      placeholder={placeholder}
      value={value}
      autoFocus={autoFocus}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      // A placeholder can neither wrap nor scroll.
      maxFontSizeMultiplier={
        value === '' ? maxFontScales.barTitle : maxFontScales.bar
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginEnd: -spacing.md } });
