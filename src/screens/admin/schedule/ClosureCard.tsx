import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { OfficeClosure } from '../../../../domain/appointments/officeClosure';
import Card from '../../../components/Card';
import { type ListItemProps } from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import UserText from '../../../components/UserText';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { formatDateRange } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';

export default function ClosureCard({
  item: closure,
}: ListItemProps<OfficeClosure>): ReactNode {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { getDepartmentName } = useCatalogueNames();
  return (
    <Card
      onPress={() =>
        navigation.navigate('ClosureForm', { closureId: closure.id })
      }
    >
      <UserText variant="title">{closure.reason}</UserText>
      <MetadataItem
        icon="calendar-outline"
        text={formatDateRange(closure.startDate, closure.endDate, language)}
      />
      <MetadataItem
        icon="business-outline"
        text={
          closure.departmentId
            ? getDepartmentName(closure.departmentId)
            : t('common.wholeGovernorate')
        }
      />
    </Card>
  );
}
