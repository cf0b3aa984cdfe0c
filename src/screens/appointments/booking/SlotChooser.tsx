import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import AppText from '../../../components/AppText';
import ChoiceChips from '../../../components/ChoiceChips';
import Column from '../../../components/Column';
import DatePickerSheet from '../../../components/dialogs/DatePickerSheet';
import InlineNotice from '../../../components/feedback/InlineNotice';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import SectionHeading from '../../../components/SectionHeading';
import {
  formatCalendarDate,
  getDeviceLocalDate,
} from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import type { SlotAvailability } from '../../../services/appointmentService';
import DayStrip from './DayStrip';

interface SlotChooserProps {
  /** Has at least one slot. */
  availability: SlotAvailability;
  slotId: string | null;
  onChange(slotId: string | null): void;
}

export default function SlotChooser({
  availability,
  slotId,
  onChange,
}: SlotChooserProps): ReactNode {
  const { t, language } = useLocale();
  const { days, slots } = availability;
  const [selectedDate, setSelectedDate] = useState(slots[0].localDate);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const slotOptions = slots
    .filter(slot => slot.localDate === selectedDate)
    .map(slot => ({ value: slot.slotId, label: slot.localTime }));

  function selectDate(localDate: string): void {
    setSelectedDate(localDate);
    onChange(null);
  }

  return (
    <>
      <Row>
        <Column isFlexible>
          <AppText variant="title">
            {formatCalendarDate(selectedDate, 'fullDate', language)}
          </AppText>
          <AppText variant="secondary">
            {
              days.find(day => day.localDate === selectedDate)?.hijriDate[
                language
              ]
            }
          </AppText>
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
      <SectionHeading title={t('appointments.officeTime')} />
      {slotOptions.length === 0 && (
        <InlineNotice text={t('appointments.noSlotsOnDay')} />
      )}
      <Row role="radiogroup" isWrapping>
        <ChoiceChips options={slotOptions} value={slotId} onChange={onChange} />
      </Row>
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
