import type { ReactNode } from 'react';
import type { ComplaintEvent } from '../../../domain/complaints/complaintEvent';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { usePagedList } from '../../hooks/usePagedList';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createComplaintEventListSource } from '../../services/complaintService';
import PagedTimeline from '../list/PagedTimeline';
import SectionHeading from '../SectionHeading';

interface ComplaintTimelineProps {
  complaintId: string;
}

export default function ComplaintTimeline({
  complaintId,
}: ComplaintTimelineProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const user = useSignedInUser();
  const { getDepartmentName } = useCatalogueNames();
  const events = usePagedList(
    createComplaintEventListSource(firebase, complaintId),
  );

  function getTitle({
    kind,
    fromStatus,
    toStatus,
    toDepartmentId,
  }: ComplaintEvent): string {
    if (kind === 'unknown') {
      return t('complaints.unknownEvent');
    }
    if (kind === 'transfer') {
      return t('complaints.transferredTo', {
        department: getDepartmentName(toDepartmentId),
      });
    }
    if (fromStatus === 'resolved' && toStatus === 'in_progress') {
      return t('complaints.reopened');
    }
    return toStatus
      ? t(`complaints.status.${toStatus}`)
      : t('complaints.reply');
  }

  function getAuthor({
    authorId,
    authorRole,
    departmentId,
  }: ComplaintEvent): string {
    if (authorRole === 'officer') {
      return getDepartmentName(departmentId);
    }
    return authorId === user.id
      ? t('common.you')
      : t(`complaints.author.${authorRole}`);
  }

  return (
    <>
      <SectionHeading title={t('complaints.timeline')} />
      <PagedTimeline
        list={events}
        getEntry={event => ({
          ...event,
          title: getTitle(event),
          author: getAuthor(event),
        })}
      />
    </>
  );
}
