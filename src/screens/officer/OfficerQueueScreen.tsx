import type { ReactNode } from 'react';
import { getOfficerDepartmentId } from '../../../domain/users/user';
import StaffHomeLayout from '../../components/layout/StaffHomeLayout';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { useSignedInUser } from '../../hooks/useSession';
import ComplaintQueue from './ComplaintQueue';
import RefNoSearch from './RefNoSearch';

export default function OfficerQueueScreen(): ReactNode {
  const departmentId = getOfficerDepartmentId(useSignedInUser());
  const { getDepartmentName } = useCatalogueNames();
  return (
    <StaffHomeLayout scopeName={getDepartmentName(departmentId)}>
      <RefNoSearch>
        <ComplaintQueue departmentId={departmentId} />
      </RefNoSearch>
    </StaffHomeLayout>
  );
}
