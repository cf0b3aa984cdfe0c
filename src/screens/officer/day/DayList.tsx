import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { addDaysToLocalDate } from '../../../../domain/localDate';
import { getOfficerDepartmentId } from '../../../../domain/users/user';
import Column from '../../../components/Column';
import DatePickerSheet from '../../../components/dialogs/DatePickerSheet';
import ModalButton from '../../../components/dialogs/ModalButton';
import SearchField from '../../../components/form/SearchField';
import IconButton from '../../../components/IconButton';
import ListHeader from '../../../components/list/ListHeader';
import PagedList from '../../../components/list/PagedList';
import Row from '../../../components/Row';
import { usePagedList } from '../../../hooks/usePagedList';
import { useSearchText } from '../../../hooks/useSearchText';
import { useSignedInUser } from '../../../hooks/useSession';
import {
  formatCalendarDate,
  getDeviceLocalDate,
} from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createDayListSource } from '../../../services/appointmentService';
import DayAppointmentCard, { OfficeTodayContext } from './DayAppointmentCard';

interface DayListProps {
  today: string;
}

export default function DayList({ today }: DayListProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const departmentId = getOfficerDepartmentId(useSignedInUser());
  const { typedText, setTypedText, searchText } = useSearchText();
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const localDate = chosenDate ?? today;
  const list = usePagedList(
    createDayListSource(firebase, departmentId, localDate, searchText),
  );
  const dayName =
    localDate === today
      ? t('appointments.today')
      : formatCalendarDate(localDate, 'weekday', language);

  return (
    <OfficeTodayContext value={today}>
      <ListHeader>
        <Row gap="xs">
          <IconButton
            icon="chevron-back"
            label={t('appointments.previousDay')}
            onPress={() => setChosenDate(addDaysToLocalDate(localDate, -1))}
          />
          <Column isFlexible>
            <ModalButton
              label={`${dayName} · ${formatCalendarDate(localDate, 'date', language)}`}
            >
              {closeModal => (
                <DatePickerSheet
                  title={t('appointments.chooseDate')}
                  mode="date"
                  initialValue={parseISO(localDate)}
                  onConfirm={date => setChosenDate(getDeviceLocalDate(date))}
                  onClose={closeModal}
                />
              )}
            </ModalButton>
          </Column>
          <IconButton
            icon="chevron-forward"
            label={t('appointments.nextDay')}
            onPress={() => setChosenDate(addDaysToLocalDate(localDate, 1))}
          />
        </Row>
        <SearchField
          label={t('appointments.searchDay')}
          value={typedText}
          onChangeText={setTypedText}
        />
      </ListHeader>
      <PagedList
        list={list}
        ItemComponent={DayAppointmentCard}
        emptyState={{
          icon: 'calendar-outline',
          title: t(searchText ? 'common.noMatches' : 'appointments.emptyDay'),
          message: t('appointments.emptyDayMessage'),
        }}
      />
    </OfficeTodayContext>
  );
}
