import { useState, type ReactNode } from 'react';
import { isEligibleAssignee } from '../../../../domain/assignments/isEligibleAssignee';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../../domain/complaints/complaintStatus';
import { getComplaintActor } from '../../../../domain/complaints/transitions';
import { getDisclosedOwnerId } from '../../../../domain/telephone/getDisclosedOwnerId';
import { isolateUserText } from '../../../../domain/text/bidi';
import AppButton from '../../../components/AppButton';
import MetadataItem from '../../../components/MetadataItem';
import Row from '../../../components/Row';
import { useServerAction } from '../../../hooks/useAsyncAction';
import { useFlashMessage } from '../../../hooks/useFlashMessage';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useSignedInUser } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { assignComplaint } from '../../../services/assignmentService';
import AssigneePickerSheet from './AssigneePickerSheet';
import { useColleagues } from './useColleagues';

interface AssigneeRowProps {
  complaint: Complaint;
}

export default function AssigneeRow({
  complaint,
}: AssigneeRowProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const user = useSignedInUser();
  const showMessage = useFlashMessage();
  const isLargeText = useIsLargeText();
  const { id: complaintId, departmentId, assigneeId } = complaint;
  const { getColleagueName } = useColleagues(departmentId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isOpen = isOpenComplaintStatus(complaint.status);
  const isOfficer = getComplaintActor(complaint, user) === 'officer';
  const canAssign =
    isOpen && (user.role === 'admin' || isEligibleAssignee(complaint, user));

  function describeAssignee(userId: string | null): string {
    if (userId === null) {
      return t('assignment.unassigned');
    }
    return userId === user.id
      ? t('assignment.assignedToYou')
      : t('assignment.assignedTo', {
          name: isolateUserText(getColleagueName(userId)),
        });
  }

  const selfAssignAction = useServerAction(() =>
    assignComplaint(firebase, {
      complaintId,
      assigneeId: user.id,
      requiresUnassigned: true,
    }),
  );
  const assignAction = useServerAction(async (userId: string | null) => {
    await assignComplaint(firebase, { complaintId, assigneeId: userId });
    showMessage('success', t('common.saved'));
  });

  if ((!isOpen && assigneeId === null) || complaint.primaryComplaintId) {
    return null;
  }
  return (
    <Row isJustified isWrapping={isLargeText}>
      <MetadataItem
        icon="person-circle-outline"
        color={assigneeId === null ? undefined : 'textPrimary'}
        text={describeAssignee(assigneeId)}
      />
      {canAssign && (
        <Row>
          {isOfficer && assigneeId === null && (
            <AppButton
              isCompact
              variant="secondary"
              label={t('assignment.take')}
              isPending={selfAssignAction.isPending}
              onPress={selfAssignAction.execute}
            />
          )}
          <AppButton
            isCompact
            variant="secondary"
            label={t(assigneeId ? 'assignment.reassign' : 'assignment.assign')}
            isPending={assignAction.isPending}
            onPress={() => setIsPickerOpen(true)}
          />
        </Row>
      )}
      {isPickerOpen && (
        <AssigneePickerSheet
          departmentId={departmentId}
          assigneeId={assigneeId}
          ownerId={getDisclosedOwnerId(complaint)}
          onSelect={assignAction.execute}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}
