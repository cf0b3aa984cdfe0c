import type { ReactNode } from 'react';
import RemoteScreen from '../../../components/layout/RemoteScreen';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createUserSource } from '../../../services/userService';
import StaffForm from './StaffForm';

export default function StaffFormScreen({
  route,
}: AppScreenProps<'StaffForm'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { userId, departmentId } = route.params;
  if (!userId) {
    return (
      <StaffForm
        title={t('staff.add')}
        initialValues={{
          phone: '',
          role: 'officer',
          departmentId: departmentId ?? null,
        }}
      />
    );
  }
  const title = t('staff.changeRole');
  return (
    <RemoteScreen title={title} source={createUserSource(firebase, userId)}>
      {account => <StaffForm title={title} initialValues={account} />}
    </RemoteScreen>
  );
}
