import type { ReactNode } from 'react';
import RemoteScreen from '../../../components/layout/RemoteScreen';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createStaffMemberSource } from '../../../services/userService';
import StaffForm from './StaffForm';

export default function StaffFormScreen({
  route,
}: AppScreenProps<'StaffForm'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { userId, departmentId } = route.params;
  if (!userId) {
    return <StaffForm member={null} departmentId={departmentId} />;
  }
  return (
    <RemoteScreen
      title={t('staff.changeRole')}
      source={createStaffMemberSource(firebase, userId)}
    >
      {member => <StaffForm member={member} />}
    </RemoteScreen>
  );
}
