import type { ReplyTemplate } from '../../../../domain/officerTools/officerTools';
import { getOfficerDepartmentId } from '../../../../domain/users/user';
import {
  useRemoteValue,
  type RemoteValue,
} from '../../../hooks/useRemoteValue';
import { useSignedInUser } from '../../../hooks/useSession';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createReplyTemplatesSource } from '../../../services/officerToolService';

export function useReplyTemplates(): RemoteValue<ReplyTemplate[]> {
  const { firebase } = useDependencies();
  const departmentId = getOfficerDepartmentId(useSignedInUser());
  return useRemoteValue(createReplyTemplatesSource(firebase, departmentId));
}
