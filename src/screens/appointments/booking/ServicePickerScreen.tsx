import { useState, type ReactNode } from 'react';
import {
  hasOpeningHours,
  listActiveServices,
  listBookableDepartments,
  type Service,
} from '../../../../domain/appointments/service';
import {
  getLocalisedName,
  type BilingualName,
} from '../../../../domain/language';
import { BOOKING_QUOTA } from '../../../../domain/quotas';
import { matchesBilingualName } from '../../../../domain/text/searchText';
import Column from '../../../components/Column';
import { DEPARTMENT_APPEARANCE } from '../../../components/departmentAppearance';
import DepartmentMetadataItem from '../../../components/DepartmentMetadataItem';
import EmptyState from '../../../components/feedback/EmptyState';
import RemoteContent from '../../../components/feedback/RemoteContent';
import SearchField from '../../../components/form/SearchField';
import OpenServiceGate from '../../../components/layout/OpenServiceGate';
import RestrictedScreen from '../../../components/layout/RestrictedScreen';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ScrollContent from '../../../components/layout/ScrollContent';
import ListRow from '../../../components/ListRow';
import SectionHeading from '../../../components/SectionHeading';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useRestrictionText } from '../../../hooks/useRestrictionText';
import { useServerTime } from '../../../hooks/useServerTime';
import { getDeviceLocalDate } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createServicesSource } from '../../../services/scheduleService';
import BookingStepIndicator from './BookingStepIndicator';

/** Lists the departments, or with a `departmentId` that department's services. */
export default function ServicePickerScreen({
  navigation,
  route,
}: AppScreenProps<'ServicePicker'>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const { departments } = useGovernorate();
  const today = getDeviceLocalDate(useServerTime());
  const isOnline = useIsOnline();
  const restrictionText = useRestrictionText(BOOKING_QUOTA);
  const remoteServices = useRemoteValue(createServicesSource(firebase));
  const [searchText, setSearchText] = useState('');
  const { departmentId } = route.params;
  const step = departmentId ? 'service' : 'department';
  const isMatch = (name: BilingualName): boolean =>
    matchesBilingualName(name, searchText);

  function renderRows(services: Service[]): ReactNode[] {
    if (!departmentId) {
      return listBookableDepartments(departments, services)
        .filter(
          department =>
            isMatch(department) ||
            listActiveServices(services, department.id).some(isMatch),
        )
        .map(department => (
          <ListRow
            key={department.id}
            {...DEPARTMENT_APPEARANCE[department.icon]}
            title={getLocalisedName(department, language)}
            onPress={() =>
              navigation.push('ServicePicker', { departmentId: department.id })
            }
          />
        ));
    }
    return listActiveServices(services, departmentId)
      .filter(isMatch)
      .sort((first, second) =>
        getLocalisedName(first, language).localeCompare(
          getLocalisedName(second, language),
          language,
        ),
      )
      .map(service => (
        <ListRow
          key={service.id}
          icon="document-text-outline"
          title={getLocalisedName(service, language)}
          subtitle={t('appointments.minuteCount', {
            count: service.slotMinutes,
          })}
          onPress={() =>
            navigation.navigate('SlotPicker', { serviceId: service.id })
          }
        />
      ));
  }

  function renderContent(services: Service[]): ReactNode {
    const rows = renderRows(
      services.filter(service => hasOpeningHours(service, today)),
    );
    return (
      <ScrollContent>
        <BookingStepIndicator step={step} />
        <Column gap="xs">
          <SectionHeading title={t(`appointments.heading.${step}`)} />
          {departmentId && (
            <DepartmentMetadataItem departmentId={departmentId} />
          )}
        </Column>
        <SearchField
          label={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {rows.length > 0 ? (
          <Column>{rows}</Column>
        ) : (
          <EmptyState
            icon="calendar-outline"
            title={t('common.noMatches')}
            message={t('appointments.noServices')}
          />
        )}
      </ScrollContent>
    );
  }

  if (restrictionText !== null) {
    return (
      <RestrictedScreen
        title={t('appointments.book')}
        restrictionText={restrictionText}
      />
    );
  }
  return (
    <OpenServiceGate title={t('appointments.book')}>
      {() => (
        <ScreenLayout title={t('appointments.book')}>
          {isOnline ? (
            <RemoteContent remoteValue={remoteServices}>
              {renderContent}
            </RemoteContent>
          ) : (
            <EmptyState
              icon="cloud-offline-outline"
              title={t('appointments.needsConnection')}
              message={t('common.offlineMessage')}
            />
          )}
        </ScreenLayout>
      )}
    </OpenServiceGate>
  );
}
