import type { ReactNode } from 'react';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import ReceptionDesk from './ReceptionDesk';

export default function AdminReceptionScreen({
  route,
}: AppScreenProps<'AdminReception'>): ReactNode {
  const { getDepartmentName } = useCatalogueNames();
  const { departmentId } = route.params;
  return (
    <ReceptionDesk
      title={getDepartmentName(departmentId)}
      departmentId={departmentId}
    />
  );
}
