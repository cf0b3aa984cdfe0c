import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { isolateUserText } from '../../../../domain/text/bidi';
import AppText from '../../../components/AppText';
import ChipGroup from '../../../components/ChipGroup';
import ChoiceChips from '../../../components/ChoiceChips';
import Column from '../../../components/Column';
import DatePickerSheet from '../../../components/dialogs/DatePickerSheet';
import InlineNotice from '../../../components/feedback/InlineNotice';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import {
  formatCalendarDate,
  getDeviceLocalDate,
} from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import type { SlotAvailability } from '../../../services/appointmentService';
import DayStrip from './DayStrip';

interface SlotChooserProps {
  availability: SlotAvailability;
  /** Defaults to the first day with a free slot. */
  initialDate?: string;
  slotId: string | null;
  onChange(slotId: string | null): void;
}

export default function SlotChooser({
  availability,
  initialDate,
  slotId,
  onChange,
}: SlotChooserProps): ReactNode {
  const { t, language } = useLocale();
  const { days, slots } = availability;
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const {
    localDate: selectedDate,
    hijriDate,
    status,
    closureReason,
  } = days.find(day => day.localDate === (chosenDate ?? initialDate)) ??
  days.find(day => day.status === 'available') ??
  days[0];
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const slotOptions = slots
    .filter(slot => slot.localDate === selectedDate)
    .map(slot => ({ value: slot.slotId, label: slot.localTime }));

  function selectDate(localDate: string): void {
    setChosenDate(localDate);
    onChange(null);
  }

  function selectSlot(selectedSlotId: string): void {
    // Keeps the day selected when a refresh changes the default.
    setChosenDate(selectedDate);
    onChange(selectedSlotId);
  }

  return (
    <>
      <Row>
        <Column isFlexible>
          <AppText variant="title">
            {formatCalendarDate(selectedDate, 'fullDate', language)}
          </AppText>
          <AppText variant="secondary">{hijriDate[language]}</AppText>
        </Column>
        <IconButton
          icon="calendar-outline"
          color="primaryText"
          label={t('appointments.chooseDate')}
          onPress={() => setIsCalendarOpen(true)}
        />
      </Row>
      <DayStrip
        availability={availability}
        selectedDate={selectedDate}
        onSelect={selectDate}
      />
      {status === 'available' ? (
        <Column gap="sm">
          <AppText variant="label">{t('appointments.officeTime')}</AppText>
          <ChipGroup role="radiogroup">
            <ChoiceChips
              options={slotOptions}
              value={slotId}
              onChange={selectSlot}
            />
          </ChipGroup>
        </Column>
      ) : (
        <InlineNotice
          text={
            closureReason
              ? t('visit.closureMessage', {
                  reason: isolateUserText(closureReason[language]),
                })
              : t(`visit.dayMessage.${status}`)
          }
        />
      )}
      {isCalendarOpen && (
        <DatePickerSheet
          title={t('appointments.chooseDate')}
          mode="date"
          initialValue={parseISO(selectedDate)}
          minimumDate={parseISO(days[0].localDate)}
          maximumDate={parseISO(days[days.length - 1].localDate)}
          onConfirm={date => selectDate(getDeviceLocalDate(date))}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
