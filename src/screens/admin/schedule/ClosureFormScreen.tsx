import { type ReactNode } from 'react';
import RemoteScreen from '../../../components/layout/RemoteScreen';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createClosureSource } from '../../../services/scheduleService';
import ClosureForm from './ClosureForm';

export default function ClosureFormScreen({
  route,
}: AppScreenProps<'ClosureForm'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { closureId } = route.params;
  if (!closureId) {
    return <ClosureForm closure={null} />;
  }
  return (
    <RemoteScreen
      title={t('schedule.editClosure')}
      source={createClosureSource(firebase, closureId)}
    >
      {closure => <ClosureForm closure={closure} />}
    </RemoteScreen>
  );
}
