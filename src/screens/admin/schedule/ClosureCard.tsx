import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { OfficeClosure } from '../../../../domain/appointments/officeClosure';
import Card from '../../../components/Card';
import DepartmentMetadataItem from '../../../components/DepartmentMetadataItem';
import { type ListItemProps } from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import UserText from '../../../components/UserText';
import { formatDateRange } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';

export default function ClosureCard({
  item: closure,
}: ListItemProps<OfficeClosure>): ReactNode {
  const { language } = useLocale();
  const navigation = useNavigation();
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
      <DepartmentMetadataItem departmentId={closure.departmentId} />
    </Card>
  );
}
