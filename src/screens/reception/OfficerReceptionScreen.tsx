import type { ReactNode } from 'react';
import { getOfficerDepartmentId } from '../../../domain/users/user';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import ReceptionDesk from './ReceptionDesk';

export default function OfficerReceptionScreen(): ReactNode {
  const { t } = useLocale();
  const departmentId = getOfficerDepartmentId(useSignedInUser());
  return (
    <ReceptionDesk title={t('tabs.appointments')} departmentId={departmentId} />
  );
}
