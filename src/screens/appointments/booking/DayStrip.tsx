import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type FlatList } from 'react-native';
import type { BookingDay } from '../../../../domain/appointments/contracts';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import HorizontalList from '../../../components/list/HorizontalList';
import { useFontScale } from '../../../components/useFontScale';
import { formatCalendarDate } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import type { SlotAvailability } from '../../../services/appointmentService';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';

/** At the default font scale, with the margins. */
const DAY_WIDTH = 72;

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
  const { t, language } = useLocale();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<BookingDay>>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const dates = availability.days.map(day => day.localDate);
  const dayWidth = DAY_WIDTH * useFontScale();
  const centeredOffset = Math.max(
    0,
    (dates.indexOf(selectedDate) + 0.5) * dayWidth - width / 2,
  );

  useEffect(() => {
    if (contentWidth > 0) {
      listRef.current?.scrollToOffset({ offset: centeredOffset });
    }
  }, [centeredOffset, contentWidth]);

  function renderDay({ localDate, status }: BookingDay): ReactNode {
    const isAvailable = status === 'available';
    const statusText = isAvailable ? null : t(`visit.dayStatus.${status}`);
    const dateText = formatCalendarDate(localDate, 'fullDate', language);
    const isSelected = localDate === selectedDate;
    const color = isAvailable || isSelected ? 'textPrimary' : 'textSecondary';
    return (
      <AppPressable
        role="radio"
        aria-label={statusText ? `${dateText}, ${statusText}` : dateText}
        aria-checked={isSelected}
        onPress={() => onSelect(localDate)}
        style={[
          styles.day,
          !isAvailable && styles.unavailable,
          status === 'full' && styles.full,
          isSelected && styles.selected,
        ]}
      >
        <AppText variant="caption" color={color}>
          {formatCalendarDate(localDate, 'weekday', language)}
        </AppText>
        <AppText variant="screenTitle" color={color}>
          {formatCalendarDate(localDate, 'day', language)}
        </AppText>
        <AppText variant="caption" color={color}>
          {statusText ?? formatCalendarDate(localDate, 'month', language)}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <HorizontalList
      ref={listRef}
      items={availability.days}
      itemWidth={dayWidth}
      keyExtractor={day => day.localDate}
      renderItem={renderDay}
      onContentSizeChange={setContentWidth}
      contentContainerStyle={styles.days}
    />
  );
}

const styles = StyleSheet.create({
  days: { paddingHorizontal: spacing.md },
  day: {
    alignItems: 'center',
    marginHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  unavailable: {
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.background,
  },
  full: {
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primarySurface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
