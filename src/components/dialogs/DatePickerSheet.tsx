import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import AppButton from '../AppButton';
import ButtonRow from '../ButtonRow';
import BottomSheet from './BottomSheet';

interface DatePickerSheetProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  /** When set, the sheet offers to remove the value. */
  onClear?(): void;
  onClose(): void;
}

export default function DatePickerSheet({
  title,
  initialValue,
  onConfirm,
  onClear,
  onClose,
  ...pickerProps
}: DatePickerSheetProps): ReactNode {
  const { t, language } = useLocale();
  const { DatePicker } = useDependencies().views;
  const [value, setValue] = useState(initialValue);

  function confirmValue(): void {
    onClose();
    onConfirm(value);
  }

  function clearValue(): void {
    onClose();
    onClear?.();
  }

  const footer = (
    <ButtonRow>
      {onClear && (
        <AppButton
          variant="secondary"
          label={t('common.clear')}
          onPress={clearValue}
        />
      )}
      <AppButton label={t('common.done')} onPress={confirmValue} />
    </ButtonRow>
  );
  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      <View style={styles.picker}>
        <DatePicker
          {...pickerProps}
          value={value}
          locale={language}
          accessibilityLabel={t(`common.${pickerProps.mode}Picker`)}
          onChange={setValue}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
