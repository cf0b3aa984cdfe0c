import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { OfficeClosure } from '../../../../domain/appointments/officeClosure';
import Card from '../../../components/Card';
import { type ListItemProps } from '../../../components/list/PagedList';
import ClosureSummary from './ClosureSummary';

export default function ClosureCard({
  item: closure,
}: ListItemProps<OfficeClosure>): ReactNode {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate('ClosureForm', { closureId: closure.id })
      }
    >
      <ClosureSummary closure={closure} />
    </Card>
  );
}
