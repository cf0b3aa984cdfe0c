import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import NativeDatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../../views';

export default function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...pickerProps
}: DatePickerProps): ReactElement {
  return (
    <NativeDatePicker
      {...pickerProps}
      date={value}
      // Android compares the hidden time of `value` with the limits, and shows a day outside them without reporting it.
      maximumDate={maximumDate && endOfDay(maximumDate)}
      minimumDate={minimumDate && startOfDay(minimumDate)}
      onDateChange={onChange}
      style={styles.picker}
      theme="light"
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
