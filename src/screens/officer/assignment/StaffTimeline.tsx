import type { ReactNode } from 'react';
import type { StaffEvent } from '../../../../domain/assignments/staffHistory';
import type { Complaint } from '../../../../domain/complaints/complaint';
import type { ComplaintEvent } from '../../../../domain/complaints/complaintEvent';
import { isolateUserText } from '../../../../domain/text/bidi';
import ComplaintTimeline from '../../../components/complaints/ComplaintTimeline';
import { mapPagedList } from '../../../components/list/mergeTimelines';
import { usePagedList } from '../../../hooks/usePagedList';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createStaffEventListSource } from '../../../services/assignmentService';
import { useStaffNames } from './useStaffNames';

interface StaffTimelineProps {
  complaint: Complaint;
}

/** The owner's timeline, with the staff's names and the changes of assignee and urgency. */
export default function StaffTimeline({
  complaint,
}: StaffTimelineProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const findStaffName = useStaffNames(complaint.id);
  const staffEvents = usePagedList(
    createStaffEventListSource(firebase, complaint.id),
  );

  function formatName(userId: string | null): string {
    const name = findStaffName(userId);
    return name ? isolateUserText(name) : t('assignment.unnamedOfficer');
  }

  function formatAuthor(event: ComplaintEvent, roleText: string): string {
    if (event.authorRole === 'citizen' || !findStaffName(event.authorId)) {
      return roleText;
    }
    const name = formatName(event.authorId);
    const isColleague =
      event.authorRole === 'officer' &&
      event.departmentId === complaint.departmentId;
    return isColleague ? name : `${name} · ${roleText}`;
  }

  function getTitle({ kind, authorId, assigneeId }: StaffEvent): string {
    if (kind === 'unknown') {
      return t('complaints.unknownEvent');
    }
    const isSelfAssignment =
      kind === 'assigned' && authorId !== null && authorId === assigneeId;
    return t(`assignment.event.${isSelfAssignment ? 'taken' : kind}`, {
      name: formatName(assigneeId),
    });
  }

  return (
    <ComplaintTimeline
      complaintId={complaint.id}
      formatAuthor={formatAuthor}
      extraEntries={mapPagedList(staffEvents, event => ({
        id: event.id,
        title: getTitle(event),
        author: event.isAutomatic
          ? t('complaints.author.system')
          : formatName(event.authorId),
        createdAt: event.createdAt,
      }))}
    />
  );
}
