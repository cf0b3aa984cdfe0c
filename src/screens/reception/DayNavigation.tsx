import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { addDaysToLocalDate } from '../../../domain/localDate';
import Column from '../../components/Column';
import DatePickerSheet from '../../components/dialogs/DatePickerSheet';
import ModalButton from '../../components/dialogs/ModalButton';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatCalendarDate, getDeviceLocalDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';

interface DayNavigationProps {
  localDate: string;
  today: string;
  onChange(localDate: string): void;
}

export default function DayNavigation({
  localDate,
  today,
  onChange,
}: DayNavigationProps): ReactNode {
  const { t, language } = useLocale();
  const dateStyle = useIsLargeText() ? 'dayAndMonth' : 'date';
  const dayName =
    localDate === today
      ? t('appointments.today')
      : formatCalendarDate(localDate, 'weekday', language);
  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-back"
        label={t('appointments.previousDay')}
        onPress={() => onChange(addDaysToLocalDate(localDate, -1))}
      />
      <Column isFlexible>
        <ModalButton
          label={`${dayName} · ${formatCalendarDate(localDate, dateStyle, language)}`}
        >
          {closeModal => (
            <DatePickerSheet
              title={t('appointments.chooseDate')}
              mode="date"
              initialValue={parseISO(localDate)}
              onConfirm={date => onChange(getDeviceLocalDate(date))}
              onClose={closeModal}
            />
          )}
        </ModalButton>
      </Column>
      <IconButton
        icon="chevron-forward"
        label={t('appointments.nextDay')}
        onPress={() => onChange(addDaysToLocalDate(localDate, 1))}
      />
    </Row>
  );
}
