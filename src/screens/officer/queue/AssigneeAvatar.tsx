import type { ReactNode } from 'react';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useSignedInUser } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createStaffNameSource } from '../../../services/assignmentService';
import { useColleagueName } from './ColleaguesProvider';
import InitialsAvatar from './InitialsAvatar';

const AVATAR_SIZE = 32;

interface AssigneeAvatarProps {
  complaintId: string;
  assigneeId: string;
}

export default function AssigneeAvatar({
  complaintId,
  assigneeId,
}: AssigneeAvatarProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const user = useSignedInUser();
  const isViewer = assigneeId === user.id;
  const colleagueName = useColleagueName(assigneeId);
  const knownName = isViewer ? user.displayName : colleagueName;
  // The colleagues can be loading or outdated, and an admin's list of every department has none.
  const storedName = useRemoteValue(
    knownName === undefined
      ? createStaffNameSource(firebase, complaintId, assigneeId)
      : null,
  );
  const name = knownName ?? storedName.value?.displayName;
  return (
    <InitialsAvatar
      name={name}
      label={t('queue.mark.assignee', {
        name: name || t('assignment.unnamedOfficer'),
      })}
      size={AVATAR_SIZE}
      tone={isViewer ? 'primary' : 'neutral'}
    />
  );
}
