import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import NativeDatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../../views';

export default function DatePicker({
  value,
  onChange,
  ...pickerProps
}: DatePickerProps): ReactElement {
  return (
    <NativeDatePicker
      {...pickerProps}
      date={value}
      onDateChange={onChange}
      style={styles.picker}
      theme="light"
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
