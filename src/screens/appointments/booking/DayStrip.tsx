import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import { formatCalendarDate } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import type { SlotAvailability } from '../../../services/appointmentService';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';

interface DayStripProps {
  availability: SlotAvailability;
  selectedDate: string;
  onSelect(localDate: string): void;
}

export default function DayStrip({
  availability,
  selectedDate,
  onSelect,
}: DayStripProps): ReactNode {
  const { language } = useLocale();
  const availableDates = new Set(
    availability.slots.map(slot => slot.localDate),
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {availability.days.map(({ localDate }) => {
        const isAvailable = availableDates.has(localDate);
        const isSelected = localDate === selectedDate;
        const color = isAvailable || isSelected ? 'textPrimary' : 'textMuted';
        return (
          <AppPressable
            key={localDate}
            role="radio"
            aria-label={formatCalendarDate(localDate, 'fullDate', language)}
            aria-checked={isSelected}
            disabled={!isAvailable}
            onPress={() => onSelect(localDate)}
            style={[
              styles.day,
              !isAvailable && styles.unavailable,
              isSelected && styles.selected,
            ]}
          >
            <AppText variant="caption" color={color}>
              {formatCalendarDate(localDate, 'weekday', language)}
            </AppText>
            <AppText
              variant="screenTitle"
              color={color}
              style={!isAvailable && styles.struckThrough}
            >
              {formatCalendarDate(localDate, 'day', language)}
            </AppText>
            <AppText variant="caption" color={color}>
              {formatCalendarDate(localDate, 'month', language)}
            </AppText>
          </AppPressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  days: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  day: {
    minWidth: 64,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  unavailable: {
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  struckThrough: { textDecorationLine: 'line-through' },
});
