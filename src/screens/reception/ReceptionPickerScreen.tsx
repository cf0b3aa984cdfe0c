import type { ReactNode } from 'react';
import { getLocalisedName } from '../../../domain/language';
import Column from '../../components/Column';
import { DEPARTMENT_APPEARANCE } from '../../components/departmentAppearance';
import EmptyState from '../../components/feedback/EmptyState';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import ListRow from '../../components/ListRow';
import SectionHeading from '../../components/SectionHeading';
import { useGovernorate } from '../../hooks/useGovernorate';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';

/** Also lists inactive departments, because their bookings remain valid. */
export default function ReceptionPickerScreen({
  navigation,
}: AppScreenProps<'ReceptionPicker'>): ReactNode {
  const { t, language } = useLocale();
  const { departments } = useGovernorate();
  return (
    <ScreenLayout title={t('reception.title')}>
      {departments.length === 0 ? (
        <EmptyState
          icon="business-outline"
          title={t('reception.noDepartments')}
          message={t('reception.noDepartmentsMessage')}
        />
      ) : (
        <ScrollContent>
          <SectionHeading title={t('appointments.heading.department')} />
          <Column>
            {departments.map(department => (
              <ListRow
                key={department.id}
                {...DEPARTMENT_APPEARANCE[department.icon]}
                title={getLocalisedName(department, language)}
                onPress={() =>
                  navigation.navigate('AdminReception', {
                    departmentId: department.id,
                  })
                }
              />
            ))}
          </Column>
        </ScrollContent>
      )}
    </ScreenLayout>
  );
}
