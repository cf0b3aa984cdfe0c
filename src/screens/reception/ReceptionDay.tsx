import { useMemo, useState, type ReactNode } from 'react';
import type { AppointmentStatus } from '../../../domain/appointments/appointment';
import {
  searchBookings,
  SECTION_BY_STATUS,
  sortBySection,
  type ReceptionBooking,
} from '../../../domain/reception/receptionDay';
import AppText from '../../components/AppText';
import ChoiceChip from '../../components/ChoiceChip';
import Column from '../../components/Column';
import type { EmptyStateProps } from '../../components/feedback/EmptyState';
import FilterBar from '../../components/FilterBar';
import FontScaleLimit from '../../components/FontScaleLimit';
import SearchField from '../../components/form/SearchField';
import { getNameOptions } from '../../components/getNameOptions';
import ListHeader from '../../components/list/ListHeader';
import PagedList from '../../components/list/PagedList';
import PickerChip from '../../components/PickerChip';
import { useIncrementalList } from '../../hooks/useIncrementalList';
import { getSinglePageList } from '../../hooks/usePagedList';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useSearchText } from '../../hooks/useSearchText';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createReceptionDaySource } from '../../services/receptionService';
import { createServicesSource } from '../../services/scheduleService';
import BookingRow, { BookingRowContext } from './BookingRow';
import CancellationSheet from './CancellationSheet';
import DayNavigation from './DayNavigation';

interface ReceptionDayProps {
  departmentId: string;
  today: string;
}

export default function ReceptionDay({
  departmentId,
  today,
}: ReceptionDayProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const { typedText, setTypedText, searchText } = useSearchText();
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [serviceId, setServiceId] = useState<string | null>(null);
  const [isCancelledShown, setIsCancelledShown] = useState(false);
  // Held here, because another person's change can remove the row while a reason is typed.
  const [bookingToCancel, setBookingToCancel] =
    useState<ReceptionBooking | null>(null);
  const rowContext = useMemo(
    () => ({ today, openCancellation: setBookingToCancel }),
    [today],
  );
  const localDate = chosenDate ?? today;
  const remoteBookings = useIncrementalList(
    createReceptionDaySource(firebase, departmentId, localDate),
  );
  const services = (
    useRemoteValue(createServicesSource(firebase)).value ?? []
  ).filter(service => service.departmentId === departmentId);

  const searchMatches = useMemo(
    () => searchBookings(remoteBookings.value ?? [], searchText),
    [remoteBookings.value, searchText],
  );
  const serviceMatches = searchMatches.filter(
    booking => serviceId === null || booking.serviceId === serviceId,
  );
  const listedBookings = serviceMatches.filter(
    ({ status }) => isCancelledShown || status !== 'cancelled',
  );
  const countBookings = (status: AppointmentStatus): number =>
    serviceMatches.filter(booking => booking.status === status).length;

  function clearFilters(): void {
    setServiceId(null);
    setIsCancelledShown(true);
  }

  function getEmptyState(): EmptyStateProps {
    if (searchMatches.length > 0) {
      return {
        icon: 'funnel-outline',
        title: t('common.noMatches'),
        message: t('reception.filteredOut', {
          hiddenCount: searchMatches.length,
        }),
        action: {
          label: t('reception.showFilteredOut'),
          onPress: clearFilters,
        },
      };
    }
    return {
      icon: 'calendar-outline',
      title: t(searchText ? 'common.noMatches' : 'appointments.emptyDay'),
      message: t(
        searchText
          ? 'reception.noMatchMessage'
          : 'appointments.emptyDayMessage',
      ),
    };
  }

  const filters = (
    <FilterBar>
      <PickerChip
        title={t('reception.service')}
        options={getNameOptions(services, language)}
        value={serviceId}
        onChange={setServiceId}
      />
      <ChoiceChip
        role="checkbox"
        label={t('reception.cancelledFilter', {
          cancelledCount: countBookings('cancelled'),
        })}
        isSelected={isCancelledShown}
        onPress={() => setIsCancelledShown(!isCancelledShown)}
      />
    </FilterBar>
  );
  return (
    <BookingRowContext value={rowContext}>
      <ListHeader>
        <FontScaleLimit>
          <Column gap="xs">
            <DayNavigation
              localDate={localDate}
              today={today}
              onChange={date => setChosenDate(date === today ? null : date)}
            />
            {remoteBookings.value && (
              <AppText variant="secondary" isCentered>
                {t('reception.totals', {
                  expectedCount: countBookings('booked'),
                  attendedCount: countBookings('attended'),
                  noShowCount: countBookings('no_show'),
                })}
              </AppText>
            )}
          </Column>
        </FontScaleLimit>
        <SearchField
          label={t('appointments.searchDay')}
          value={typedText}
          onChangeText={setTypedText}
        />
      </ListHeader>
      <PagedList
        // Resets the scroll offset, so that the first matches are in view.
        key={`${localDate}/${searchText}`}
        isCompact
        list={getSinglePageList(remoteBookings, () =>
          sortBySection(listedBookings),
        )}
        header={remoteBookings.value && filters}
        ItemComponent={BookingRow}
        getSectionTitle={({ status }) =>
          t(`reception.section.${SECTION_BY_STATUS[status]}`)
        }
        emptyState={getEmptyState()}
      />
      {bookingToCancel && (
        <CancellationSheet
          booking={bookingToCancel}
          onClose={() => setBookingToCancel(null)}
        />
      )}
    </BookingRowContext>
  );
}
