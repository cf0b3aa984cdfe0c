import { add } from 'date-fns/add';
import { clamp } from 'date-fns/clamp';
import { maxTime } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { DatePickerProps } from '../../../src/platform/views';
import GlyphButton from './GlyphButton';
import { LEFT_TO_RIGHT_STYLE } from './leftToRightStyle';

const STEPPERS = {
  date: [
    { unit: 'days', step: 1, pattern: 'dd' },
    { unit: 'months', step: 1, pattern: 'MM' },
    { unit: 'years', step: 1, pattern: 'yyyy' },
  ],
  time: [
    { unit: 'hours', step: 1, pattern: 'HH' },
    { unit: 'minutes', step: 5, pattern: 'mm' },
  ],
};

export default function FakeDatePicker({
  mode,
  value,
  accessibilityLabel,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  function stepValue(unit: string, amount: number): void {
    const date = add(value, { [unit]: amount });
    onChange(
      clamp(date, { start: minimumDate ?? date, end: maximumDate ?? maxTime }),
    );
  }

  return (
    <View
      accessibilityLabel={accessibilityLabel}
      style={[styles.picker, LEFT_TO_RIGHT_STYLE]}
    >
      {STEPPERS[mode].map(({ unit, step, pattern }) => (
        <View key={unit} style={styles.stepper}>
          <GlyphButton
            glyph="plus"
            accessibilityLabel={`Increase ${unit}`}
            onPress={() => stepValue(unit, step)}
          />
          <Text style={styles.value}>{lightFormat(value, pattern)}</Text>
          <GlyphButton
            glyph="minus"
            accessibilityLabel={`Decrease ${unit}`}
            onPress={() => stepValue(unit, -step)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 28,
    padding: 16,
    borderRadius: 12,
    backgroundColor: '#F3F4F6',
  },
  stepper: { alignItems: 'center', gap: 8 },
  value: {
    color: '#1F2937',
    fontFamily: 'IBMPlexSansArabic-SemiBold',
    fontSize: 22,
  },
});
